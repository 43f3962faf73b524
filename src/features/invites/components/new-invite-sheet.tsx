import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useController, useForm } from "react-hook-form";
import { AppText } from "../../../components/app-text";
import { BottomSheet } from "../../../components/bottom-sheet";
import { Button } from "../../../components/button";
import { ChipGroup } from "../../../components/chip-group";
import { ErrorNotice } from "../../../components/notice";
import { useFormSubmission } from "../../../core/use-form-submission";
import { EmailField } from "../../auth/components/credential-fields";
import { ROLE_LABELS, ROLES, type Role } from "../../auth/domain/roles";
import { newInviteSchema } from "../domain/invite";
import { useCreateInvite } from "../store/invite-queries";
import { InviteCard } from "./invite-card";

const ROLE_OPTIONS = ROLES.map((value) => ({ value, label: ROLE_LABELS[value] }));

const ROLE_DESCRIPTIONS: Record<Role, string> = {
  clinician: "Measures radiographs and keeps patient records.",
  admin: "Can also invite and remove members, and see their usage.",
};

export function NewInviteSheet({ onClose }: { onClose: () => void }): ReactElement {
  const creation = useCreateInvite();
  const form = useForm({
    resolver: zodResolver(newInviteSchema),
    defaultValues: { role: "clinician" as Role, email: "" },
  });
  const { field: role } = useController({ control: form.control, name: "role" });
  const { submitForm, isSubmitting, error } = useFormSubmission(
    form,
    (values) => creation.mutateAsync(values),
    { invalid_request: "email" },
  );

  if (creation.data) {
    return (
      <BottomSheet title="Invite ready" onClose={onClose}>
        <AppText color="secondaryText">
          Your colleague joins with clinic ID {creation.data.clinicId} and this code.
        </AppText>
        <InviteCard invite={creation.data} />
        <Button label="Done" onPress={onClose} />
      </BottomSheet>
    );
  }
  return (
    <BottomSheet title="New invite" onClose={onClose}>
      <ChipGroup label="Role" options={ROLE_OPTIONS} value={role.value} onChange={role.onChange} />
      <AppText color="secondaryText">{ROLE_DESCRIPTIONS[role.value]}</AppText>
      <EmailField
        control={form.control}
        name="email"
        label="Send to email"
        isOptional
        hint="Leave it empty to share the code yourself."
        autoComplete="off"
        returnKeyType="go"
        onSubmitEditing={submitForm}
      />
      <ErrorNotice error={error} />
      <Button label="Generate code" isBusy={isSubmitting} onPress={submitForm} />
    </BottomSheet>
  );
}
