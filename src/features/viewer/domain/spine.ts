import type { Landmarks, Point } from "../../../core/api/types";
import { addVectors, getLength, rotateVector, scaleVector, subtractVectors } from "./vectors";

const FIRST_VERTEBRA_NUMBER = 4;
/** In vertebra lengths from the middle of the vertebral body. */
const TICK_HALF_LENGTH = 0.3;
const LABEL_OFFSET = 0.62;

export interface SpineAxis {
  /** The direction from T4 to the tail, in radians. */
  angle: number;
  /** The mean length of one vertebra, in pixels. */
  vertebraLength: number;
  /** True when the heart lies counter-clockwise of the spine, as in an upright head-right image. */
  isMirrored: boolean;
}

/** Measures the spine over its first `edgeCount` edges. */
export function getSpineAxis(
  { vertebraEdges, t4Cranial, apex }: Landmarks,
  edgeCount = vertebraEdges.length,
): SpineAxis {
  const edges = vertebraEdges.slice(0, edgeCount);
  const spineLength = edges.reduce(
    (sum, edge, index) => sum + getLength(subtractVectors(edge, edges[index - 1] ?? edge)),
    0,
  );
  const chord = subtractVectors(edges.at(-1) ?? t4Cranial, t4Cranial);
  const angle = Math.atan2(chord.y, chord.x);
  return {
    angle,
    vertebraLength: spineLength / (edges.length - 1),
    isMirrored: rotateVector(subtractVectors(apex, t4Cranial), -angle).y < 0,
  };
}

export interface VertebraMark {
  /** The ends of a line across the spine at one edge. */
  tick: [Point, Point];
  /** The number of the vertebra that starts at this edge, on its ventral side. Null at the last edge. */
  label: { text: string; position: Point } | null;
}

export function getVertebraMarks(landmarks: Landmarks): VertebraMark[] {
  const { vertebraLength, isMirrored } = getSpineAxis(landmarks);
  const edges = landmarks.vertebraEdges;

  return edges.map((edge, index) => {
    const nextEdge = edges[index + 1];
    const tangent = subtractVectors(nextEdge ?? edge, edges[index - 1] ?? edge);
    const ventral = scaleVector(
      rotateVector(tangent, isMirrored ? -Math.PI / 2 : Math.PI / 2),
      vertebraLength / getLength(tangent),
    );
    const offsetPoint = (point: Point, distance: number): Point =>
      addVectors(point, scaleVector(ventral, distance));
    return {
      tick: [offsetPoint(edge, -TICK_HALF_LENGTH), offsetPoint(edge, TICK_HALF_LENGTH)],
      label: nextEdge
        ? {
            text: `T${FIRST_VERTEBRA_NUMBER + index}`,
            position: offsetPoint(scaleVector(addVectors(edge, nextEdge), 0.5), LABEL_OFFSET),
          }
        : null,
    };
  });
}
