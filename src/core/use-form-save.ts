import { useMutation } from "@tanstack/react-query";
import type { Control, FieldValues, UseFormReturn } from "react-hook-form";

export interface SavableForm<Input extends FieldValues, Output> {
  control: Control<Input, unknown, Output>;
  setFocus: UseFormReturn<Input, unknown, Output>["setFocus"];
  resetValues: (values: Input) => void;
  hasChanges: boolean;
  /** Stays true after a successful save, so that a tap during the exit cannot save again. */
  isSaving: boolean;
  saveError: unknown;
  submitForm: () => void;
}

/** Validates `form`, passes its values to `saveValues`, and passes the result to `onSaved`. */
export function useFormSave<Input extends FieldValues, Output, Result>(
  form: UseFormReturn<Input, unknown, Output>,
  saveValues: (values: Output) => Promise<Result>,
  onSaved: (result: Result) => void,
): SavableForm<Input, Output> {
  const { isDirty, isSubmitting } = form.formState;
  const saving = useMutation({ mutationFn: saveValues, onSuccess: (result) => onSaved(result) });
  // `saveError` reports the rejection.
  const submit = form.handleSubmit((values) => saving.mutateAsync(values).catch(() => undefined));
  return {
    control: form.control,
    setFocus: form.setFocus,
    resetValues: (values) => {
      saving.reset();
      form.reset(values);
    },
    hasChanges: isDirty,
    isSaving: isSubmitting || saving.isPending || saving.isSuccess,
    saveError: saving.error,
    submitForm: () => void submit(),
  };
}
