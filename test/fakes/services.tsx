import { useImperativeHandle } from "react";
import { TextInput } from "react-native";
import type { DatePickerProps } from "../../src/core/services/device";
import type { CameraViewProps } from "../../src/core/services/media";
import type { Services } from "../../src/core/services/services";
import { createClinicTierProvider } from "../../src/core/services/tier-provider";
import { API_URL, createFakeHttp } from "./http";
import {
  createFakeFileStore,
  createFakeKeyValueStore,
  createFakeOpenDatabase,
  createFakeTokenStore,
} from "./storage";

const PHOTO_SIZE = { width: 2000, height: 1600 };

function FakeCameraView({ ref }: CameraViewProps) {
  useImperativeHandle(ref, () => ({
    takePhoto: async () => ({ uri: "file:///tmp/photo.jpg", ...PHOTO_SIZE }),
  }));
  return null;
}

/** Changing the text of "Date picker" to a `YYYY-MM-DD` date confirms that date. */
function FakeDatePicker({ onConfirm }: DatePickerProps) {
  return <TextInput aria-label="Date picker" onChangeText={onConfirm} />;
}

function createFakeNetwork() {
  const listeners = new Set<() => void>();
  let isOnline = true;
  return {
    isOnline: () => isOnline,
    subscribe(listener: () => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    setOnline(value: boolean) {
      isOnline = value;
      listeners.forEach((listener) => listener());
    },
  };
}

export type FakeServices = ReturnType<typeof createFakeServices>;

/** One device. Rendering the app again with the same object simulates a restart. */
export function createFakeServices() {
  const files = createFakeFileStore();
  const network = createFakeNetwork();
  const http = createFakeHttp(files, network.isOnline);
  const services = {
    apiUrl: API_URL,
    fetch: http.fetch,
    fileTransfer: http.fileTransfer,
    openSocket: jest.fn(() => ({ send: jest.fn(), close: jest.fn() })),
    network,
    tokenStore: createFakeTokenStore(),
    keyValueStore: createFakeKeyValueStore(),
    openDatabase: createFakeOpenDatabase(),
    files,
    permissions: {
      checkPermission: jest.fn().mockResolvedValue("granted"),
      requestPermission: jest.fn().mockResolvedValue("granted"),
      openSettings: jest.fn().mockResolvedValue(undefined),
    },
    photoLibrary: {
      pickImage: jest.fn().mockResolvedValue({ uri: "file:///tmp/picked.jpg", ...PHOTO_SIZE }),
      saveImage: jest.fn().mockResolvedValue(undefined),
    },
    imageCropper: {
      cropImage: jest.fn().mockImplementation(async ({ width, height }) => ({
        uri: "file:///tmp/cropped.jpg",
        width,
        height,
        cropRectangle: { x: 0, y: 0, width, height },
      })),
    },
    pdfRenderer: { renderPdf: jest.fn().mockResolvedValue("file:///tmp/report.pdf") },
    shareSheet: {
      shareText: jest.fn().mockResolvedValue(undefined),
      sharePdf: jest.fn().mockResolvedValue(undefined),
    },
    clipboard: { copyText: jest.fn().mockResolvedValue(undefined) },
    getDeviceDetails: () => ({
      model: "Test phone",
      systemName: "iOS",
      systemVersion: "18.0",
      appVersion: "1.0.0",
    }),
    createTierProvider: createClinicTierProvider,
    CameraView: FakeCameraView,
    DatePicker: FakeDatePicker,
  } satisfies Services;
  return { ...services, http };
}
