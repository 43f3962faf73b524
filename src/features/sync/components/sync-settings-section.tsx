import { useMutation } from "@tanstack/react-query";
import { useState, type ReactElement } from "react";
import { Pressable, StyleSheet, Switch } from "react-native";
import { useProfile } from "../../../account/account-context";
import { AppText } from "../../../components/app-text";
import { Card } from "../../../components/card";
import { Section } from "../../../components/section";
import { heights, palette, space } from "../../../theme/tokens";
import { useSyncStore } from "../store/sync-context";
import { SyncAttentionBanner } from "./sync-attention-banner";
import { SyncStatusRow } from "./sync-status-row";
import { TurnOffDialog, TurnOnDialog } from "./sync-toggle-dialogs";

export function SyncSettingsSection(): ReactElement {
  const { clinic } = useProfile();
  const isLoaded = useSyncStore((state) => state.isLoaded);
  const isEnabled = useSyncStore((state) => state.isEnabled);
  const setEnabled = useSyncStore((state) => state.setEnabled);
  const [requestedValue, setRequestedValue] = useState<boolean | null>(null);
  const toggle = useMutation({ mutationFn: setEnabled, onSuccess: () => setRequestedValue(null) });
  const ToggleDialog = requestedValue ? TurnOnDialog : TurnOffDialog;

  function requestValue(value: boolean): void {
    toggle.reset();
    setRequestedValue(value);
  }

  return (
    <Section title="Cloud sync">
      <Card>
        {/* Enlarges the touch target. Screen readers use the switch itself. */}
        <Pressable
          accessible={false}
          tabIndex={-1}
          disabled={!isLoaded}
          onPress={() => requestValue(!isEnabled)}
          style={styles.toggleRow}
        >
          <AppText variant="bodyStrong" style={styles.toggleLabel}>
            Sync with your clinic
          </AppText>
          <Switch
            aria-label="Cloud sync with your clinic"
            value={isEnabled}
            disabled={!isLoaded}
            trackColor={{ false: palette.fieldOutline, true: palette.action }}
            thumbColor={palette.card}
            ios_backgroundColor={palette.fieldOutline}
            onValueChange={requestValue}
          />
        </Pressable>
        <AppText color="secondaryText">
          {isEnabled
            ? `Patients, measurements and images are shared with every member of ${clinic.name}.`
            : `Your records stay on this phone. Turn on to upload patients, measurements and images for every member of ${clinic.name} to see.`}
        </AppText>
        {isEnabled && <SyncStatusRow />}
      </Card>
      <SyncAttentionBanner />
      {requestedValue !== null && (
        <ToggleDialog
          isBusy={toggle.isPending}
          error={toggle.error}
          onConfirm={() => toggle.mutate(requestedValue)}
          onCancel={() => setRequestedValue(null)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  toggleRow: {
    minHeight: heights.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    marginVertical: -space.sm,
  },
  toggleLabel: { flex: 1 },
});
