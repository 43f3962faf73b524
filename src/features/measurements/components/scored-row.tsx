import type { ReactElement, ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { AppText } from "../../../components/app-text";
import { space } from "../../../theme/tokens";
import { formatScore, SCORE_KINDS, SCORES, type ScoreKind } from "../domain/scores";

/** At a font scale of 1. Below this width, the scores wrap under the text. */
const MIN_TEXT_WIDTH = 100;
const MIN_SCORE_WIDTH = 36;

interface ScoredRowProps {
  thumbnail: ReactNode;
  /** Null omits the score columns. */
  scores: Record<ScoreKind, number | null> | null;
  children: ReactNode;
}

/** The layout of a list row: a thumbnail, text, and VHS and VLAS in columns that align across rows. */
export function ScoredRow({ thumbnail, scores, children }: ScoredRowProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.row}>
      {thumbnail}
      <View style={styles.content}>
        <View style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>{children}</View>
        {scores && (
          <View style={styles.scores}>
            {SCORE_KINDS.map((kind) => (
              <View key={kind} style={[styles.score, { minWidth: MIN_SCORE_WIDTH * fontScale }]}>
                <AppText variant="caption" color="mutedText">
                  {SCORES[kind].label}
                </AppText>
                <AppText variant="number">{formatScore(scores[kind])}</AppText>
              </View>
            ))}
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexShrink: 1, flexDirection: "row", alignItems: "center", gap: space.md },
  content: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: space.sm,
    rowGap: space.xs,
  },
  text: { flexGrow: 1, flexShrink: 1 },
  scores: { flexDirection: "row", gap: space.sm },
  score: { alignItems: "center" },
});
