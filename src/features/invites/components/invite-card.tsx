import { useMutation } from "@tanstack/react-query";
import Share from "lucide-react-native/icons/share";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useProfile } from "../../../account/account-context";
import { AppText } from "../../../components/app-text";
import { Button } from "../../../components/button";
import { Card } from "../../../components/card";
import { ErrorNotice } from "../../../components/notice";
import { Tag } from "../../../components/tag";
import { useServices } from "../../../core/services/services";
import { space, type Tone } from "../../../theme/tokens";
import { ROLE_LABELS } from "../../auth/domain/roles";
import { buildInviteMessage, describeInviteStatus, type Invite } from "../domain/invite";

const STATUS_TAGS: Record<Invite["status"], { label: string; tone: Tone }> = {
  active: { label: "Active", tone: "success" },
  used: { label: "Used", tone: "info" },
  expired: { label: "Expired", tone: "neutral" },
  revoked: { label: "Revoked", tone: "neutral" },
};

interface InviteCardProps {
  invite: Invite;
  /** Without it an active invite can only be shared. */
  onRevoke?: () => void;
}

export function InviteCard({ invite, onRevoke }: InviteCardProps): ReactElement {
  const { shareSheet } = useServices();
  const { clinic } = useProfile();
  const sharing = useMutation({
    mutationFn: () => shareSheet.shareText(buildInviteMessage(invite, clinic.name)),
  });
  const isActive = invite.status === "active";

  return (
    <Card role="group" aria-label={`Invite ${invite.code}`}>
      <View>
        <View style={styles.row}>
          <AppText
            selectable
            variant="subtitle"
            color={isActive ? "text" : "mutedText"}
            style={styles.code}
          >
            {invite.code}
          </AppText>
          <Tag {...STATUS_TAGS[invite.status]} />
        </View>
        <AppText color="secondaryText">
          {ROLE_LABELS[invite.role]} · {describeInviteStatus(invite)}
        </AppText>
        {invite.email !== null && (
          <AppText variant="caption" color="mutedText">
            Emailed to {invite.email}
          </AppText>
        )}
      </View>
      <ErrorNotice error={sharing.error} />
      {isActive && (
        <View style={styles.row}>
          <Button
            label="Share"
            icon={Share}
            variant="secondary"
            isCompact
            onPress={sharing.mutate}
            style={styles.action}
          />
          {onRevoke && (
            <Button
              label="Revoke"
              variant="plainDestructive"
              isCompact
              onPress={onRevoke}
              style={styles.action}
            />
          )}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: space.sm,
  },
  code: { letterSpacing: 2 },
  action: { flexGrow: 1 },
});
