import type { Size } from "../../../core/services/media";

/** The crop rectangle in a camera photo. It tells the engine to correct or warn about the tilt. */
export interface Framing {
  sourceWidth: number;
  sourceHeight: number;
  cropX: number;
  cropY: number;
  cropWidth: number;
  cropHeight: number;
}

export const MIN_SHORT_SIDE = 1024;
export const MAX_LONG_SIDE = 2048;

const ROUNDING_TOLERANCE_PIXELS = 2;

/** Rounded, because the iOS cropper reports fractional sizes. */
export function getShortSide({ width, height }: Size): number {
  return Math.round(Math.min(width, height));
}

/**
 * `crop` is on the axes of the rotated photo, and the cropper does not report the rotation. Unless
 * `crop` fits exactly one orientation of `photo`, its position is unknown and is taken as central.
 */
export function computeFraming(photo: Size, crop: Size & { x: number; y: number }): Framing {
  const rotatedPhoto = { width: photo.height, height: photo.width };
  const orientations = photo.width === photo.height ? [photo] : [photo, rotatedPhoto];
  const fittingOrientations = orientations.filter(
    ({ width, height }) =>
      Math.min(crop.x, crop.y) >= -ROUNDING_TOLERANCE_PIXELS &&
      crop.x + crop.width <= width + ROUNDING_TOLERANCE_PIXELS &&
      crop.y + crop.height <= height + ROUNDING_TOLERANCE_PIXELS,
  );
  const source = fittingOrientations[0] ?? photo;
  const origin =
    fittingOrientations.length === 1
      ? crop
      : { x: (source.width - crop.width) / 2, y: (source.height - crop.height) / 2 };
  return {
    sourceWidth: source.width,
    sourceHeight: source.height,
    cropX: Math.max(origin.x, 0),
    cropY: Math.max(origin.y, 0),
    cropWidth: crop.width,
    cropHeight: crop.height,
  };
}
