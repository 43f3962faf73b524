import { useRef, useState } from "react";
import type { FieldPath, FieldValues, UseFormReturn } from "react-hook-form";
import type { ErrorCode } from "./api/types";
import { ApiError } from "./errors";

export interface FormSubmission {
  /** Validates and sends the form. It is ignored while a submission is running. */
  submitForm: () => void;
  isSubmitting: boolean;
  /** The last failure that belongs to no field, or null. */
  error: unknown;
}

/** A refusal whose code is in `fieldsByErrorCode` becomes the error of that field. */
export function useFormSubmission<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
  sendValues: (values: Output) => Promise<unknown>,
  fieldsByErrorCode: Partial<Record<ErrorCode, FieldPath<Input>>> = {},
): FormSubmission {
  const isRunning = useRef(false);
  const [error, setError] = useState<unknown>(null);

  async function sendOrShowError(values: Output): Promise<void> {
    try {
      await sendValues(values);
    } catch (failure) {
      const field = failure instanceof ApiError && failure.code && fieldsByErrorCode[failure.code];
      if (field) {
        form.setError(field, { message: failure.message }, { shouldFocus: true });
      } else {
        setError(failure);
      }
    }
  }

  function submitForm(): void {
    if (isRunning.current) {
      return;
    }
    isRunning.current = true;
    setError(null);
    void form
      .handleSubmit(sendOrShowError)()
      .finally(() => {
        isRunning.current = false;
      });
  }

  return { submitForm, isSubmitting: form.formState.isSubmitting, error };
}
