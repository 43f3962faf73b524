import { useEffect, useImperativeHandle, useRef, type ReactElement } from "react";
import type { CameraViewProps, SourceImage } from "../../src/core/services/media";
import { encodeJpeg } from "./blobs";
import { getDeviceState } from "./device-state";

/** Vite serves `dev/samples` at the root of the preview. */
const SAMPLE_URL = "/small-heart.jpg";

async function copyImage(image: HTMLImageElement): Promise<SourceImage> {
  await image.decode();
  return encodeJpeg(image, { width: image.naturalWidth, height: image.naturalHeight });
}

/** A camera that points at a synthetic radiograph in a dark room. */
export function CameraView({ ref, isActive, onUnavailable }: CameraViewProps): ReactElement {
  const imageRef = useRef<HTMLImageElement>(null);
  const { hasCamera } = getDeviceState();

  useImperativeHandle(ref, () => ({ takePhoto: () => copyImage(imageRef.current!) }));
  useEffect(() => {
    if (!hasCamera) {
      onUnavailable();
    }
  }, [hasCamera, onUnavailable]);

  return (
    <img
      ref={imageRef}
      src={SAMPLE_URL}
      alt=""
      style={{
        position: "absolute",
        width: "100%",
        height: "100%",
        boxSizing: "border-box",
        padding: "4.5%",
        objectFit: "contain",
        background: "#000",
        opacity: isActive ? 1 : 0.5,
      }}
    />
  );
}
