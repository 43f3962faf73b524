import type { Profile } from "../../src/core/api/types";
import type { Services } from "../../src/core/services/services";
import { createSessionStore } from "../../src/features/auth/store/session-store";
import { getDeviceState, updateDeviceState } from "../stand-ins/device-state";
import { setPermission } from "../stand-ins/permissions";
import { listGalleryImages } from "../stand-ins/photo-library";
import { seedRecords, type PatientSeed } from "./record-seeding";
import { setFontScale } from "./text-scale";

/** What the Playwright harness calls through `window.preview`. */
export interface PreviewControls {
  services: Services;
  getDeviceState: typeof getDeviceState;
  updateDeviceState: typeof updateDeviceState;
  setPermission: typeof setPermission;
  listGalleryImages: typeof listGalleryImages;
  setFontScale: typeof setFontScale;
  seedRecords(profile: Profile, seeds: PatientSeed[]): Promise<string[]>;
  /** Stores a session, which the app opens at its next start. */
  storeSession(token: string, profile: Profile): Promise<void>;
}

declare global {
  interface Window {
    preview: PreviewControls;
  }
}

export function createPreviewControls(services: Services): PreviewControls {
  return {
    services,
    getDeviceState,
    updateDeviceState,
    setPermission,
    listGalleryImages,
    setFontScale,
    seedRecords: (profile, seeds) => seedRecords(services, profile, seeds),
    storeSession: (token, profile) =>
      createSessionStore(services).getState().startSession(token, profile),
  };
}
