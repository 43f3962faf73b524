import Eye from "lucide-react-native/icons/eye";
import EyeOff from "lucide-react-native/icons/eye-off";
import { useState, type ReactElement } from "react";
import type { FieldValues } from "react-hook-form";
import type { TextInputProps } from "react-native";
import { IconButton } from "../../../components/icon-button";
import { FormTextField, type FormTextFieldProps } from "../../../components/text-field";
import { MIN_PASSWORD_LENGTH } from "../domain/auth-forms";

/** The return key calls `focusNextField` and leaves the keyboard open. */
export function buildNextKeyProps(focusNextField: () => void): TextInputProps {
  return { returnKeyType: "next", submitBehavior: "submit", onSubmitEditing: focusNextField };
}

export function CodeField<Input extends FieldValues, Output>(
  props: FormTextFieldProps<Input, Output>,
): ReactElement {
  return (
    <FormTextField
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      {...props}
    />
  );
}

export function EmailField<Input extends FieldValues, Output>(
  props: FormTextFieldProps<Input, Output>,
): ReactElement {
  return (
    <FormTextField
      inputMode="email"
      autoCapitalize="none"
      // Password managers pair the password with the field that is marked as the user name.
      autoComplete="username"
      autoCorrect={false}
      spellCheck={false}
      {...props}
    />
  );
}

export function PasswordField<Input extends FieldValues, Output>({
  isNew = false,
  ...props
}: FormTextFieldProps<Input, Output> & { isNew?: boolean }): ReactElement {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormTextField
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoComplete={isNew ? "new-password" : "current-password"}
      autoCorrect={false}
      spellCheck={false}
      returnKeyType="go"
      hint={isNew ? `At least ${MIN_PASSWORD_LENGTH} characters.` : undefined}
      trailing={
        <IconButton
          icon={isVisible ? EyeOff : Eye}
          label={isVisible ? "Hide password" : "Show password"}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
