import { zodResolver } from "@hookform/resolvers/zod";
import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { StyleSheet } from "react-native";
import { AppText } from "../../../components/app-text";
import { Button } from "../../../components/button";
import { ErrorNotice, Notice } from "../../../components/notice";
import { ScreenLayout } from "../../../components/screen-layout";
import { buildNextKeyProps } from "../../../components/text-field";
import { NetworkError } from "../../../core/errors";
import { useFormSubmission } from "../../../core/use-form-submission";
import type { AuthScreenProps } from "../../../navigation/routes";
import { BrandCard } from "../components/brand-card";
import { CodeField } from "../components/credential-fields";
import { FormIntro } from "../components/form-intro";
import { joinSchema } from "../domain/auth-forms";
import { useSignedOutSession } from "../store/session-context";
import { useAuthActions } from "../store/use-auth-actions";

export function JoinScreen({ navigation }: AuthScreenProps<"Join">): ReactElement {
  const session = useSignedOutSession();
  const { validateInvite } = useAuthActions();
  const form = useForm({
    resolver: zodResolver(joinSchema),
    defaultValues: { clinicId: "", inviteCode: "" },
  });
  const { submitForm, isSubmitting, error } = useFormSubmission(
    form,
    async (values) =>
      navigation.navigate("CreateAccount", { invite: await validateInvite(values) }),
    {
      unknown_clinic: "clinicId",
      unknown_invite: "inviteCode",
      invite_expired: "inviteCode",
      invite_used: "inviteCode",
      invite_revoked: "inviteCode",
    },
  );

  return (
    <ScreenLayout>
      <BrandCard />
      {session?.cause === "deleted" && (
        <Notice tone="success" message="Your account was deleted." />
      )}
      <FormIntro
        title="Join your clinic"
        message="Your clinic's administrator can give you the clinic ID and an invite code."
      />
      <CodeField
        control={form.control}
        name="clinicId"
        label="Clinic ID"
        placeholder="6 to 12 letters and digits"
        {...buildNextKeyProps(() => form.setFocus("inviteCode"))}
      />
      <CodeField
        control={form.control}
        name="inviteCode"
        label="Invite code"
        placeholder="8 letters and digits"
        returnKeyType="go"
        onSubmitEditing={submitForm}
      />
      {error instanceof NetworkError ? (
        <Notice tone="warning" icon={WifiOff} message="Connect to the internet to join" />
      ) : (
        <ErrorNotice error={error} />
      )}
      <Button label="Continue" isBusy={isSubmitting} onPress={submitForm} />
      <Button
        label="Already have an account? Sign in"
        variant="plain"
        isCompact
        onPress={() => navigation.navigate("SignIn", undefined, { pop: true })}
      />
      <AppText variant="caption" color="mutedText" align="center" style={styles.footnote}>
        For veterinary professionals. Vertecor measures; it does not diagnose.
      </AppText>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({ footnote: { marginTop: "auto" } });
