import { zodResolver } from "@hookform/resolvers/zod";
import { useMutation } from "@tanstack/react-query";
import KeyRound from "lucide-react-native/icons/key-round";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { Button } from "../../../components/button";
import { ErrorNotice } from "../../../components/notice";
import { ScreenLayout } from "../../../components/screen-layout";
import { StatusView } from "../../../components/status-view";
import { buildNextKeyProps } from "../../../components/text-field";
import { useShowToast } from "../../../components/toast";
import { useFormSubmission } from "../../../core/use-form-submission";
import type { AuthScreenProps } from "../../../navigation/routes";
import { CodeField, PasswordField } from "../components/credential-fields";
import { FormIntro } from "../components/form-intro";
import { passwordResetSchema } from "../domain/auth-forms";
import { isNoClinicError, useAuthActions } from "../store/use-auth-actions";

export function ResetPasswordScreen({
  navigation,
  route,
}: AuthScreenProps<"ResetPassword">): ReactElement {
  const { email, invite } = route.params;
  const { requestResetCode, resetPassword } = useAuthActions();
  const showToast = useShowToast();
  const form = useForm({
    resolver: zodResolver(passwordResetSchema),
    defaultValues: { code: "", password: "" },
  });
  const { submitForm, isSubmitting, error } = useFormSubmission(
    form,
    async (values) => {
      await resetPassword({ ...values, email }, invite?.credentials);
      showToast("Password changed");
    },
    { invalid_reset_code: "code" },
  );
  const resending = useMutation({
    mutationFn: () => requestResetCode(email),
    onSuccess: () => showToast("New code requested"),
  });

  if (isNoClinicError(error)) {
    return (
      <ScreenLayout title="Reset password" onBack={navigation.goBack}>
        <StatusView icon={KeyRound} tone="success" title="One more step" message={error.message}>
          <Button
            label="Join a clinic"
            onPress={() => navigation.reset({ routes: [{ name: "Join" }] })}
          />
        </StatusView>
      </ScreenLayout>
    );
  }
  return (
    <ScreenLayout title="Reset password" onBack={navigation.goBack}>
      <FormIntro
        title="Check your email"
        message={`If ${email} has an account, a code is on its way. A new password signs you out on other devices.`}
      />
      <CodeField
        control={form.control}
        name="code"
        label="Reset code"
        autoComplete="one-time-code"
        {...buildNextKeyProps(() => form.setFocus("password"))}
      />
      <PasswordField
        control={form.control}
        name="password"
        label="New password"
        isNew
        onSubmitEditing={submitForm}
      />
      <ErrorNotice error={error ?? resending.error} />
      <Button label="Change password" isBusy={isSubmitting} onPress={submitForm} />
      <Button
        label="Send a new code"
        variant="plain"
        isCompact
        isBusy={resending.isPending}
        onPress={resending.mutate}
      />
    </ScreenLayout>
  );
}
