import { useNavigation, usePreventRemove, type NavigationAction } from "@react-navigation/native";
import { useRef, useState, type ReactElement } from "react";
import { ConfirmDialog } from "./confirm-dialog";

interface UnsavedChangesGuard {
  /** Render it anywhere in the screen. */
  dialog: ReactElement | null;
  /** Call after a successful save, before navigating away. */
  allowExit: () => void;
}

/** Asks before the back button, the back gesture or Android's back leaves a form with changes. */
export function useUnsavedChangesGuard(hasChanges: boolean): UnsavedChangesGuard {
  const navigation = useNavigation();
  const isExitAllowed = useRef(false);
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasChanges, ({ data }) => {
    if (isExitAllowed.current) {
      navigation.dispatch(data.action);
    } else {
      setPendingAction(data.action);
    }
  });

  return {
    allowExit: () => {
      isExitAllowed.current = true;
    },
    dialog: pendingAction && (
      <ConfirmDialog
        title="Discard changes?"
        message="What you entered here has not been saved."
        confirmLabel="Discard changes"
        cancelLabel="Keep editing"
        isDestructive
        onConfirm={() => {
          setPendingAction(null);
          navigation.dispatch(pendingAction);
        }}
        onCancel={() => setPendingAction(null)}
      />
    ),
  };
}
