import { Platform } from "react-native";
import {
  check,
  openSettings,
  PERMISSIONS,
  request,
  type Permission,
  type PermissionStatus as SystemStatus,
} from "react-native-permissions";
import type { PermissionName, Permissions, PermissionStatus } from "../core/services/device";

const SCOPED_STORAGE_API_LEVEL = 29;

const STATUS_BY_SYSTEM_STATUS: Record<SystemStatus, PermissionStatus> = {
  granted: "granted",
  // Limited library access allows saving.
  limited: "granted",
  denied: "denied",
  blocked: "blocked",
  unavailable: "blocked",
};

/** Returns null when the system needs no permission for `name`. */
function getSystemPermission(name: PermissionName): Permission | null {
  if (Platform.OS === "android") {
    if (name === "camera") {
      return PERMISSIONS.ANDROID.CAMERA;
    }
    return Platform.Version < SCOPED_STORAGE_API_LEVEL
      ? PERMISSIONS.ANDROID.WRITE_EXTERNAL_STORAGE
      : null;
  }
  // camera-roll reads the saved image back, so with add-only access it saves and then rejects.
  return name === "camera" ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.IOS.PHOTO_LIBRARY;
}

async function resolveStatus(
  name: PermissionName,
  getSystemStatus: (permission: Permission) => Promise<SystemStatus>,
): Promise<PermissionStatus> {
  const permission = getSystemPermission(name);
  return permission ? STATUS_BY_SYSTEM_STATUS[await getSystemStatus(permission)] : "granted";
}

/** On Android only `requestPermission` reports `blocked`. */
export const permissions: Permissions = {
  checkPermission: (name) => resolveStatus(name, check),
  requestPermission: (name) => resolveStatus(name, request),
  openSettings: () => openSettings("application"),
};
