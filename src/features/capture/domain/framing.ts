interface Size {
  width: number;
  height: number;
}

/** The crop rectangle in a camera photo. The engine derives the optical axis from it. */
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
 * `crop` is on the axes of the rotated photo, and the cropper does not report the rotation. Returns
 * null unless `crop` fits exactly one orientation of `photo`, because the photo's centre is
 * otherwise unknown.
 */
export function computeFraming(photo: Size, crop: Size & { x: number; y: number }): Framing | null {
  const rotatedPhoto = { width: photo.height, height: photo.width };
  const orientations = photo.width === photo.height ? [photo] : [photo, rotatedPhoto];
  const [source, otherSource] = orientations.filter(
    ({ width, height }) =>
      crop.x + crop.width <= width + ROUNDING_TOLERANCE_PIXELS &&
      crop.y + crop.height <= height + ROUNDING_TOLERANCE_PIXELS,
  );
  if (!source || otherSource || Math.min(crop.x, crop.y) < -ROUNDING_TOLERANCE_PIXELS) {
    return null;
  }
  return {
    sourceWidth: source.width,
    sourceHeight: source.height,
    cropX: Math.max(crop.x, 0),
    cropY: Math.max(crop.y, 0),
    cropWidth: crop.width,
    cropHeight: crop.height,
  };
}
