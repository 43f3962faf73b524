import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { useAccount } from "../../../account/account-context";
import { useFormSave, type SavableForm } from "../../../core/use-form-save";
import type { Patient, PatientDetails } from "../domain/patient";
import {
  getChangedDetails,
  patientFormSchema,
  toFormValues,
  type PatientFormValues,
} from "../domain/patient-form";

export type PatientForm = SavableForm<PatientFormValues, PatientDetails>;

interface PatientFormOptions {
  /** Null creates a patient. */
  patient: Patient | null;
  onSaved: (patient: Patient) => void;
}

export function usePatientForm({ patient, onSaved }: PatientFormOptions): PatientForm {
  const { patients } = useAccount();
  // Only edited fields are written, so a change that syncs while the form is open survives.
  const [original] = useState(patient);
  const form = useForm({
    resolver: zodResolver(patientFormSchema),
    defaultValues: toFormValues(original ?? {}),
  });

  function savePatient(details: PatientDetails): Promise<Patient> {
    if (original === null) {
      return patients.createPatient(details);
    }
    return patients.updatePatient(original.id, getChangedDetails(original, details));
  }

  return useFormSave(form, savePatient, onSaved);
}
