import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { palette, space } from "../theme/tokens";
import { AppText } from "./app-text";
import { Button } from "./button";
import { ErrorNotice } from "./notice";
import { ScrimModal } from "./scrim-modal";

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isBusy?: boolean;
  /** A failure of the confirmed action, shown above the buttons. */
  error?: unknown;
  onConfirm: () => void;
  onCancel: () => void;
  children?: ReactNode;
}

/** It is open while mounted. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = "Cancel",
  isDestructive = false,
  isBusy = false,
  error,
  onConfirm,
  onCancel,
  children,
}: ConfirmDialogProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <ScrimModal
      onClose={onCancel}
      style={[styles.backdrop, { paddingVertical: insets.top + space.lg }]}
    >
      <View style={styles.dialog}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <AppText role="heading" variant="subtitle">
            {title}
          </AppText>
          <AppText color="secondaryText">{message}</AppText>
          {children}
          <ErrorNotice error={error} />
          <View style={styles.actions}>
            <Button
              label={confirmLabel}
              variant={isDestructive ? "destructive" : "primary"}
              isBusy={isBusy}
              onPress={onConfirm}
            />
            <Button label={cancelLabel} variant="plain" onPress={onCancel} />
          </View>
        </ScrollView>
      </View>
    </ScrimModal>
  );
}

const styles = StyleSheet.create({
  backdrop: { alignItems: "center", justifyContent: "center", paddingHorizontal: space.xl },
  dialog: {
    width: "100%",
    maxWidth: 380,
    flexShrink: 1,
    backgroundColor: palette.card,
    borderRadius: space.xl,
  },
  content: { gap: space.md, padding: space.xl, paddingBottom: space.md },
  actions: { gap: space.xs, marginTop: space.sm },
});
