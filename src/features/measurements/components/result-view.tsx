import Copy from "lucide-react-native/icons/copy";
import Flag from "lucide-react-native/icons/flag";
import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../../components/app-text";
import { Button } from "../../../components/button";
import { Card } from "../../../components/card";
import { ErrorNotice, Notice } from "../../../components/notice";
import { Section } from "../../../components/section";
import { useShowToast } from "../../../components/toast";
import type { CalendarDate } from "../../../core/calendar-date";
import { useServices } from "../../../core/services/services";
import { useMainNavigation } from "../../../navigation/routes";
import { space } from "../../../theme/tokens";
import { usePatient } from "../../patients/store/patient-queries";
import { DISCLAIMER, type Measurement } from "../domain/measurement";
import { formatResultLine, getWarning, RECUMBENCY_NOTE, type Result } from "../domain/result";
import { useMeasurements } from "../store/measurement-queries";
import { RadiographPreview } from "./radiograph-preview";
import { ScoresCard } from "./scores-card";
import { WorkingSection } from "./working-section";

interface ResultViewProps {
  result: Result;
  patientId: string | null;
  studyDate: CalendarDate;
  /** The saved record of `result`, once there is one. */
  study?: Measurement;
}

/** `studies` is newest first. It lacks an unsaved result, and a moved study until it is refetched. */
function listEarlierStudies(
  studies: Measurement[],
  studyDate: CalendarDate,
  studyId?: string,
): Measurement[] {
  const index = studies.findIndex(({ id }) => id === studyId);
  return index === -1
    ? studies.filter((study) => study.studyDate <= studyDate)
    : studies.slice(index + 1);
}

/** A result, saved or not. It must be the first child of a scrollable `ScreenLayout`. */
export function ResultView({ result, patientId, studyDate, study }: ResultViewProps): ReactElement {
  const { vhs, vlas, analysis, image } = result;
  const navigation = useMainNavigation();
  const { clipboard } = useServices();
  const showToast = useShowToast();
  const { data: patient = null } = usePatient(patientId);
  const { data: studies = [] } = useMeasurements(patientId);
  const earlierStudies = listEarlierStudies(studies, studyDate, study?.id);
  const warning = getWarning(analysis);

  const copying = useMutation({
    mutationFn: () => clipboard.copyText(formatResultLine(result, studyDate, patient)),
    onSuccess: () => showToast("Copied"),
  });

  return (
    <View style={styles.view}>
      {analysis && image && <RadiographPreview image={image} analysis={analysis} vlas={vlas} />}
      {warning && <Notice tone="warning" title={warning.title} message={warning.advice} />}
      <ScoresCard result={result} earlierStudies={earlierStudies} breed={patient?.breed ?? null} />
      <AppText variant="caption" color="secondaryText">
        {analysis ? `${DISCLAIMER} ${RECUMBENCY_NOTE}` : DISCLAIMER}
      </AppText>
      {study?.note ? (
        <Section title="Note">
          <Card>
            <AppText selectable>{study.note}</AppText>
          </Card>
        </Section>
      ) : null}
      <WorkingSection result={result} study={study} />
      <View style={styles.actions}>
        <Button
          label="Copy as text"
          icon={Copy}
          variant="secondary"
          isCompact
          style={styles.action}
          onPress={copying.mutate}
        />
        {analysis && image && (
          <Button
            label="This looks wrong"
            icon={Flag}
            variant="secondary"
            isCompact
            style={styles.action}
            onPress={() => {
              const { jobId, confidence, modelVersion } = analysis;
              navigation.navigate("ReportProblem", {
                result: { jobId, imageId: image.id, vhs, vlas, confidence, modelVersion },
              });
            }}
          />
        )}
      </View>
      <ErrorNotice error={copying.error} />
    </View>
  );
}

const styles = StyleSheet.create({
  view: { gap: space.md },
  actions: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  action: { flexGrow: 1, maxWidth: "100%" },
});
