import Gauge from "lucide-react-native/icons/gauge";
import PencilLine from "lucide-react-native/icons/pencil-line";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../../components/app-text";
import { Card } from "../../../components/card";
import { Tag } from "../../../components/tag";
import { space } from "../../../theme/tokens";
import { BandLegend } from "../../breeds/components/band-legend";
import { findBand, type ScoreRange } from "../../breeds/domain/bands";
import { hasWarning, type Analysis, type Measurement } from "../domain/measurement";
import { findPreviousScore, formatConfidence, type Result } from "../domain/result";
import { formatScore, SCORE_KINDS, SCORES, type ScoreKind } from "../domain/scores";
import { PreviousMarker, ScoreScale } from "./score-scale";

interface ScoresCardProps {
  result: Result;
  /** The patient's studies before this one, newest first. */
  earlierStudies: Measurement[];
  breed: string | null;
}

export function ScoresCard({ result, earlierStudies, breed }: ScoresCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.columns}>
        {SCORE_KINDS.map((kind) => (
          <ScoreColumn
            key={kind}
            kind={kind}
            score={result[kind]}
            previousScore={findPreviousScore(earlierStudies, kind)}
            band={findBand(breed, kind)}
          />
        ))}
      </View>
      <View style={styles.row}>
        <SourceTag analysis={result.analysis} />
        <BandLegend breed={breed} />
      </View>
    </Card>
  );
}

interface ScoreColumnProps {
  kind: ScoreKind;
  score: number | null;
  previousScore: number | null;
  band: ScoreRange;
}

function ScoreColumn({ kind, score, previousScore, band }: ScoreColumnProps): ReactElement {
  const { label } = SCORES[kind];
  return (
    <View style={styles.column}>
      <View
        accessible
        aria-label={`${label} ${score === null ? "not recorded" : formatScore(score)}`}
      >
        <AppText variant="heading" color="secondaryText">
          {label}
        </AppText>
        <AppText testID={`${kind}-score`} variant="score" maxFontSizeMultiplier={1.4}>
          {formatScore(score)}
        </AppText>
      </View>
      <ScoreScale kind={kind} score={score} previousScore={previousScore} band={band} />
      {previousScore !== null && (
        <View style={styles.previous}>
          <PreviousMarker />
          <AppText variant="caption" color="secondaryText" style={styles.previousText}>
            Previous {formatScore(previousScore)}
          </AppText>
        </View>
      )}
    </View>
  );
}

function SourceTag({ analysis }: { analysis: Analysis | null }): ReactElement {
  if (analysis === null) {
    return <Tag icon={PencilLine} label="Manual entry" />;
  }
  const label = `Confidence: ${formatConfidence(analysis)}`;
  return hasWarning(analysis) ? (
    <Tag icon={TriangleAlert} tone="warning" label={label} />
  ) : (
    <Tag icon={Gauge} tone="info" label={label} />
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: space.md, paddingBottom: space.xs },
  columns: { flexDirection: "row", gap: space.lg },
  column: { flex: 1 },
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: space.xs,
    marginTop: space.xs,
  },
  previous: { flexDirection: "row", alignItems: "center", gap: space.xs, marginTop: 2 },
  previousText: { flexShrink: 1 },
});
