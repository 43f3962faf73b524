import { createContext, type ComponentType } from "react";
import { useRequiredContext } from "../use-required-context";
import type { Clipboard, DatePickerProps, DeviceDetails, Permissions, ShareSheet } from "./device";
import type { CameraViewProps, ImageCropper, PdfRenderer, PhotoLibrary } from "./media";
import type { FileTransfer, NetworkMonitor, OpenSocket } from "./network";
import type { FileStore, KeyValueStore, OpenDatabase, SecureTokenStore } from "./storage";
import type { CreateTierProvider } from "./tier-provider";

/** Everything the app needs from the device. The entry point passes one implementation to `App`. */
export interface Services {
  /** The server's address, without a trailing slash. */
  apiUrl: string;
  fetch: (request: Request, options: { signal: AbortSignal }) => Promise<Response>;
  fileTransfer: FileTransfer;
  openSocket: OpenSocket;
  network: NetworkMonitor;
  tokenStore: SecureTokenStore;
  keyValueStore: KeyValueStore;
  openDatabase: OpenDatabase;
  files: FileStore;
  permissions: Permissions;
  photoLibrary: PhotoLibrary;
  imageCropper: ImageCropper;
  pdfRenderer: PdfRenderer;
  shareSheet: ShareSheet;
  clipboard: Clipboard;
  getDeviceDetails: () => DeviceDetails;
  createTierProvider: CreateTierProvider;
  CameraView: ComponentType<CameraViewProps>;
  DatePicker: ComponentType<DatePickerProps>;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  return useRequiredContext(ServicesContext, "ServicesContext");
}
