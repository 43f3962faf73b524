export const IMAGE_VARIANTS = ["original", "overlay", "thumbnail"] as const;

/** `original` is the uploaded radiograph; `overlay` has the measurement lines flattened in. */
export type ImageVariant = (typeof IMAGE_VARIANTS)[number];

export function getImageFileName(
  accountKey: string,
  imageId: string,
  variant: ImageVariant,
): string {
  return `${accountKey}_${imageId}_${variant}.jpg`;
}
