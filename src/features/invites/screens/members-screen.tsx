import { useState, type ReactElement } from "react";
import { useProfile } from "../../../account/account-context";
import { Button } from "../../../components/button";
import { Card } from "../../../components/card";
import { ScreenLayout } from "../../../components/screen-layout";
import { formatCount } from "../../../core/text";
import type { MainScreenProps } from "../../../navigation/routes";
import { MemberIdentity } from "../../auth/components/member-identity";
import { UsageMeters } from "../../usage/components/usage-meters";
import { computeQuota } from "../../usage/domain/quota";
import { RemoteList } from "../components/remote-list";
import { RemoveMemberDialog } from "../components/removal-dialogs";
import { useMembers, type Member } from "../store/member-queries";

function describeClinicUsage(members: Member[]): string {
  const previewCount = members.reduce((total, { usage }) => total + usage.previews, 0);
  const saveCount = members.reduce((total, { usage }) => total + usage.saves, 0);
  return `${formatCount(members.length, "member")} used ${formatCount(previewCount, "preview")} and ${formatCount(saveCount, "save")} this month.`;
}

export function MembersScreen({ navigation }: MainScreenProps<"Members">): ReactElement {
  const { userId } = useProfile();
  const members = useMembers();
  const [memberToRemove, setMemberToRemove] = useState<Member | null>(null);

  function renderMember(member: Member): ReactElement {
    const isSelf = member.userId === userId;
    return (
      <Card role="group" aria-label={member.displayName}>
        <MemberIdentity member={member} isSelf={isSelf} />
        <UsageMeters quota={computeQuota(member.usage, member.usage.month)} />
        {!isSelf && (
          <Button
            label="Remove from clinic"
            variant="plainDestructive"
            isCompact
            onPress={() => setMemberToRemove(member)}
          />
        )}
      </Card>
    );
  }

  return (
    <ScreenLayout title="Members" onBack={navigation.goBack} isScrollable={false}>
      <RemoteList
        query={members}
        description={describeClinicUsage(members.data ?? [])}
        errorTitle="Could not load members"
        getKey={(member) => member.userId}
        renderItem={renderMember}
      />
      {memberToRemove && (
        <RemoveMemberDialog member={memberToRemove} onClose={() => setMemberToRemove(null)} />
      )}
    </ScreenLayout>
  );
}
