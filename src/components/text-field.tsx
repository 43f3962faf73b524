import { useState, type ReactElement, type ReactNode, type Ref } from "react";
import { useController, type Control, type FieldPath, type FieldValues } from "react-hook-form";
import { StyleSheet, TextInput, View, type TextInputProps } from "react-native";
import { MAX_FONT_SCALE, palette } from "../theme/tokens";
import { FieldFrame, fieldStyles, type FieldFrameProps } from "./field-frame";
import { useRevealAboveKeyboard } from "./form-scroll-view";

export interface TextFieldProps extends FieldFrameProps, Omit<TextInputProps, "style"> {
  ref?: Ref<TextInput>;
  /** Shown inside the field, after the text: a unit or an `IconButton`. */
  trailing?: ReactNode;
}

export function TextField({
  label,
  isOptional,
  hint,
  error,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const boxRef = useRevealAboveKeyboard(isFocused);
  return (
    <FieldFrame label={label} isOptional={isOptional} hint={hint} error={error}>
      <View
        ref={boxRef}
        style={[
          fieldStyles.box,
          isFocused && fieldStyles.focusedBox,
          error !== undefined && fieldStyles.invalidBox,
        ]}
      >
        <TextInput
          aria-label={label}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={palette.mutedText}
          style={[fieldStyles.input, inputProps.multiline && styles.multiline]}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {trailing}
      </View>
    </FieldFrame>
  );
}

export interface FormTextFieldProps<Input extends FieldValues, Output> extends TextFieldProps {
  control: Control<Input, unknown, Output>;
  name: FieldPath<Input>;
  /** Other fields whose errors depend on this one's value. */
  revalidatedFields?: FieldPath<Input>[];
}

/** A `TextField` bound to the react-hook-form field `name`. */
export function FormTextField<Input extends FieldValues, Output>({
  control,
  name,
  revalidatedFields,
  ...fieldProps
}: FormTextFieldProps<Input, Output>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name, rules: { deps: revalidatedFields } });
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...fieldProps}
    />
  );
}

/** The return key calls `focusNextField` and leaves the keyboard open. */
export function buildNextKeyProps(focusNextField: () => void): TextInputProps {
  return { returnKeyType: "next", submitBehavior: "submit", onSubmitEditing: focusNextField };
}

const styles = StyleSheet.create({
  multiline: { minHeight: 96, paddingTop: 12, textAlignVertical: "top" },
});
