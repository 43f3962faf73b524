import type { SourceImage } from "../../src/core/services/media";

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

export async function encodeJpeg(canvas: HTMLCanvasElement): Promise<SourceImage> {
  const { width, height } = canvas;
  const blob = await new Promise<Blob | null>((resolve) =>
    canvas.toBlob(resolve, "image/jpeg", JPEG_QUALITY),
  );
  if (!blob) {
    throw new Error(`Cannot encode a ${width}x${height} canvas as JPEG`);
  }
  return { uri: URL.createObjectURL(blob), width, height };
}
