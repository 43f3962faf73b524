import { version } from "../../package.json";
import type { Services } from "../../src/core/services/services";
import {
  createClinicTierProvider,
  type CreateTierProvider,
} from "../../src/core/services/tier-provider";
import { CameraView } from "./camera-view";
import { DatePicker } from "./date-picker";
import { openFileStore } from "./file-store";
import { createFixedTierProvider } from "./fixed-tier-provider";
import { imageCropper } from "./image-cropper";
import { createFileTransfer, network, openSocket } from "./network";
import { permissions } from "./permissions";
import { photoLibrary } from "./photo-library";
import { clipboard, pdfRenderer, shareSheet } from "./sharing";
import { keyValueStore, openDatabase, tokenStore } from "./storage";

function selectTierProvider(): CreateTierProvider {
  const tier = new URLSearchParams(location.search).get("tier");
  return tier === "free" || tier === "pro"
    ? createFixedTierProvider(tier)
    : createClinicTierProvider;
}

export async function createBrowserServices(): Promise<Services> {
  const files = await openFileStore();
  return {
    apiUrl: `${location.origin}/api`,
    fetch: (request, options) => fetch(request, options),
    fileTransfer: createFileTransfer(files),
    openSocket,
    network,
    tokenStore,
    keyValueStore,
    openDatabase,
    files,
    permissions,
    photoLibrary,
    imageCropper,
    pdfRenderer,
    shareSheet,
    clipboard,
    getDeviceDetails: () => ({
      model: "Browser preview",
      systemName: "Web",
      systemVersion: "1",
      appVersion: version,
    }),
    createTierProvider: selectTierProvider(),
    CameraView,
    DatePicker,
  };
}
