import type { Point } from "../../../core/api/types";
import type { Size } from "../../../core/services/media";
import type { StudyImage } from "../../measurements/domain/measurement";
import { getSpineAxis, type SpineAxis } from "./spine";
import { addVectors, getBounds, rotateVector, scaleVector, subtractVectors } from "./vectors";

/** Maps image pixels to a viewport: move `anchor` to its centre, rotate, flip vertically, scale. */
export interface Placement {
  anchor: Point;
  /** Radians, clockwise. */
  rotation: number;
  isFlipped: boolean;
  /** Viewport points per image pixel. */
  scale: number;
}

/** The space kept around the measured anatomy, in vertebra lengths. */
const MARGIN_VERTEBRAE = 0.8;

function listOverlayPoints({ landmarks, spineLengths }: StudyImage): Point[] {
  const { vertebraEdges, ...singlePoints } = landmarks;
  return [...Object.values(singlePoints), ...vertebraEdges, ...Object.values(spineLengths).flat()];
}

function getFitScale(content: Size, margin: number, viewport: Size): number {
  return Math.min(
    viewport.width / (content.width + 2 * margin),
    viewport.height / (content.height + 2 * margin),
  );
}

/** Shows the whole image. */
export function fitImage(image: Size, viewport: Size): Placement {
  return {
    anchor: { x: image.width / 2, y: image.height / 2 },
    rotation: 0,
    isFlipped: false,
    scale: getFitScale(image, 0, viewport),
  };
}

/** Fills the viewport with the image where that hides no part of the overlay. */
export function fitAnatomy(image: StudyImage, viewport: Size): Placement {
  const bounds = getBounds(listOverlayPoints(image));
  const margin = MARGIN_VERTEBRAE * getSpineAxis(image.landmarks).vertebraLength;
  const scale = Math.max(getFitScale(bounds, margin, viewport), getFitScale(image, 0, viewport));

  function clampAnchor(center: number, imageSide: number, viewportSide: number): number {
    const halfVisible = Math.min(viewportSide / scale, imageSide) / 2;
    return Math.min(Math.max(center, halfVisible), imageSide - halfVisible);
  }

  return {
    anchor: {
      x: clampAnchor(bounds.center.x, image.width, viewport.width),
      y: clampAnchor(bounds.center.y, image.height, viewport.height),
    },
    rotation: 0,
    isFlipped: false,
    scale,
  };
}

function flipVertically({ x, y }: Point, isFlipped: boolean): Point {
  return { x, y: isFlipped ? -y : y };
}

/** Returns `point` in vertebra lengths from T4: x towards the tail, y towards the sternum. */
function toSpineFrame(point: Point, origin: Point, axis: SpineAxis): Point {
  const rotated = rotateVector(subtractVectors(point, origin), -axis.angle);
  return scaleVector(flipVertically(rotated, axis.isMirrored), 1 / axis.vertebraLength);
}

function fromSpineFrame(point: Point, origin: Point, axis: SpineAxis): Point {
  const scaled = scaleVector(flipVertically(point, axis.isMirrored), axis.vertebraLength);
  return addVectors(origin, rotateVector(scaled, axis.angle));
}

/**
 * Places `image` head left with a level spine. All of `comparedImages`, which includes `image`,
 * get the same T4 position and vertebra length, so a larger score is a larger heart on screen.
 */
export function alignBySpine(
  image: StudyImage,
  comparedImages: StudyImage[],
  viewport: Size,
): Placement {
  // Vertebrae lengthen towards the tail, so the mean must cover the same ones in every image.
  const edgeCount = Math.min(...comparedImages.map((each) => each.landmarks.vertebraEdges.length));
  const bounds = getBounds(
    comparedImages.flatMap((each) => {
      const axis = getSpineAxis(each.landmarks, edgeCount);
      return listOverlayPoints(each).map((point) =>
        toSpineFrame(point, each.landmarks.t4Cranial, axis),
      );
    }),
  );
  const axis = getSpineAxis(image.landmarks, edgeCount);
  return {
    anchor: fromSpineFrame(bounds.center, image.landmarks.t4Cranial, axis),
    rotation: -axis.angle,
    isFlipped: axis.isMirrored,
    scale: getFitScale(bounds, MARGIN_VERTEBRAE / 2, viewport) / axis.vertebraLength,
  };
}
