import { Platform } from "react-native";
import { launchImageLibrary } from "react-native-image-picker";
import { Images } from "react-native-nitro-image";
import { UnreadableImageError } from "../core/errors";
import type { SourceImage } from "../core/services/media";
import { rethrowMediaError } from "./native-errors";
import { toFilePath, toFileUri } from "./paths";

const JPEG_QUALITY = 98;
const PICKER_DISMISSAL_MS = 500;

/**
 * The Android cropper decodes only JPEG and PNG, and keeps the low byte of each 16-bit PNG sample,
 * which turns the image into noise. The system decoder reads these formats correctly.
 */
async function convertToJpeg(uri: string): Promise<SourceImage> {
  const image = await Images.loadFromFileAsync(toFilePath(uri));
  try {
    const path = await image.saveToTemporaryFileAsync("jpg", JPEG_QUALITY);
    return { uri: toFileUri(path), width: image.width, height: image.height };
  } finally {
    image.dispose();
  }
}

async function openPicker(): Promise<SourceImage | null> {
  const { didCancel, errorCode, errorMessage, assets } = await launchImageLibrary({
    mediaType: "photo",
    selectionLimit: 1,
    // Converts HEIC to JPEG.
    assetRepresentationMode: "compatible",
  });
  if (didCancel) {
    return null;
  }
  if (errorCode) {
    throw new Error(`launchImageLibrary failed: errorCode=${errorCode}, ${errorMessage}`);
  }
  const { uri, type, width = 0, height = 0 } = assets?.[0] ?? {};
  // A file that cannot be decoded or downloaded has the size 0 on iOS and -1 on Android.
  if (!uri || width <= 0 || height <= 0) {
    throw new UnreadableImageError(`The image of type ${type} has the size ${width}x${height}`);
  }
  if (Platform.OS === "ios") {
    // The picker resolves while it is still closing, and UIKit can drop a presentation started then.
    await new Promise<void>((resolve) => setTimeout(resolve, PICKER_DISMISSAL_MS));
    return { uri, width, height };
  }
  return type === "image/jpeg" ? { uri, width, height } : convertToJpeg(uri);
}

export function pickImage(): Promise<SourceImage | null> {
  return openPicker().catch(rethrowMediaError);
}
