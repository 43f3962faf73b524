import PencilLine from "lucide-react-native/icons/pencil-line";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../../components/app-text";
import { Card } from "../../../components/card";
import { formatCalendarDate } from "../../../core/calendar-date";
import { palette, space } from "../../../theme/tokens";
import { describeStudy } from "../../measurements/components/study-summary";
import { hasWarning, type Measurement } from "../../measurements/domain/measurement";
import {
  formatScore,
  formatScoreChange,
  SCORE_KINDS,
  SCORES,
} from "../../measurements/domain/scores";
import { buildTrend, type TrendEntry } from "../domain/trend";
import { CollapsibleRows } from "./collapsible-rows";

/** A table of each study's scores and their changes. `studies` is newest first. */
export function TrendList({ studies }: { studies: Measurement[] }): ReactElement {
  const hasWarnedStudy = studies.some((study) => hasWarning(study.analysis));
  return (
    <>
      <Card style={styles.table}>
        <View aria-hidden style={styles.row}>
          <AppText variant="captionStrong" color="mutedText" style={styles.dateCell}>
            Date
          </AppText>
          {SCORE_KINDS.map((kind) => (
            <AppText key={kind} variant="captionStrong" color="mutedText" style={styles.scoreCell}>
              {SCORES[kind].label}
            </AppText>
          ))}
        </View>
        <CollapsibleRows
          rows={buildTrend(studies).map((entry) => (
            <TrendRow key={entry.study.id} {...entry} />
          ))}
          expandLabel="Show the whole trend"
          collapseLabel="Show the recent trend"
        />
      </Card>
      {studies.length > 1 && (
        <AppText variant="caption" color="mutedText">
          Beside each score is its change from the previous study
          {hasWarnedStudy ? " without a warning." : "."}
        </AppText>
      )}
    </>
  );
}

function TrendRow({ study, changes }: TrendEntry): ReactElement {
  const changeDescriptions = SCORE_KINDS.flatMap((kind) => {
    const change = changes[kind];
    return change === null ? [] : `${SCORES[kind].label} change ${formatScoreChange(change)}`;
  });
  return (
    <View
      accessible
      aria-label={`Trend: ${[describeStudy(study), ...changeDescriptions].join(", ")}`}
      style={[styles.row, styles.separated]}
    >
      <View style={[styles.cell, styles.dateCell]}>
        <AppText color="secondaryText" style={styles.date}>
          {formatCalendarDate(study.studyDate)}
        </AppText>
        {study.source === "manual" && <PencilLine size={14} color={palette.mutedText} />}
        {hasWarning(study.analysis) && <TriangleAlert size={14} color={palette.warning} />}
      </View>
      {SCORE_KINDS.map((kind) => (
        <View key={kind} style={[styles.cell, styles.scoreCell]}>
          <AppText variant="number">{formatScore(study[kind])}</AppText>
          {changes[kind] !== null && (
            <AppText variant="caption" color="mutedText">
              {formatScoreChange(changes[kind])}
            </AppText>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  table: { gap: 0, paddingHorizontal: space.md, paddingVertical: space.xs },
  row: { flexDirection: "row", alignItems: "center", gap: space.sm, paddingVertical: space.sm },
  separated: { borderTopWidth: 1, borderTopColor: palette.actionTint },
  cell: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: space.xs },
  dateCell: { flex: 8 },
  date: { flexShrink: 1 },
  scoreCell: { flex: 5 },
});
