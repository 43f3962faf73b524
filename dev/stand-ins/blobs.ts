import type { Size, SourceImage } from "../../src/core/services/media";

const JPEG_QUALITY = 0.92;

export async function readBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

export function encodeBase64(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = (): void => resolve((reader.result as string).replace(/^.*?base64,/, ""));
    reader.onerror = (): void => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

/** Encodes `source`, scaled to the given size, as a temporary JPEG file. */
export async function encodeJpeg(
  source: CanvasImageSource,
  { width, height }: Size,
): Promise<SourceImage> {
  const canvas = Object.assign(document.createElement("canvas"), { width, height });
  const context = canvas.getContext("2d")!;
  context.imageSmoothingQuality = "high";
  context.drawImage(source, 0, 0, width, height);
  const blob = await new Promise<Blob | null>((resolve) =>
    canvas.toBlob(resolve, "image/jpeg", JPEG_QUALITY),
  );
  if (!blob) {
    throw new Error(`Cannot encode a ${width}x${height} canvas as JPEG`);
  }
  return { uri: URL.createObjectURL(blob), width, height };
}
