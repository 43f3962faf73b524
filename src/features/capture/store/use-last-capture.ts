import { useState } from "react";
import type { Capture } from "../domain/capture";
import { useCapture } from "./capture-context";

/**
 * Keeps returning the capture's last state after its save or discard, so that its screen does not
 * go blank during the transition that removes it.
 */
export function useLastCapture(id: string): { capture: Capture | undefined; isRemoved: boolean } {
  const capture = useCapture(id);
  const [lastCapture, setLastCapture] = useState(capture);
  if (capture && capture !== lastCapture) {
    setLastCapture(capture);
  }
  return { capture: capture ?? lastCapture, isRemoved: capture === undefined };
}
