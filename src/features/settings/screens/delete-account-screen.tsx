import { zodResolver } from "@hookform/resolvers/zod";
import Hospital from "lucide-react-native/icons/hospital";
import UserX from "lucide-react-native/icons/user-x";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useProfile } from "../../../account/account-context";
import { Button } from "../../../components/button";
import { ErrorNotice } from "../../../components/notice";
import { ScreenLayout } from "../../../components/screen-layout";
import { useFormSubmission } from "../../../core/use-form-submission";
import type { MainScreenProps } from "../../../navigation/routes";
import { PasswordField } from "../../auth/components/credential-fields";
import { passwordConfirmationSchema } from "../../auth/domain/auth-forms";
import { TopicCard } from "../components/topic-card";
import { useDeleteAccount } from "../store/account-deletion";

export function DeleteAccountScreen({
  navigation,
}: MainScreenProps<"DeleteAccount">): ReactElement {
  const { email } = useProfile();
  const deleteAccount = useDeleteAccount();
  const form = useForm({
    resolver: zodResolver(passwordConfirmationSchema),
    defaultValues: { password: "" },
  });
  const { submitForm, isSubmitting, error } = useFormSubmission(
    form,
    ({ password }) => deleteAccount(password),
    { invalid_credentials: "password" },
  );

  return (
    <ScreenLayout title="Delete my account" onBack={navigation.goBack}>
      <TopicCard
        icon={UserX}
        color="error"
        title="Deleted for good"
        statements={[
          `Your account, ${email}, and your clinic membership.`,
          "All of this account's patients, studies and images on this phone. Anything that was never synced can't be recovered.",
        ]}
      />
      <TopicCard
        icon={Hospital}
        title="Kept"
        statements={[
          "Patients and studies already synced to your clinic, with your name on those you measured.",
          "Problem reports you sent, and anything you exported.",
          "Copies on your other phones, until you uninstall the app there.",
        ]}
      />
      {/* The return key only closes the keyboard, so that deletion needs the button. */}
      <PasswordField
        control={form.control}
        name="password"
        label="Your password"
        returnKeyType="done"
      />
      <ErrorNotice error={error} />
      <Button
        label="Delete account for good"
        variant="destructive"
        isBusy={isSubmitting}
        onPress={submitForm}
      />
    </ScreenLayout>
  );
}
