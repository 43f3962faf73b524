/** The mark's only source: `BrandMark` draws it and `npm run icons` exports it. */
export const MARK_VIEW_BOX_SIZE = 100;
export const MARK_CORNER_RADIUS = 23;
export const MARK_BACKGROUND_COLOR = "#0E7490";

export interface MarkPath {
  /** SVG path data, filled with the even-odd rule. */
  data: string;
  color: string;
}

function createVertebraPath(x: number): string {
  return `M${x + 2},19 q4.5,1.6 9,0 q2,-0.6 2,1.5 v9 q0,2.1 -2,1.5 q-4.5,-1.6 -9,0 q-2,0.6 -2,-1.5 v-9 q0,-2.1 2,-1.5 z`;
}

const HEART_OUTLINE =
  "M50,45.5 C47,40.5 42.5,38 37.5,38 C29.5,38 24,44 24,51.5 C24,64 37,74 47.6,82 Q50,83.7 52.4,82 C63,74 76,64 76,51.5 C76,44 70.5,38 62.5,38 C57.5,38 53,40.5 50,45.5 z";
const HEART_LONG_AXIS =
  "M37.64,55.75 A3.8,3.8 0 1 1 40.16,54.11 L49.36,68.25 A3.8,3.8 0 1 1 46.84,69.89 z";

export const MARK_PATHS: MarkPath[] = [
  { data: [19.5, 35.5, 51.5, 67.5].map(createVertebraPath).join(" "), color: "#A5F3FC" },
  { data: `${HEART_OUTLINE} ${HEART_LONG_AXIS}`, color: "#FFFFFF" },
];
