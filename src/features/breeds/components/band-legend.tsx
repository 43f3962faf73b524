import Info from "lucide-react-native/icons/info";
import { useState, type ReactElement } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { AppText } from "../../../components/app-text";
import { cornerRadius, heights, palette, space } from "../../../theme/tokens";
import { SCORE_KINDS, SCORES, type ScoreKind } from "../../measurements/domain/scores";
import { ALL_BREEDS_LABEL, findBand, formatBand } from "../domain/bands";
import { BandSourcesSheet } from "./band-sources-sheet";

interface BandLegendProps {
  /** The patient's breed as typed. */
  breed: string | null;
  /** Without it the legend is a compact one for both scores. */
  kind?: ScoreKind;
}

/** Names the drawn band, and opens its sources when pressed. */
export function BandLegend({ breed, kind }: BandLegendProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const title = kind ? `Published ${SCORES[kind].label}` : "Published values";
  const summary = kind ? formatBand(findBand(breed, kind)) : summarizeBands(breed);
  return (
    <>
      <Pressable
        role="button"
        aria-label={`${title}: ${summary}`}
        accessibilityHint="Shows the source"
        onPress={() => setIsSheetOpen(true)}
        style={({ pressed }) => [styles.legend, pressed && styles.pressed]}
      >
        <View style={styles.swatch} />
        <View style={[styles.text, kind && styles.fullWidth]}>
          <AppText variant="captionStrong" color="action">
            {title}
          </AppText>
          <AppText variant="caption" color="secondaryText">
            {summary}
          </AppText>
        </View>
        <Info size={16} color={palette.action} />
      </Pressable>
      {isSheetOpen && (
        <BandSourcesSheet
          breed={breed}
          kinds={kind ? [kind] : SCORE_KINDS}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

function summarizeBands(breed: string | null): string {
  const [fallbackKind, ...otherFallbackKinds] = SCORE_KINDS.filter(
    (kind) => findBand(breed, kind).breed === null,
  );
  if (fallbackKind === undefined) {
    return "This breed";
  }
  return otherFallbackKinds.length > 0
    ? ALL_BREEDS_LABEL
    : `${SCORES[fallbackKind].label}: ${ALL_BREEDS_LABEL.toLowerCase()}`;
}

const styles = StyleSheet.create({
  legend: {
    minHeight: heights.touchTarget,
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    borderRadius: cornerRadius.field,
  },
  pressed: { backgroundColor: palette.pressed },
  swatch: {
    width: 12,
    height: 12,
    marginRight: 2,
    borderRadius: space.xs,
    backgroundColor: palette.cardOutline,
  },
  text: { flexShrink: 1 },
  fullWidth: { flexGrow: 1 },
});
