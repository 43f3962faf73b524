import type { PermissionName, Permissions, PermissionStatus } from "../../src/core/services/device";
import { getDeviceState, updateDeviceState } from "./device-state";
import { openDialog, SystemDialog } from "./system-dialog";

const LABELS: Record<PermissionName, string> = { camera: "Camera", photoLibrary: "Photos" };

function getStatus(name: PermissionName): PermissionStatus {
  return getDeviceState().permissions[name];
}

function storeStatus(name: PermissionName, status: PermissionStatus): void {
  updateDeviceState({ permissions: { ...getDeviceState().permissions, [name]: status } });
}

/** Makes `AppState` report "active", as on a return from the system settings. */
function emitForegroundEvent(): void {
  document.dispatchEvent(new Event("visibilitychange"));
}

/** Changes a permission as the system settings would. */
export function setPermission(name: PermissionName, status: PermissionStatus): void {
  storeStatus(name, status);
  emitForegroundEvent();
}

function showPrompt(name: PermissionName): Promise<PermissionStatus> {
  return openDialog<PermissionStatus>((close) => (
    <SystemDialog title={`Allow access to ${LABELS[name]}?`} onCancel={() => close("denied")}>
      <footer>
        <button onClick={() => close("blocked")}>Don’t allow</button>
        <button onClick={() => close("granted")}>Allow</button>
      </footer>
    </SystemDialog>
  ));
}

function showSettings(): Promise<void> {
  return openDialog((close) => (
    <SystemDialog title="System settings" onCancel={close}>
      {(Object.keys(LABELS) as PermissionName[]).map((name) => (
        <label key={name} className="content">
          {LABELS[name]}
          <input
            type="checkbox"
            defaultChecked={getStatus(name) === "granted"}
            onChange={(event) => storeStatus(name, event.target.checked ? "granted" : "blocked")}
          />
        </label>
      ))}
      <footer>
        <button onClick={() => close()}>Back to Vertecor</button>
      </footer>
    </SystemDialog>
  ));
}

export const permissions: Permissions = {
  checkPermission: async (name) => getStatus(name),
  async requestPermission(name) {
    if (getStatus(name) === "denied") {
      storeStatus(name, getDeviceState().promptAnswer ?? (await showPrompt(name)));
    }
    return getStatus(name);
  },
  async openSettings() {
    // The phone resolves when the settings open, not when the user returns.
    void showSettings().then(emitForegroundEvent);
  },
};
