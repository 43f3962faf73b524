import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm, type UseFormReturn } from "react-hook-form";
import { useAccount } from "../../../account/account-context";
import { useFormSubmission, type FormSubmission } from "../../../core/use-form-submission";
import type { Patient, PatientDetails } from "../domain/patient";
import {
  getChangedDetails,
  patientFormSchema,
  toFormValues,
  type PatientFormValues,
} from "../domain/patient-form";

type Form = UseFormReturn<PatientFormValues, unknown, PatientDetails>;

export interface PatientForm extends FormSubmission, Pick<Form, "control" | "setFocus" | "reset"> {
  hasChanges: boolean;
}

/** Edits `patient`, or creates a patient when it is null. */
export function usePatientForm(
  patient: Patient | null,
  onSaved: (patientId: string) => void,
): PatientForm {
  const { patients } = useAccount();
  // Only edited fields are written, so a change that syncs while the form is open survives.
  const [original] = useState(patient);
  const form = useForm({
    resolver: zodResolver(patientFormSchema),
    defaultValues: toFormValues(original ?? {}),
  });
  const submission = useFormSubmission(form, async (details) => {
    const saved =
      original === null
        ? await patients.createPatient(details)
        : await patients.updatePatient(original.id, getChangedDetails(original, details));
    onSaved(saved.id);
  });

  const { control, setFocus, reset } = form;
  return { ...submission, control, setFocus, reset, hasChanges: form.formState.isDirty };
}
