import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../../components/app-text";
import { PressableCard } from "../../../components/card";
import { formatCalendarDate } from "../../../core/calendar-date";
import { space } from "../../../theme/tokens";
import { ScoredRow } from "../../measurements/components/scored-row";
import { WarningTag } from "../../measurements/components/study-summary";
import { StudyThumbnail } from "../../measurements/components/study-thumbnail";
import { describeScores } from "../../measurements/domain/scores";
import { formatIdentifiers, type PatientSummary } from "../domain/patient";
import { PatientInitial } from "./patient-initial";

interface PatientRowProps {
  patient: PatientSummary;
  onSelect: (patientId: string) => void;
}

export const PatientRow = memo(function PatientRow({
  patient,
  onSelect,
}: PatientRowProps): ReactElement {
  const { id, name, imageId, lastStudyDate, hasWarning } = patient;
  const identifiers = formatIdentifiers(patient);
  const lastStudy = lastStudyDate === null ? "No studies yet" : formatCalendarDate(lastStudyDate);
  const label = [
    name,
    identifiers,
    lastStudy,
    ...describeScores(patient),
    hasWarning && "with a warning",
  ]
    .filter(Boolean)
    .join(", ");

  return (
    <PressableCard label={label} onPress={() => onSelect(id)} style={styles.card}>
      <ScoredRow
        thumbnail={
          imageId === null ? <PatientInitial name={name} /> : <StudyThumbnail imageId={imageId} />
        }
        scores={lastStudyDate === null ? null : patient}
      >
        <AppText variant="heading" numberOfLines={2}>
          {name}
        </AppText>
        {identifiers !== "" && (
          <AppText variant="caption" color="secondaryText" numberOfLines={2}>
            {identifiers}
          </AppText>
        )}
        <View style={styles.dateRow}>
          <AppText variant="caption" color="mutedText">
            {lastStudy}
          </AppText>
          {hasWarning && <WarningTag />}
        </View>
      </ScoredRow>
    </PressableCard>
  );
});

const styles = StyleSheet.create({
  card: { padding: space.md },
  dateRow: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: space.sm },
});
