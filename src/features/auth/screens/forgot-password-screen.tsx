import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { Button } from "../../../components/button";
import { ErrorNotice } from "../../../components/notice";
import { ScreenLayout } from "../../../components/screen-layout";
import { useFormSubmission } from "../../../core/use-form-submission";
import type { AuthScreenProps } from "../../../navigation/routes";
import { EmailField } from "../components/credential-fields";
import { FormIntro } from "../components/form-intro";
import { resetRequestSchema } from "../domain/auth-forms";
import { useAuthActions } from "../store/use-auth-actions";

export function ForgotPasswordScreen({
  navigation,
  route,
}: AuthScreenProps<"ForgotPassword">): ReactElement {
  const { requestResetCode } = useAuthActions();
  const form = useForm({
    resolver: zodResolver(resetRequestSchema),
    defaultValues: { email: route.params.email },
  });
  const openReset = ({ email }: { email: string }): void =>
    navigation.navigate("ResetPassword", { email, invite: route.params.invite });
  const { submitForm, isSubmitting, error } = useFormSubmission(form, async (values) => {
    await requestResetCode(values.email);
    openReset(values);
  });

  return (
    <ScreenLayout title="Reset password" onBack={navigation.goBack}>
      <FormIntro
        title="Get a code by email"
        message="We'll send a code that lets you choose a new password."
      />
      <EmailField
        control={form.control}
        name="email"
        label="Email"
        returnKeyType="send"
        onSubmitEditing={submitForm}
      />
      <ErrorNotice error={error} />
      <Button label="Send code" isBusy={isSubmitting} onPress={submitForm} />
      <Button
        label="I already have a code"
        variant="plain"
        isCompact
        onPress={form.handleSubmit(openReset)}
      />
    </ScreenLayout>
  );
}
