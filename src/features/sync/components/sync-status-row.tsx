import { useMutation } from "@tanstack/react-query";
import type { LucideIcon } from "lucide-react-native";
import CloudAlert from "lucide-react-native/icons/cloud-alert";
import CloudCheck from "lucide-react-native/icons/cloud-check";
import CloudOff from "lucide-react-native/icons/cloud-off";
import CloudUpload from "lucide-react-native/icons/cloud-upload";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../../components/app-text";
import { Button } from "../../../components/button";
import { ErrorNotice } from "../../../components/notice";
import { ProgressBar } from "../../../components/progress-bar";
import { useIsOnline } from "../../../core/services/use-is-online";
import { cornerRadius, palette, space, tones, type Tone } from "../../../theme/tokens";
import { describeStatus, type StatusLine } from "../domain/sync-status";
import { useSyncStore } from "../store/sync-context";

const APPEARANCES: Record<StatusLine["state"], { icon: LucideIcon; tone: Tone }> = {
  offline: { icon: CloudOff, tone: "neutral" },
  syncing: { icon: RefreshCw, tone: "info" },
  failed: { icon: CloudAlert, tone: "error" },
  waiting: { icon: CloudUpload, tone: "warning" },
  synced: { icon: CloudCheck, tone: "success" },
};

export function SyncStatusRow(): ReactElement {
  const status = useSyncStore((state) => state);
  const isOnline = useIsOnline();
  const syncNow = useMutation({ mutationFn: status.syncNow });
  const { state, title, details, fraction } = describeStatus(status, isOnline);
  const { icon: Icon, tone } = APPEARANCES[state];

  return (
    <View style={styles.status}>
      <View style={styles.row}>
        <View style={[styles.iconTile, { backgroundColor: palette[tones[tone].background] }]}>
          <Icon size={22} color={palette[tones[tone].foreground]} />
        </View>
        <View accessible style={styles.text}>
          <AppText variant="bodyStrong">{title}</AppText>
          {details.map((detail) => (
            <AppText key={detail} variant="caption" color="secondaryText">
              {detail}
            </AppText>
          ))}
        </View>
      </View>
      {fraction !== null && <ProgressBar label={title} fraction={fraction} />}
      <ErrorNotice error={syncNow.error} />
      <Button
        label="Sync now"
        variant="secondary"
        isCompact
        isDisabled={!isOnline}
        isBusy={state === "syncing"}
        onPress={syncNow.mutate}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  status: { gap: space.md, paddingTop: space.md, borderTopWidth: 1, borderTopColor: palette.fill },
  row: { flexDirection: "row", gap: space.md },
  iconTile: {
    width: 40,
    height: 40,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: cornerRadius.field,
  },
  text: { flex: 1 },
});
