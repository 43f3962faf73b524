import type { ReactElement } from "react";
import { Controller, useWatch } from "react-hook-form";
import { StyleSheet } from "react-native";
import { AppText } from "../../../components/app-text";
import { ChipGroup } from "../../../components/chip-group";
import { FormDateField } from "../../../components/date-field";
import { Notice } from "../../../components/notice";
import { buildNextKeyProps, FormTextField } from "../../../components/text-field";
import { space } from "../../../theme/tokens";
import { SEX_LABELS, SEXES } from "../domain/patient";
import { useRecordNoOwner } from "../store/patient-queries";
import type { PatientForm } from "../store/use-patient-form";
import { BreedField } from "./breed-field";

const SEX_OPTIONS = SEXES.map((sex) => ({ value: sex, label: SEX_LABELS[sex] }));

interface PatientFieldsProps {
  form: PatientForm;
  /** Null for a new patient. */
  patientId: string | null;
}

export function PatientFields({ form, patientId }: PatientFieldsProps): ReactElement {
  const { control } = form;
  const recordNoOwner = useRecordNoOwner(useWatch({ control, name: "recordNo" }), patientId);

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label="Name"
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        {...buildNextKeyProps(() => form.setFocus("breed"))}
      />
      <BreedField form={form} />
      <FormTextField
        control={control}
        name="recordNo"
        label="Record number"
        isOptional
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
      />
      {recordNoOwner && (
        <Notice
          tone="warning"
          message={`${recordNoOwner.name} already has this record number. Check that this is a different dog.`}
        />
      )}
      <Controller
        control={control}
        name="sex"
        render={({ field }) => (
          <ChipGroup
            label="Sex"
            options={SEX_OPTIONS}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <FormDateField control={control} name="birthDate" label="Birth date" isOptional />
      <FormTextField
        control={control}
        name="weightKg"
        label="Weight"
        isOptional
        inputMode="decimal"
        returnKeyType="done"
        trailing={
          <AppText color="mutedText" style={styles.unit}>
            kg
          </AppText>
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  unit: { paddingRight: space.md },
});
