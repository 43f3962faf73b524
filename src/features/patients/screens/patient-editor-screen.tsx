import type { ReactElement } from "react";
import { Button } from "../../../components/button";
import { ErrorNotice } from "../../../components/notice";
import { ScreenLayout } from "../../../components/screen-layout";
import { useShowToast } from "../../../components/toast";
import { useUnsavedChangesGuard } from "../../../components/unsaved-changes-guard";
import { useMainNavigation, type MainScreenProps } from "../../../navigation/routes";
import { DeletePatientButton } from "../components/delete-patient-button";
import { PatientFields } from "../components/patient-fields";
import { PatientLoader } from "../components/patient-loader";
import type { Patient } from "../domain/patient";
import { usePatientForm, usePatientSubmission } from "../store/use-patient-form";

const EDIT_TITLE = "Edit patient";

export function PatientEditorScreen({ route }: MainScreenProps<"PatientEditor">): ReactElement {
  const patientId = route.params?.patientId;
  if (patientId === undefined) {
    return <PatientEditor patient={null} />;
  }
  return (
    <PatientLoader patientId={patientId} title={EDIT_TITLE}>
      {(patient) => <PatientEditor patient={patient} />}
    </PatientLoader>
  );
}

function PatientEditor({ patient }: { patient: Patient | null }): ReactElement {
  const navigation = useMainNavigation();
  const showToast = useShowToast();
  const form = usePatientForm(patient);
  const guard = useUnsavedChangesGuard(form.formState.isDirty);
  const { submitForm, isSubmitting, error } = usePatientSubmission(form, patient, exitAfterSave);

  function exitAfterSave(patientId: string): void {
    guard.allowExit();
    // For a new patient the stack has no detail screen, and `popTo` replaces the editor with one.
    navigation.popTo("PatientDetail", { patientId });
  }

  function exitAfterDelete(): void {
    guard.allowExit();
    navigation.popTo("Tabs", { screen: "Patients" });
    showToast("Patient deleted");
  }

  return (
    <ScreenLayout
      title={patient === null ? "New patient" : EDIT_TITLE}
      onBack={navigation.goBack}
      footer={
        <>
          <ErrorNotice error={error} />
          <Button label="Save" isBusy={isSubmitting} onPress={submitForm} />
        </>
      }
    >
      <PatientFields form={form} patientId={patient?.id ?? null} />
      {patient && <DeletePatientButton patient={patient} onDeleted={exitAfterDelete} />}
      {guard.dialog}
    </ScreenLayout>
  );
}
