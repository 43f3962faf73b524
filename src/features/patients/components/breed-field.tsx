import type { ReactElement } from "react";
import { useController } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { Button } from "../../../components/button";
import { buildNextKeyProps, FormTextField } from "../../../components/text-field";
import { space } from "../../../theme/tokens";
import { suggestBreeds } from "../../breeds/domain/breed-names";
import type { PatientForm } from "../store/use-patient-form";

const MAX_SUGGESTION_COUNT = 4;

/** Free text, with matching breeds below it until the text is a breed's name. */
export function BreedField({ form }: { form: PatientForm }): ReactElement {
  const { field, fieldState } = useController({ control: form.control, name: "breed" });
  const matches = fieldState.isDirty ? suggestBreeds(field.value, MAX_SUGGESTION_COUNT) : [];
  const suggestions = matches.includes(field.value.trim()) ? [] : matches;

  return (
    <View style={styles.field}>
      <FormTextField
        control={form.control}
        name="breed"
        label="Breed"
        isOptional
        autoCapitalize="words"
        autoCorrect={false}
        {...buildNextKeyProps(() => form.setFocus("recordNo"))}
      />
      {suggestions.length > 0 && (
        <View style={styles.suggestions}>
          {suggestions.map((breed) => (
            <Button
              key={breed}
              label={breed}
              variant="secondary"
              isCompact
              onPress={() => field.onChange(breed)}
              style={styles.suggestion}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.sm },
  suggestions: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  suggestion: { maxWidth: "100%" },
});
