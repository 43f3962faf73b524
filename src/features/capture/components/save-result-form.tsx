import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { Controller, useForm, useWatch } from "react-hook-form";
import { Keyboard, StyleSheet, View } from "react-native";
import { AppText } from "../../../components/app-text";
import { Button } from "../../../components/button";
import { Card } from "../../../components/card";
import { Notice } from "../../../components/notice";
import { ScreenLayout } from "../../../components/screen-layout";
import { useShowToast } from "../../../components/toast";
import { useUnsavedChangesGuard } from "../../../components/unsaved-changes-guard";
import { getErrorMessage, RecordDeletedError } from "../../../core/errors";
import { useFormSubmission } from "../../../core/use-form-submission";
import { useMainNavigation } from "../../../navigation/routes";
import { space } from "../../../theme/tokens";
import { StudyFormFields } from "../../measurements/components/study-form-fields";
import { getWarning } from "../../measurements/domain/result";
import { formatScore, SCORE_KINDS, SCORES } from "../../measurements/domain/scores";
import type { Capture, CaptureResult } from "../domain/capture";
import { saveFormSchema } from "../domain/save-form";
import { useCaptureStore } from "../store/capture-context";
import { CaptureThumbnail } from "./capture-thumbnail";
import { DELETED_MESSAGE, PatientField } from "./patient-field";
import { PinnedNotice } from "./pinned-notice";

interface SaveResultFormProps {
  capture: Capture;
  result: CaptureResult;
  patientId: string;
}

export function SaveResultForm({ capture, result, patientId }: SaveResultFormProps): ReactElement {
  const navigation = useMainNavigation();
  const saveCapture = useCaptureStore((state) => state.saveCapture);
  const showToast = useShowToast();
  const warning = getWarning(result.analysis);

  const storedFields = { studyDate: capture.details.studyDate, note: capture.details.note ?? "" };
  const form = useForm({
    resolver: zodResolver(saveFormSchema),
    defaultValues: { patientId, ...storedFields },
  });
  const { control } = form;
  // A failed save stores the fields with the draft, so leaving afterwards loses nothing.
  const [studyDate, note] = useWatch({ control, name: ["studyDate", "note"] });
  const guard = useUnsavedChangesGuard(
    studyDate !== storedFields.studyDate || note.trim() !== storedFields.note,
  );

  const { submitForm, isSubmitting, error } = useFormSubmission(form, async (details) => {
    Keyboard.dismiss();
    await saveCapture(capture.id, details);
    showToast("Result saved");
    if (navigation.isFocused()) {
      guard.allowExit();
      const detailRoute = {
        name: "PatientDetail",
        params: { patientId: details.patientId },
      } as const;
      navigation.reset({ index: 1, routes: [{ name: "Tabs" }, detailRoute] });
    }
  });

  return (
    <ScreenLayout
      title="Save result"
      onBack={navigation.goBack}
      footer={
        <>
          {error !== null && (
            <PinnedNotice
              tone="error"
              title="Not saved yet. The result stays on this phone."
              message={
                error instanceof RecordDeletedError ? DELETED_MESSAGE : getErrorMessage(error)
              }
            />
          )}
          <Button label="Save" isBusy={isSubmitting} onPress={submitForm} />
        </>
      }
    >
      <Card style={styles.summary}>
        <CaptureThumbnail captureId={capture.id} />
        {SCORE_KINDS.map((kind) => (
          <View key={kind} accessible style={styles.score}>
            <AppText variant="captionStrong" color="secondaryText">
              {SCORES[kind].label}
            </AppText>
            <AppText variant="title">{formatScore(result[kind])}</AppText>
          </View>
        ))}
      </Card>
      {warning && (
        <Notice
          tone="warning"
          title={warning.title}
          message="This warning is saved with the result."
        />
      )}
      <Controller
        control={control}
        name="patientId"
        render={({ field }) => <PatientField patientId={field.value} onChange={field.onChange} />}
      />
      <StudyFormFields control={control} />
      {guard.dialog}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: "row", alignItems: "center", gap: space.lg, padding: space.md },
  score: { flex: 1 },
});
