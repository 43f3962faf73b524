import { useEffect, useImperativeHandle, useRef, type ReactElement } from "react";
import type { CameraViewProps, SourceImage } from "../../src/core/services/media";
import { encodeJpeg } from "./blobs";
import { getDeviceState } from "./device-state";

/** Vite serves `dev/samples` at the root of the preview. */
const SAMPLE_URL = "/small-heart.jpg";
/** The engine warns about a camera photo that shows no edge of the radiograph. */
const BEZEL_PIXELS = 70;
const BEZEL_COLOR = "#333";

async function photographImage(image: HTMLImageElement): Promise<SourceImage> {
  await image.decode();
  const canvas = Object.assign(document.createElement("canvas"), {
    width: image.naturalWidth + 2 * BEZEL_PIXELS,
    height: image.naturalHeight + 2 * BEZEL_PIXELS,
  });
  const context = canvas.getContext("2d")!;
  context.fillStyle = BEZEL_COLOR;
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.drawImage(image, BEZEL_PIXELS, BEZEL_PIXELS);
  return encodeJpeg(canvas, canvas);
}

/** A camera that points at a synthetic radiograph in a dark room. */
export function CameraView({ ref, isActive, onUnavailable }: CameraViewProps): ReactElement {
  const imageRef = useRef<HTMLImageElement>(null);
  const { hasCamera } = getDeviceState();

  useImperativeHandle(ref, () => ({ takePhoto: () => photographImage(imageRef.current!) }));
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
