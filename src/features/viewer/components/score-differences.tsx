import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../../components/app-text";
import { cornerRadius, palette, space } from "../../../theme/tokens";
import { hasReliableScore } from "../../measurements/domain/result";
import {
  formatScore,
  formatScoreChange,
  SCORE_KINDS,
  SCORES,
} from "../../measurements/domain/scores";
import type { StudyPair } from "../domain/comparison";

/** The images above need the height, so this text scales less than elsewhere. */
const MAX_FONT_SCALE = 1.4;

export function ScoreDifferences({ earlier, later }: StudyPair): ReactElement {
  return (
    <View style={styles.row}>
      {SCORE_KINDS.map((kind) => {
        const { label } = SCORES[kind];
        const [from, to] = [earlier[kind], later[kind]];
        const isComparable = hasReliableScore(earlier, kind) && hasReliableScore(later, kind);
        const change = isComparable ? formatScoreChange(to! - from!) : formatScore(null);
        return (
          <View
            key={kind}
            accessible
            aria-label={`${label} from ${formatScore(from)} to ${formatScore(to)}, change ${change}`}
            style={styles.tile}
          >
            <AppText variant="subtitle" color="onDark" maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {label} {change}
            </AppText>
            <AppText color="secondaryOnDark" maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {formatScore(from)} to {formatScore(to)}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: space.sm },
  tile: {
    flex: 1,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    backgroundColor: palette.darkRaised,
    borderRadius: cornerRadius.control,
  },
});
