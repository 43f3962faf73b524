import { Platform } from "react-native";
import { openCropper } from "react-native-image-crop-picker";
import { StoragePermissionError } from "../core/errors";
import type { CroppedImage, ImageCropper, Size, SourceImage } from "../core/services/media";
import { palette } from "../theme/tokens";
import { getErrorCode, rethrowMediaError } from "./native-errors";
import { toFilePath, toFileUri } from "./paths";

const JPEG_QUALITY = 0.92;

/** Each of the two native resize steps rounds a side by up to one pixel. */
const ROUNDING_TOLERANCE_PIXELS = 3;

/**
 * iOS reads `width` and `height` as the initial shape of the selection and as a box that the output
 * is scaled to fit. This box has the shape of `source`, so the whole image starts selected, and it
 * contains a square of `maxSide`, so a rotated selection loses no resolution.
 *
 * Android stretches the selection to `width` and `height`, so it receives neither.
 */
function getOutputBox(source: Size, maxSide: number): Partial<Size> {
  if (Platform.OS !== "ios") {
    return {};
  }
  const scale = maxSide / Math.min(source.width, source.height);
  return { width: Math.round(source.width * scale), height: Math.round(source.height * scale) };
}

/** A stretched image gives a plausible but wrong score, so it is never passed on. */
function assertSameAspectRatio(output: Size, selection: Size): void {
  const scale = Math.max(output.width, output.height) / Math.max(selection.width, selection.height);
  const deviation = Math.max(
    Math.abs(selection.width * scale - output.width),
    Math.abs(selection.height * scale - output.height),
  );
  if (deviation > ROUNDING_TOLERANCE_PIXELS) {
    throw new Error(
      `The output ${output.width}x${output.height} does not have the aspect ratio of ` +
        `the selection ${selection.width}x${selection.height}`,
    );
  }
}

async function openCropScreen(source: SourceImage, maxSide: number): Promise<CroppedImage> {
  const { path, width, height, cropRect } = await openCropper({
    path: source.uri,
    mediaType: "photo",
    freeStyleCropEnabled: true,
    ...getOutputBox(source, maxSide),
    compressImageMaxWidth: maxSide,
    compressImageMaxHeight: maxSide,
    compressImageQuality: JPEG_QUALITY,
    cropperToolbarTitle: "Keep all four edges",
    cropperChooseText: "Measure",
    cropperChooseColor: palette.longAxis,
    cropperCancelColor: palette.onDark,
    cropperActiveWidgetColor: palette.accent,
    cropperToolbarColor: palette.dark,
    cropperToolbarWidgetColor: palette.onDark,
    cropperStatusBarLight: false,
  });
  if (!cropRect) {
    throw new Error("openCropper returned no cropRect");
  }
  // iOS reports a fractional size, and its renderer rounds the bitmap up.
  const size = {
    width: Math.min(Math.ceil(width), maxSide),
    height: Math.min(Math.ceil(height), maxSide),
  };
  // On both platforms `cropRect` is in source pixels, on the axes of the rotated image.
  assertSameAspectRatio(size, cropRect);
  // `path` has the file scheme on Android only.
  return { uri: toFileUri(toFilePath(path)), ...size, cropRectangle: cropRect };
}

export const imageCropper: ImageCropper = {
  async cropImage(source, maxSide) {
    try {
      return await openCropScreen(source, maxSide);
    } catch (error) {
      switch (getErrorCode(error)) {
        case "E_PICKER_CANCELLED":
          return null;
        case "E_NO_LIBRARY_PERMISSION":
          throw new StoragePermissionError(String(error), { cause: error });
        default:
          return rethrowMediaError(error);
      }
    }
  },
};
