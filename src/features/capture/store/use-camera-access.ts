import { useCallback, useEffect, useState } from "react";
import { AppState } from "react-native";
import type { PermissionStatus } from "../../../core/services/device";
import { useServices } from "../../../core/services/services";

export type CameraStatus = PermissionStatus | "requesting" | "unavailable";

export interface CameraAccess {
  status: CameraStatus;
  isInForeground: boolean;
  requestAccess(): void;
  markUnavailable(): void;
}

/** Requests the camera on mount, and checks again on each return to the foreground. */
export function useCameraAccess(): CameraAccess {
  const { permissions } = useServices();
  const [status, setStatus] = useState<CameraStatus>("requesting");
  const [isInForeground, setIsInForeground] = useState(true);

  const markUnavailable = useCallback(() => setStatus("unavailable"), []);
  const requestAccess = useCallback(() => {
    permissions.requestPermission("camera").then(setStatus, markUnavailable);
  }, [permissions, markUnavailable]);

  useEffect(requestAccess, [requestAccess]);

  useEffect(() => {
    // On Android a check reports a blocked permission as "denied".
    const applyCheck = (checked: PermissionStatus): void =>
      setStatus((current) => (current === "blocked" && checked === "denied" ? current : checked));
    const subscription = AppState.addEventListener("change", (appState) => {
      setIsInForeground(appState !== "background");
      if (appState === "active") {
        permissions.checkPermission("camera").then(applyCheck, markUnavailable);
      }
    });
    return () => subscription.remove();
  }, [permissions, markUnavailable]);

  return { status, isInForeground, requestAccess, markUnavailable };
}
