import Plus from "lucide-react-native/icons/plus";
import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { BottomSheet } from "../../../components/bottom-sheet";
import { Button } from "../../../components/button";
import { FormScrollView } from "../../../components/form-scroll-view";
import { ErrorNotice, Notice } from "../../../components/notice";
import { palette, space } from "../../../theme/tokens";
import { toFormValues } from "../domain/patient-form";
import { usePatientForm, usePatientSubmission } from "../store/use-patient-form";
import { PatientFields } from "./patient-fields";
import { PatientList } from "./patient-list";

interface PatientPickerProps {
  title: string;
  excludedPatientId?: string;
  /** Receives the chosen or newly created patient. The caller then unmounts the picker. */
  onSelect: (patientId: string) => void;
  onClose: () => void;
}

/** A sheet that selects a patient or creates one. It is open while mounted. */
export function PatientPicker({
  title,
  excludedPatientId,
  onSelect,
  onClose,
}: PatientPickerProps): ReactElement {
  // The steps share one modal, because iOS cannot dismiss one and present another at once.
  const [step, setStep] = useState<"choosing" | "creating" | "confirmingDiscard">("choosing");
  const [searchText, setSearchText] = useState("");
  const form = usePatientForm(null);
  const { isDirty } = form.formState;
  const { submitForm, isSubmitting, error } = usePatientSubmission(form, null, onSelect);

  function openForm(): void {
    form.reset(toFormValues({ name: searchText.trim() }));
    setStep("creating");
  }

  function leaveForm(): void {
    setStep(isDirty ? "confirmingDiscard" : "choosing");
  }

  if (step === "choosing") {
    return (
      <BottomSheet title={title} onClose={onClose} isScrollable={false}>
        <PatientList
          searchText={searchText}
          onSearchTextChange={setSearchText}
          excludedPatientId={excludedPatientId}
          onSelect={onSelect}
        />
        <View style={styles.footer}>
          <Button label="New patient" icon={Plus} variant="secondary" onPress={openForm} />
        </View>
      </BottomSheet>
    );
  }
  return (
    <BottomSheet title="New patient" onClose={leaveForm} isScrollable={false}>
      <FormScrollView contentContainerStyle={styles.fields}>
        <PatientFields form={form} patientId={null} />
      </FormScrollView>
      <View style={styles.footer}>
        {step === "creating" ? (
          <>
            <ErrorNotice error={error} />
            <Button label="Create patient" isBusy={isSubmitting} onPress={submitForm} />
          </>
        ) : (
          <Notice tone="warning" message="This patient has not been saved.">
            <Button label="Keep editing" isCompact onPress={() => setStep("creating")} />
            <Button
              label="Discard"
              variant="plainDestructive"
              isCompact
              onPress={() => setStep("choosing")}
            />
          </Notice>
        )}
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  fields: { gap: space.lg, padding: space.lg, paddingTop: space.xs },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderTopColor: palette.cardOutline,
  },
});
