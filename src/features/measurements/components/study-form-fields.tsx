import type { ReactElement } from "react";
import type { Control, FieldPath } from "react-hook-form";
import { FormDateField } from "../../../components/date-field";
import { FormTextField } from "../../../components/text-field";

/** The date and note of a radiograph, for a form whose schema includes `studyFieldsSchema`. */
export function StudyFormFields<Input extends { studyDate: string; note: string }, Output>({
  control,
}: {
  control: Control<Input, unknown, Output>;
}): ReactElement {
  // TypeScript cannot resolve `FieldPath` for a type parameter.
  const [dateName, noteName] = ["studyDate", "note"] as [FieldPath<Input>, FieldPath<Input>];
  return (
    <>
      <FormDateField
        control={control}
        name={dateName}
        label="Study date"
        hint="The day the radiograph was taken."
      />
      <FormTextField control={control} name={noteName} label="Note" isOptional multiline />
    </>
  );
}
