import Plus from "lucide-react-native/icons/plus";
import Ticket from "lucide-react-native/icons/ticket";
import { useState, type ReactElement } from "react";
import { useProfile } from "../../../account/account-context";
import { Button } from "../../../components/button";
import { ScreenLayout } from "../../../components/screen-layout";
import { StatusView } from "../../../components/status-view";
import type { MainScreenProps } from "../../../navigation/routes";
import { InviteCard } from "../components/invite-card";
import { NewInviteSheet } from "../components/new-invite-sheet";
import { RemoteList } from "../components/remote-list";
import { RevokeInviteDialog } from "../components/removal-dialogs";
import { useInvites } from "../store/invite-queries";

export function InvitesScreen({ navigation }: MainScreenProps<"Invites">): ReactElement {
  const { clinic } = useProfile();
  const invites = useInvites();
  const [isCreating, setIsCreating] = useState(false);
  const [codeToRevoke, setCodeToRevoke] = useState<string | null>(null);

  return (
    <ScreenLayout
      title="Invite codes"
      onBack={navigation.goBack}
      isScrollable={false}
      footer={
        invites.data && (
          <Button label="New invite" icon={Plus} onPress={() => setIsCreating(true)} />
        )
      }
    >
      <RemoteList
        query={invites}
        description={`A colleague joins with clinic ID ${clinic.id} and a code. Each code works once, for 14 days.`}
        errorTitle="Could not load invite codes"
        emptyView={
          <StatusView
            icon={Ticket}
            title="No invite codes yet"
            message="Generate a code for each colleague who joins your clinic."
          />
        }
        getKey={(invite) => invite.code}
        renderItem={(invite) => (
          <InviteCard invite={invite} onRevoke={() => setCodeToRevoke(invite.code)} />
        )}
      />
      {isCreating && <NewInviteSheet onClose={() => setIsCreating(false)} />}
      {codeToRevoke !== null && (
        <RevokeInviteDialog code={codeToRevoke} onClose={() => setCodeToRevoke(null)} />
      )}
    </ScreenLayout>
  );
}
