import type { LucideIcon } from "lucide-react-native";
import CloudUpload from "lucide-react-native/icons/cloud-upload";
import Trash from "lucide-react-native/icons/trash";
import Users from "lucide-react-native/icons/users";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useProfile } from "../../../account/account-context";
import { AppText } from "../../../components/app-text";
import { ConfirmDialog } from "../../../components/confirm-dialog";
import { Notice } from "../../../components/notice";
import { formatCount } from "../../../core/text";
import { palette, space } from "../../../theme/tokens";
import { useWaitingChangeCount } from "../store/use-waiting-change-count";

interface ToggleDialogProps {
  isBusy: boolean;
  error: unknown;
  onConfirm: () => void;
  onCancel: () => void;
}

function Consequence({ icon: Icon, text }: { icon: LucideIcon; text: string }): ReactElement {
  return (
    <View style={styles.consequence}>
      <Icon size={22} color={palette.action} />
      <AppText style={styles.text}>{text}</AppText>
    </View>
  );
}

export function TurnOnDialog(props: ToggleDialogProps): ReactElement {
  const { clinic } = useProfile();
  return (
    <ConfirmDialog
      title="Turn on cloud sync?"
      message="This phone will share one patient list with your clinic."
      confirmLabel="Turn on sync"
      {...props}
    >
      <Consequence
        icon={CloudUpload}
        text="All patients, measurements, notes and radiographs on this phone are uploaded."
      />
      <Consequence icon={Users} text={`Every member of ${clinic.name} can see and edit them.`} />
      <Consequence icon={Trash} text="Deleting a record deletes it for everyone." />
    </ConfirmDialog>
  );
}

export function TurnOffDialog(props: ToggleDialogProps): ReactElement {
  const waitingCount = useWaitingChangeCount();
  return (
    <ConfirmDialog
      title="Turn off cloud sync?"
      message="This phone keeps its copies, and your clinic keeps what was uploaded. Deleting a record that was synced still deletes it for everyone."
      confirmLabel="Turn off sync"
      {...props}
    >
      {waitingCount > 0 && (
        <Notice
          tone="warning"
          message={`${formatCount(waitingCount, "change")} will stay on this phone until you turn sync on again.`}
        />
      )}
    </ConfirmDialog>
  );
}

const styles = StyleSheet.create({
  consequence: { flexDirection: "row", gap: space.md },
  text: { flex: 1 },
});
