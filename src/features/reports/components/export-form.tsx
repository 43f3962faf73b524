import Share from "lucide-react-native/icons/share";
import { useState, type ReactElement, type ReactNode } from "react";
import { FlatList, StyleSheet, View } from "react-native";
import { AppText } from "../../../components/app-text";
import { Button } from "../../../components/button";
import { CheckboxRow } from "../../../components/checkbox-row";
import { ErrorNotice, Notice } from "../../../components/notice";
import { ScreenLayout } from "../../../components/screen-layout";
import { Section } from "../../../components/section";
import { formatCount } from "../../../core/text";
import { useMainNavigation } from "../../../navigation/routes";
import { space } from "../../../theme/tokens";
import { describeStudy, StudySummary } from "../../measurements/components/study-summary";
import type { Measurement } from "../../measurements/domain/measurement";
import type { Patient } from "../../patients/domain/patient";
import { listImageIds, MAX_REPORT_IMAGE_COUNT } from "../domain/report";
import { useMissingImageIds, useReportExport } from "../store/report-export";

interface ExportFormProps {
  title: string;
  patientField: ReactNode;
  patient: Patient;
  /** Newest first. */
  studies: Measurement[];
}

export function ExportForm({
  title,
  patientField,
  patient,
  studies,
}: ExportFormProps): ReactElement {
  const navigation = useMainNavigation();
  const [excludedIds, setExcludedIds] = useState<string[]>([]);
  const selectedStudies = studies.filter(({ id }) => !excludedIds.includes(id));
  const isAllSelected = selectedStudies.length === studies.length;
  const imageIds = listImageIds(selectedStudies);
  const excessImageCount = imageIds.length - MAX_REPORT_IMAGE_COUNT;
  const missingImageCount = useMissingImageIds(studies).filter((id) =>
    imageIds.includes(id),
  ).length;
  const { exportReport, isExporting, error } = useReportExport({
    patient,
    studies: selectedStudies,
    totalStudyCount: studies.length,
  });

  function setIncluded(studyId: string, isIncluded: boolean): void {
    setExcludedIds((ids) => (isIncluded ? ids.filter((id) => id !== studyId) : [...ids, studyId]));
  }

  return (
    <ScreenLayout
      title={title}
      onBack={navigation.goBack}
      isScrollable={false}
      footer={
        <>
          {excessImageCount > 0 ? (
            <Notice
              tone="warning"
              message={`A report holds up to ${MAX_REPORT_IMAGE_COUNT} radiographs. Untick ${excessImageCount} more.`}
            />
          ) : (
            missingImageCount > 0 && (
              <Notice
                tone="warning"
                message={`${formatCount(missingImageCount, "radiograph is", "radiographs are")} not on this phone yet. Let sync finish, or export with the gap marked.`}
              />
            )
          )}
          <ErrorNotice error={error} />
          <Button
            label={
              selectedStudies.length === 0
                ? "Tick a study to export"
                : `Export ${formatCount(selectedStudies.length, "study", "studies")}`
            }
            icon={Share}
            isDisabled={selectedStudies.length === 0 || excessImageCount > 0}
            isBusy={isExporting}
            onPress={exportReport}
          />
        </>
      }
    >
      <FlatList
        data={studies}
        extraData={excludedIds}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <View style={styles.header}>
            {patientField}
            <Section
              title="Studies to include"
              action={
                <Button
                  label={isAllSelected ? "Clear all" : "Select all"}
                  variant="plain"
                  isCompact
                  onPress={() => setExcludedIds(isAllSelected ? studies.map(({ id }) => id) : [])}
                />
              }
            />
          </View>
        }
        renderItem={({ item: study }) => (
          <CheckboxRow
            label={describeStudy(study)}
            isChecked={!excludedIds.includes(study.id)}
            onChange={(isChecked) => setIncluded(study.id, isChecked)}
          >
            <StudySummary measurement={study} />
          </CheckboxRow>
        )}
        ListFooterComponent={
          <AppText variant="caption" color="secondaryText">
            The A4 report has the patient's details, trend charts, results with their notes, and
            each radiograph with its overlay.
          </AppText>
        }
      />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.sm, padding: space.lg },
  header: { gap: space.sm },
});
