import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../../components/app-text";
import { Tag } from "../../../components/tag";
import { formatCalendarDate } from "../../../core/calendar-date";
import { space } from "../../../theme/tokens";
import { hasWarning, type Measurement } from "../domain/measurement";
import { describeScores } from "../domain/scores";
import { ScoredRow } from "./scored-row";
import { StudyThumbnail } from "./study-thumbnail";

/** The content of a dated row. The pressable around it takes `describeStudy` as its label. */
export function StudySummary({ measurement }: { measurement: Measurement }): ReactElement {
  const { image, studyDate, source, analysis, note } = measurement;
  return (
    <ScoredRow thumbnail={<StudyThumbnail imageId={image?.id ?? null} />} scores={measurement}>
      <View style={styles.dateRow}>
        <AppText variant="bodyStrong">{formatCalendarDate(studyDate)}</AppText>
        {source === "manual" && <Tag label="manual" tone="info" />}
        {hasWarning(analysis) && <WarningTag />}
      </View>
      {note !== null && (
        <AppText variant="caption" color="mutedText" numberOfLines={1}>
          {note}
        </AppText>
      )}
    </ScoredRow>
  );
}

export function WarningTag(): ReactElement {
  return <Tag label="warning" tone="warning" icon={TriangleAlert} />;
}

/** Formats as "7 Mar 2026, manual, VHS 10.4, VLAS 2.1". */
export function describeStudy(measurement: Measurement): string {
  return [
    formatCalendarDate(measurement.studyDate),
    ...(measurement.source === "manual" ? ["manual"] : []),
    ...describeScores(measurement),
    ...(hasWarning(measurement.analysis) ? ["with a warning"] : []),
  ].join(", ");
}

const styles = StyleSheet.create({
  dateRow: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: space.sm },
});
