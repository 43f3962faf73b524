/** A dog's right-lateral thorax with the head to the left, as SVG geometry. */
export const THORAX_WIDTH = 400;
export const THORAX_HEIGHT = 316;

export const BODY_PATH =
  "M0 34C90 14 250 4 400 6V240C340 258 286 292 216 292C130 290 56 256 0 240Z";
export const LUNG_PATH =
  "M28 128C130 116 220 84 334 62C290 110 226 150 228 256C150 270 22 226 28 128Z";
export const HEART_PATH =
  "M102 168C114 152 140 148 166 150C184 150 194 152 200 164C214 188 226 226 222 244" +
  "C218 262 176 260 146 252C108 240 84 196 102 168Z";
export const TRACHEA_PATH =
  "M14 126C60 128 110 132 146 134A6 6 0 0 1 146 146C110 146 60 142 14 140";
export const DIAPHRAGM_PATH = "M338 68C300 104 232 150 234 250";
export const STERNUM_PATH = "M20 200C50 238 140 276 238 270";

/** The centre, tilt in degrees and length of each vertebral body. */
const VERTEBRAE = [
  [50, 110, -4, 19],
  [73, 108, -5, 19],
  [96, 106, -7, 19],
  [120, 102, -10, 20],
  [146, 96, -13, 21],
  [171, 90, -15, 21],
  [197, 83, -16, 21],
  [223, 75, -17, 22],
  [249, 67, -17, 22],
  [276, 59, -16, 23],
  [304, 52, -13, 24],
  [335, 46, -9, 27],
] as const;

const VERTEBRA_HEIGHT = 14;

export const VERTEBRA_RECTANGLES = VERTEBRAE.map(([x, y, tilt, length]) => ({
  x: x - length / 2,
  y: y - VERTEBRA_HEIGHT / 2,
  width: length,
  height: VERTEBRA_HEIGHT,
  rx: 3.5,
  transform: `rotate(${tilt} ${x} ${y})`,
}));

/** The spinous processes, which shorten towards the tail. */
export const SPINOUS_PATH = VERTEBRAE.map(
  ([x, y], index) => `M${x} ${y - 13}l${8 + index * 0.3} ${-40 + index * 2.6}`,
).join("");
