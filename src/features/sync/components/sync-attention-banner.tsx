import CloudAlert from "lucide-react-native/icons/cloud-alert";
import { useState, type ReactElement } from "react";
import { Button } from "../../../components/button";
import { Notice } from "../../../components/notice";
import { formatCount } from "../../../core/text";
import { useSyncStore } from "../store/sync-context";
import { SyncProblemsSheet } from "./sync-problems-sheet";

function ProblemNotice({ message }: { message: string }): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Notice tone="warning" icon={CloudAlert} title="Sync needs your attention" message={message}>
        <Button label="Review" variant="secondary" isCompact onPress={() => setIsSheetOpen(true)} />
      </Notice>
      {isSheetOpen && <SyncProblemsSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

/** Renders nothing unless a change was refused or lost to a deletion. */
export function SyncAttentionBanner(): ReactElement | null {
  const refusalCount = useSyncStore((state) => state.refusals.length);
  const lossCount = useSyncStore((state) => state.losses.length);
  const sentences = [
    refusalCount > 0 && `${formatCount(refusalCount, "change")} could not be synced.`,
    lossCount > 0 &&
      `${formatCount(lossCount, "change was", "changes were")} undone by a deletion on another device.`,
  ].filter(Boolean);

  return sentences.length > 0 ? <ProblemNotice message={sentences.join(" ")} /> : null;
}
