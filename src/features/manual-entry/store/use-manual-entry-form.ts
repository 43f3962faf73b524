import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm, type UseFormReturn } from "react-hook-form";
import { v4 as createUuid } from "uuid";
import { useAccount } from "../../../account/account-context";
import { getToday } from "../../../core/calendar-date";
import { useFormSubmission, type FormSubmission } from "../../../core/use-form-submission";
import {
  manualEntrySchema,
  type ManualEntry,
  type ManualEntryValues,
} from "../domain/manual-entry-form";

type ManualEntryForm = UseFormReturn<ManualEntryValues, unknown, ManualEntry>;

export function useManualEntryForm(): ManualEntryForm {
  return useForm({
    resolver: zodResolver(manualEntrySchema),
    defaultValues: { studyDate: getToday(), vhs: "", vlas: "", note: "" },
  });
}

export function useManualEntrySubmission(
  form: ManualEntryForm,
  patientId: string,
  onSaved: () => void,
): FormSubmission {
  const { measurements } = useAccount();
  // One id per form, so that a repeated submission cannot add a second entry.
  const [id] = useState(() => createUuid());
  return useFormSubmission(form, async (entry) => {
    await measurements.createMeasurement({
      ...entry,
      id,
      patientId,
      source: "manual",
      analysis: null,
      image: null,
    });
    onSaved();
  });
}
