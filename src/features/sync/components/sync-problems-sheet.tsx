import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { AppText } from "../../../components/app-text";
import { BottomSheet } from "../../../components/bottom-sheet";
import { Button } from "../../../components/button";
import { Card } from "../../../components/card";
import { ErrorNotice } from "../../../components/notice";
import { Section } from "../../../components/section";
import { useIsOnline } from "../../../core/services/use-is-online";
import { space } from "../../../theme/tokens";
import { useSyncStore } from "../store/sync-context";

export function SyncProblemsSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { refusals, losses, records, images, syncNow, dismissLosses } = useSyncStore(
    (state) => state,
  );
  const isOnline = useIsOnline();
  const retry = useMutation({ mutationFn: syncNow });
  const dismissal = useMutation({ mutationFn: dismissLosses });

  return (
    <BottomSheet title="Sync problems" onClose={onClose}>
      {refusals.length > 0 && (
        <Section title="Could not be synced">
          <AppText color="secondaryText">
            These are safe on this phone, but your clinic does not have them yet.
          </AppText>
          {refusals.map(({ id, subject, reason }) => (
            <Card key={id} accessible style={{ gap: space.xs }}>
              <AppText variant="bodyStrong">{subject}</AppText>
              <AppText color="secondaryText">{reason}</AppText>
            </Card>
          ))}
          <ErrorNotice error={retry.error ?? records.error} />
          <Button
            label="Try again"
            variant="secondary"
            isDisabled={!isOnline}
            isBusy={records.progress !== null || images.progress?.phase === "uploadingImages"}
            onPress={retry.mutate}
          />
        </Section>
      )}
      {losses.length > 0 && (
        <Section title="Deleted on another device">
          {losses.map(({ id, message }) => (
            <Card key={id}>
              <AppText>{message}</AppText>
            </Card>
          ))}
          <ErrorNotice error={dismissal.error} />
          <Button
            label="Dismiss"
            variant="secondary"
            isBusy={dismissal.isPending}
            onPress={dismissal.mutate}
          />
        </Section>
      )}
    </BottomSheet>
  );
}
