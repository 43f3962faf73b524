import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { Button } from "../../../components/button";
import { ErrorNotice } from "../../../components/notice";
import { ScreenLayout } from "../../../components/screen-layout";
import { buildNextKeyProps, FormTextField } from "../../../components/text-field";
import { useFormSubmission } from "../../../core/use-form-submission";
import type { AuthScreenProps } from "../../../navigation/routes";
import { CredentialFields } from "../components/credential-fields";
import { InviteOffer } from "../components/invite-offer";
import { newAccountSchema } from "../domain/auth-forms";
import { useAuthActions } from "../store/use-auth-actions";

export function CreateAccountScreen({
  navigation,
  route,
}: AuthScreenProps<"CreateAccount">): ReactElement {
  const { invite } = route.params;
  const { createAccount } = useAuthActions();
  const form = useForm({
    resolver: zodResolver(newAccountSchema),
    defaultValues: { displayName: "", email: "", password: "" },
  });
  const { submitForm, isSubmitting, error } = useFormSubmission(form, (values) =>
    createAccount({ ...values, ...invite.credentials }),
  );

  return (
    <ScreenLayout title="Create account" onBack={navigation.goBack}>
      <InviteOffer invite={invite} />
      <FormTextField
        control={form.control}
        name="displayName"
        label="Your name"
        hint="Shown on the studies that you save."
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
        {...buildNextKeyProps(() => form.setFocus("email"))}
      />
      <CredentialFields form={form} isNewPassword onSubmit={submitForm} />
      <ErrorNotice error={error} />
      <Button label="Create account" isBusy={isSubmitting} onPress={submitForm} />
      <Button
        label="Join with an existing account"
        variant="plain"
        isCompact
        onPress={() => navigation.navigate("SignIn", { invite, email: form.getValues("email") })}
      />
    </ScreenLayout>
  );
}
