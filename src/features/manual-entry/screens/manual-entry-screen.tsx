import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useTier } from "../../../account/account-context";
import { AppText } from "../../../components/app-text";
import { Button } from "../../../components/button";
import { FormDateField } from "../../../components/date-field";
import { ErrorNotice } from "../../../components/notice";
import { ScreenLayout } from "../../../components/screen-layout";
import { FormTextField } from "../../../components/text-field";
import { useShowToast } from "../../../components/toast";
import { useUnsavedChangesGuard } from "../../../components/unsaved-changes-guard";
import { useMainNavigation, type MainScreenProps } from "../../../navigation/routes";
import { space } from "../../../theme/tokens";
import { SCORE_KINDS, SCORES } from "../../measurements/domain/scores";
import { PatientLoader } from "../../patients/components/patient-loader";
import { ProLockedView } from "../../patients/components/pro-locked-view";
import type { Patient } from "../../patients/domain/patient";
import { formatScoreRange } from "../domain/manual-entry-form";
import { useManualEntryForm, useManualEntrySubmission } from "../store/use-manual-entry-form";

const TITLE = "Manual entry";

export function ManualEntryScreen({
  route,
  navigation,
}: MainScreenProps<"ManualEntry">): ReactElement {
  if (useTier() === "free") {
    return (
      <ScreenLayout title={TITLE} onBack={navigation.goBack}>
        <ProLockedView featureName={TITLE} />
      </ScreenLayout>
    );
  }
  return (
    <PatientLoader patientId={route.params.patientId} title={TITLE}>
      {(patient) => <ManualEntryEditor patient={patient} />}
    </PatientLoader>
  );
}

function ManualEntryEditor({ patient }: { patient: Patient }): ReactElement {
  const navigation = useMainNavigation();
  const showToast = useShowToast();
  const form = useManualEntryForm();
  const guard = useUnsavedChangesGuard(form.formState.isDirty);
  const { submitForm, isSubmitting, error } = useManualEntrySubmission(
    form,
    patient.id,
    exitAfterSave,
  );

  function exitAfterSave(): void {
    guard.allowExit();
    navigation.popTo("PatientDetail", { patientId: patient.id });
    showToast("Entry saved");
  }

  return (
    <ScreenLayout
      title={TITLE}
      onBack={navigation.goBack}
      footer={
        <>
          <ErrorNotice error={error} />
          <Button label="Save" isBusy={isSubmitting} onPress={submitForm} />
        </>
      }
    >
      <View>
        <AppText variant="subtitle">{patient.name}</AppText>
        <AppText color="secondaryText">
          Enter VHS, VLAS or both. Scores are kept to one decimal.
        </AppText>
      </View>
      <FormDateField control={form.control} name="studyDate" label="Study date" />
      <View style={styles.scores}>
        {SCORE_KINDS.map((kind) => (
          <View key={kind} style={styles.score}>
            <FormTextField
              control={form.control}
              name={kind}
              revalidatedFields={[...SCORE_KINDS]}
              label={SCORES[kind].label}
              hint={formatScoreRange(kind)}
              inputMode="decimal"
              returnKeyType="done"
            />
          </View>
        ))}
      </View>
      <FormTextField control={form.control} name="note" label="Note" isOptional multiline />
      {guard.dialog}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  scores: { flexDirection: "row", gap: space.md },
  score: { flex: 1 },
});
