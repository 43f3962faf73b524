import { buildStudyImage } from "../../../../test/builders";
import type { Point } from "../../../core/api/types";
import type { StudyImage } from "../../measurements/domain/measurement";
import { alignBySpine, fitAnatomy, type Placement } from "./placement";
import { getVertebraMarks } from "./spine";
import { rotateVector, scaleVector, subtractVectors } from "./vectors";

const VIEWPORT = { width: 390, height: 300 };

function projectPoint(point: Point, { anchor, rotation, isFlipped, scale }: Placement): Point {
  const { x, y } = scaleVector(rotateVector(subtractVectors(point, anchor), rotation), scale);
  return { x: VIEWPORT.width / 2 + x, y: VIEWPORT.height / 2 + (isFlipped ? -y : y) };
}

function transformImage(image: StudyImage, transformPoint: (point: Point) => Point): StudyImage {
  return JSON.parse(JSON.stringify(image), (_, value) =>
    typeof value?.x === "number" ? transformPoint(value) : value,
  );
}

describe("alignBySpine", () => {
  test.each<[string, (point: Point) => Point]>([
    ["scaled", (point) => scaleVector(point, 0.6)],
    ["rotated", (point) => rotateVector(point, 2)],
    ["mirrored", ({ x, y }) => ({ x: 2000 - x, y })],
  ])("shows a %s copy at the same position", (_, transformPoint) => {
    const original = buildStudyImage();
    const images = [original, transformImage(original, transformPoint)];

    const [expected, actual] = images.map((image) =>
      projectPoint(image.landmarks.apex, alignBySpine(image, images, VIEWPORT)),
    );

    expect(actual).toEqual({ x: expect.closeTo(expected.x), y: expect.closeTo(expected.y) });
  });

  test("keeps the scale of the vertebrae when one heart is larger", () => {
    const small = buildStudyImage();
    const large = { ...small, landmarks: { ...small.landmarks, apex: { x: 1300, y: 1400 } } };

    const scales = [small, large].map(
      (image) => alignBySpine(image, [small, large], VIEWPORT).scale,
    );

    expect(scales[0]).toBe(scales[1]);
  });
});

test("fitAnatomy keeps every landmark inside the viewport", () => {
  const image = buildStudyImage();
  const placement = fitAnatomy(image, VIEWPORT);

  const points = Object.values(image.landmarks)
    .flat()
    .map((point) => projectPoint(point, placement));

  const outside = points.filter(
    ({ x, y }) => x < 0 || y < 0 || x > VIEWPORT.width || y > VIEWPORT.height,
  );
  expect(outside).toEqual([]);
});

test("getVertebraMarks numbers the vertebrae from T4", () => {
  const marks = getVertebraMarks(buildStudyImage().landmarks);

  expect(marks.map((mark) => mark.label?.text)).toEqual([
    "T4",
    "T5",
    "T6",
    "T7",
    "T8",
    "T9",
    "T10",
    "T11",
    undefined,
  ]);
});
