import type { Reason } from "../../../core/api/types";

export interface ReasonAdvice {
  title: string;
  advice: string;
}

/** What the user reads for the engine's reason for a warning or a failed measurement. */
export const REASON_ADVICE: Record<Reason, ReasonAdvice> = {
  wrong_view: {
    title: "View not recognized",
    advice:
      "This does not look like a right-lateral view of a dog's thorax, the only one supported.",
  },
  spine_cut_off: {
    title: "Part of the spine is cut off",
    advice: "Include the spine from the shoulders to the last rib, and the whole heart.",
  },
  glare: {
    title: "Glare hides part of the image",
    advice: "Dim the room lights and move until no reflection falls on the radiograph.",
  },
  blur: {
    title: "The image is blurred",
    advice: "Hold the phone steady and let it focus, or import the original file.",
  },
  steep_angle: {
    title: "Steep or unknown camera angle",
    advice:
      "Hold the phone square to the screen, and keep all four edges of the radiograph in the photo and the crop.",
  },
  low_confidence: {
    title: "Low confidence",
    advice: "The landmarks were hard to find. Check the lines before you rely on these scores.",
  },
  out_of_range: {
    title: "Outside the supported range",
    advice:
      "Vertecor reports VHS 6–14 and VLAS 1–4. The photo may be at fault, or this dog may truly lie outside that range, as some Bulldogs do.",
  },
  anatomy_not_found: {
    title: "Heart and spine not found",
    advice: "Use a right-lateral view of a dog's thorax that shows the whole heart and the spine.",
  },
};
