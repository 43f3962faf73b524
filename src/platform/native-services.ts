import type { Services } from "../core/services/services";
import { createClinicTierProvider } from "../core/services/tier-provider";
import { CameraView } from "./camera-view";
import { clipboard } from "./clipboard";
import { openDatabase } from "./database";
import { DatePicker } from "./date-picker";
import { getDeviceDetails } from "./device-details";
import { fileStore } from "./file-store";
import { fileTransfer } from "./file-transfer";
import { saveImage } from "./gallery";
import { fetchWithoutCache, openSocket } from "./http";
import { imageCropper } from "./image-cropper";
import { pickImage } from "./image-picker";
import { createKeyValueStore } from "./key-value-store";
import { createNetworkMonitor } from "./network-monitor";
import { pdfRenderer } from "./pdf-renderer";
import { permissions } from "./permissions";
import { shareSheet } from "./share-sheet";
import { deleteTemporaryFiles } from "./temporary-files";
import { createTokenStore } from "./token-store";

/** Call once, at launch. It also deletes the temporary files of the previous run. */
export function createNativeServices(apiUrl: string): Services {
  void deleteTemporaryFiles();
  return {
    apiUrl,
    fetch: fetchWithoutCache,
    fileTransfer,
    openSocket,
    network: createNetworkMonitor(),
    tokenStore: createTokenStore(createKeyValueStore("installation")),
    keyValueStore: createKeyValueStore("app"),
    openDatabase,
    files: fileStore,
    permissions,
    photoLibrary: { pickImage, saveImage },
    imageCropper,
    pdfRenderer,
    shareSheet,
    clipboard,
    getDeviceDetails,
    createTierProvider: createClinicTierProvider,
    CameraView,
    DatePicker,
  };
}
