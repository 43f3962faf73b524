import { useFocusEffect } from "@react-navigation/native";
import BookOpen from "lucide-react-native/icons/book-open";
import LogOut from "lucide-react-native/icons/log-out";
import MessageSquareWarning from "lucide-react-native/icons/message-square-warning";
import Ticket from "lucide-react-native/icons/ticket";
import UserX from "lucide-react-native/icons/user-x";
import Users from "lucide-react-native/icons/users";
import { useCallback, useState, type ReactElement } from "react";
import { useProfile, useTier } from "../../../account/account-context";
import { AppText } from "../../../components/app-text";
import { Card } from "../../../components/card";
import { MenuGroup, MenuRow } from "../../../components/menu";
import { ScreenLayout } from "../../../components/screen-layout";
import { Section } from "../../../components/section";
import { useServices } from "../../../core/services/services";
import { useMainNavigation } from "../../../navigation/routes";
import { MemberIdentity } from "../../auth/components/member-identity";
import { SyncSettingsSection } from "../../sync/components/sync-settings-section";
import { useWaitingChangeCount } from "../../sync/store/use-waiting-change-count";
import { UsageSection } from "../../usage/components/usage-section";
import { useRefreshProfile } from "../../usage/store/use-quota";
import { SignOutDialog } from "../components/sign-out-dialog";

export function SettingsScreen(): ReactElement {
  const { navigate } = useMainNavigation();
  const profile = useProfile();
  const tier = useTier();
  const { appVersion } = useServices().getDeviceDetails();
  const refreshProfile = useRefreshProfile();
  const waitingChangeCount = useWaitingChangeCount();
  const [isSigningOut, setIsSigningOut] = useState(false);

  useFocusEffect(useCallback(() => void refreshProfile(), [refreshProfile]));

  return (
    <ScreenLayout title="Settings">
      <Card>
        <MemberIdentity member={profile} />
      </Card>
      <Section title="Clinic">
        <MenuGroup>
          <MenuRow label="Name" value={profile.clinic.name} />
          <MenuRow label="Clinic ID" value={profile.clinic.id} />
          <MenuRow label="Tier" value={tier === "pro" ? "Pro" : "Free"} />
        </MenuGroup>
      </Section>
      <UsageSection />
      {profile.role === "admin" && (
        <Section title="Administration">
          <MenuGroup>
            <MenuRow icon={Ticket} label="Invite codes" onPress={() => navigate("Invites")} />
            <MenuRow icon={Users} label="Members" onPress={() => navigate("Members")} />
          </MenuGroup>
        </Section>
      )}
      <SyncSettingsSection />
      <Section title="Help">
        <MenuGroup>
          <MenuRow icon={BookOpen} label="About the model" onPress={() => navigate("AboutModel")} />
          <MenuRow
            icon={MessageSquareWarning}
            label="Report a problem"
            onPress={() => navigate("ReportProblem")}
          />
        </MenuGroup>
      </Section>
      <Section title="Account">
        <MenuGroup>
          <MenuRow
            icon={LogOut}
            label="Sign out"
            isDestructive
            onPress={() => setIsSigningOut(true)}
          />
          <MenuRow
            icon={UserX}
            label="Delete my account"
            isDestructive
            onPress={() => navigate("DeleteAccount")}
          />
        </MenuGroup>
      </Section>
      <AppText variant="caption" color="mutedText" align="center">
        Vertecor {appVersion}
      </AppText>
      {isSigningOut && (
        <SignOutDialog
          waitingChangeCount={waitingChangeCount}
          onClose={() => setIsSigningOut(false)}
        />
      )}
    </ScreenLayout>
  );
}
