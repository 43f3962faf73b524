import type { PermissionName, PermissionStatus } from "../../src/core/services/device";

const DEVICE_STATE_KEY = "device-state";

/** The simulated phone outside the app. It is kept in `localStorage`, so it survives a reload. */
export interface DeviceState {
  permissions: Record<PermissionName, PermissionStatus>;
  /** The result of every permission prompt. Null shows the prompt. */
  promptAnswer: PermissionStatus | null;
  hasCamera: boolean;
  isStorageFull: boolean;
  clipboardText: string;
}

const INITIAL_STATE: DeviceState = {
  permissions: { camera: "denied", photoLibrary: "denied" },
  promptAnswer: null,
  hasCamera: true,
  isStorageFull: false,
  clipboardText: "",
};

export function getDeviceState(): DeviceState {
  const stored = JSON.parse(localStorage.getItem(DEVICE_STATE_KEY) ?? "{}") as Partial<DeviceState>;
  return { ...INITIAL_STATE, ...stored };
}

export function updateDeviceState(changes: Partial<DeviceState>): void {
  localStorage.setItem(DEVICE_STATE_KEY, JSON.stringify({ ...getDeviceState(), ...changes }));
}
