import Eye from "lucide-react-native/icons/eye";
import EyeOff from "lucide-react-native/icons/eye-off";
import { useState, type ReactElement } from "react";
import type { FieldPath, FieldValues, UseFormReturn } from "react-hook-form";
import { IconButton } from "../../../components/icon-button";
import {
  buildNextKeyProps,
  FormTextField,
  type FormTextFieldProps,
} from "../../../components/text-field";
import { MIN_PASSWORD_LENGTH } from "../domain/auth-forms";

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

interface CredentialFieldsProps<Input extends FieldValues, Output> {
  form: UseFormReturn<Input, unknown, Output>;
  isNewPassword?: boolean;
  onSubmit: () => void;
}

export function CredentialFields<Input extends { email: string; password: string }, Output>({
  form,
  isNewPassword,
  onSubmit,
}: CredentialFieldsProps<Input, Output>): ReactElement {
  // TypeScript cannot resolve `FieldPath` for a type parameter.
  const [emailName, passwordName] = ["email", "password"] as [FieldPath<Input>, FieldPath<Input>];
  return (
    <>
      <EmailField
        control={form.control}
        name={emailName}
        label="Email"
        {...buildNextKeyProps(() => form.setFocus(passwordName))}
      />
      <PasswordField
        control={form.control}
        name={passwordName}
        label="Password"
        isNew={isNewPassword}
        onSubmitEditing={onSubmit}
      />
    </>
  );
}
