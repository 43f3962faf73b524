import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { View } from "react-native";
import { Button } from "../../../components/button";
import { ErrorNotice, Notice } from "../../../components/notice";
import { ScreenLayout } from "../../../components/screen-layout";
import { useFormSubmission } from "../../../core/use-form-submission";
import type { AuthScreenProps } from "../../../navigation/routes";
import { BrandCard } from "../components/brand-card";
import { CredentialFields } from "../components/credential-fields";
import { FormIntro } from "../components/form-intro";
import { InviteOffer } from "../components/invite-offer";
import { signInSchema } from "../domain/auth-forms";
import { useSignedOutSession } from "../store/session-context";
import { useAuthActions } from "../store/use-auth-actions";

export function SignInScreen({ navigation, route }: AuthScreenProps<"SignIn">): ReactElement {
  const { invite, email } = route.params ?? {};
  const session = useSignedOutSession();
  const { signIn } = useAuthActions();
  const form = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { email: email || session?.email || "", password: "" },
  });
  const { submitForm, isSubmitting, error } = useFormSubmission(
    form,
    (values) => signIn({ ...values, invite: invite?.credentials }),
    { invalid_credentials: "password" },
  );

  return (
    <ScreenLayout {...(invite && { title: "Sign in", onBack: navigation.goBack })}>
      {invite ? (
        <InviteOffer invite={invite} />
      ) : (
        <>
          <BrandCard />
          <FormIntro title="Sign in" />
          {session?.cause === "expired" && (
            <Notice
              tone="warning"
              title="Your session has ended"
              message="Sign in again. Your patients are still on this phone."
            />
          )}
        </>
      )}
      <CredentialFields form={form} onSubmit={submitForm} />
      <ErrorNotice error={error} />
      <Button
        label={invite ? "Sign in and join" : "Sign in"}
        isBusy={isSubmitting}
        onPress={submitForm}
      />
      <View>
        <Button
          label="Forgot your password?"
          variant="plain"
          isCompact
          onPress={() =>
            navigation.navigate("ForgotPassword", { invite, email: form.getValues("email") })
          }
        />
        {!invite && (
          <Button
            label="Have an invite code? Join a clinic"
            variant="plain"
            isCompact
            onPress={() => navigation.navigate("Join", undefined, { pop: true })}
          />
        )}
      </View>
    </ScreenLayout>
  );
}
