import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { AppText } from "../../../components/app-text";
import { Card } from "../../../components/card";
import { palette, space } from "../../../theme/tokens";
import { BandLegend } from "../../breeds/components/band-legend";
import { findBand } from "../../breeds/domain/bands";
import type { Measurement } from "../../measurements/domain/measurement";
import { SCORES, type ScoreKind } from "../../measurements/domain/scores";
import { computeChanges, formatChanges, formatLatestScore } from "../domain/changes";
import { TrendChart } from "./trend-chart";

/** At a font scale of 1. Below this width, the figures wrap. */
const MIN_FIGURE_WIDTH = 76;

interface TrendCardProps {
  /** Newest first. */
  studies: Measurement[];
  kind: ScoreKind;
  breed: string | null;
}

export function TrendCard({ studies, kind, breed }: TrendCardProps): ReactElement {
  const { label } = SCORES[kind];
  const { fontScale } = useWindowDimensions();
  const changes = computeChanges(studies, kind);
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText role="heading" aria-label={`${label} trend`} variant="subtitle">
          {label}
        </AppText>
        {changes && <AppText color="secondaryText">{formatLatestScore(changes)}</AppText>}
      </View>
      <TrendChart studies={studies} kind={kind} band={findBand(breed, kind)} />
      <BandLegend breed={breed} kind={kind} />
      {changes && (
        <View style={styles.figures}>
          {formatChanges(changes).map((figure) => (
            <View
              key={figure.label}
              accessible
              aria-label={`${label} ${figure.label.toLowerCase()}: ${figure.value}, ${figure.detail}`}
              style={[styles.figure, { flexBasis: MIN_FIGURE_WIDTH * fontScale }]}
            >
              <AppText variant="captionStrong" color="secondaryText">
                {figure.label}
              </AppText>
              <AppText variant="subtitle">{figure.value}</AppText>
              <AppText variant="caption" color="mutedText">
                {figure.detail}
              </AppText>
            </View>
          ))}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs, padding: space.md },
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "space-between",
    columnGap: space.sm,
  },
  figures: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: space.xs,
    paddingTop: space.sm,
    borderTopWidth: 1,
    borderTopColor: palette.actionTint,
  },
  figure: { flexGrow: 1 },
});
