import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "../../../components/app-text";
import { BottomSheet } from "../../../components/bottom-sheet";
import { Card } from "../../../components/card";
import { Notice } from "../../../components/notice";
import { space } from "../../../theme/tokens";
import { SCORES, type ScoreKind } from "../../measurements/domain/scores";
import {
  ALL_BREEDS_LABEL,
  BAND_NOTE,
  describeStatistic,
  FALLBACK_NOTE,
  findBand,
  formatRange,
} from "../domain/bands";

interface BandSourcesSheetProps {
  breed: string | null;
  kinds: readonly ScoreKind[];
  onClose: () => void;
}

export function BandSourcesSheet({ breed, kinds, onClose }: BandSourcesSheetProps): ReactElement {
  return (
    <BottomSheet title="Published values" onClose={onClose}>
      {kinds.map((kind) => (
        <SourceCard key={kind} breed={breed} kind={kind} />
      ))}
      <AppText variant="caption" color="secondaryText">
        {BAND_NOTE}
      </AppText>
    </BottomSheet>
  );
}

function SourceCard({ breed, kind }: { breed: string | null; kind: ScoreKind }): ReactElement {
  const band = findBand(breed, kind);
  const { label } = SCORES[kind];
  const fallbackReason =
    breed === null
      ? "No breed is recorded for this dog."
      : `Vertecor has no published ${label} for “${breed}”.`;
  return (
    <Card style={styles.card}>
      <AppText variant="label" color="secondaryText">
        {band.breed ?? ALL_BREEDS_LABEL}
      </AppText>
      <AppText role="heading" variant="title">
        {label} {formatRange(band)}
      </AppText>
      <AppText>{describeStatistic(band)}</AppText>
      <AppText selectable variant="caption" color="mutedText">
        {band.citation}
      </AppText>
      {band.breed === null && (
        <Notice
          tone="neutral"
          message={kind === "vhs" ? `${fallbackReason} ${FALLBACK_NOTE}` : fallbackReason}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm },
});
