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

export type PatientForm = UseFormReturn<PatientFormValues, unknown, PatientDetails>;

export function usePatientForm(patient: Patient | null): PatientForm {
  return useForm({
    resolver: zodResolver(patientFormSchema),
    defaultValues: toFormValues(patient ?? {}),
  });
}

/** Updates `patient`, or creates a patient when it is null. */
export function usePatientSubmission(
  form: PatientForm,
  patient: Patient | null,
  onSaved: (patientId: string) => void,
): FormSubmission {
  const { patients } = useAccount();
  // Only edited fields are written, so a change that syncs while the form is open survives.
  const [original] = useState(patient);
  return useFormSubmission(form, async (details) => {
    const saved =
      original === null
        ? await patients.createPatient(details)
        : await patients.updatePatient(original.id, getChangedDetails(original, details));
    onSaved(saved.id);
  });
}
