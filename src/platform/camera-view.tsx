import { useImperativeHandle, type ReactElement } from "react";
import { Image, StyleSheet } from "react-native";
import { Camera, usePhotoOutput, type CameraPhotoOutput } from "react-native-vision-camera";
import type { CameraViewProps, SourceImage } from "../core/services/media";
import { rethrowMediaError } from "./native-errors";
import { toFileUri } from "./paths";

const JPEG_QUALITY = 0.95;

async function capturePhoto(photoOutput: CameraPhotoOutput): Promise<SourceImage> {
  const { filePath } = await photoOutput.capturePhotoToFile({ flashMode: "off" }, {});
  const uri = toFileUri(filePath);
  // The file holds the sensor's orientation and an EXIF tag, which `getSize` applies.
  const { width, height } = await Image.getSize(uri);
  return { uri, width, height };
}

/** Zoom stays off, because the engine assumes the focal length of an unzoomed main camera. */
export function CameraView({ ref, isActive, onUnavailable }: CameraViewProps): ReactElement {
  const photoOutput = usePhotoOutput({ containerFormat: "jpeg", quality: JPEG_QUALITY });
  useImperativeHandle(
    ref,
    () => ({ takePhoto: () => capturePhoto(photoOutput).catch(rethrowMediaError) }),
    [photoOutput],
  );

  return (
    <Camera
      style={StyleSheet.absoluteFill}
      device="back"
      outputs={[photoOutput]}
      isActive={isActive}
      resizeMode="cover"
      enableNativeTapToFocusGesture
      onError={() => onUnavailable()}
    />
  );
}
