import { computeFraming, getShortSide } from "./framing";

const PHOTO = { width: 4000, height: 3000 };

test("frames a crop that fits only the unrotated photo", () => {
  expect(computeFraming(PHOTO, { x: 400, y: 200, width: 3200, height: 2500 })).toEqual({
    sourceWidth: 4000,
    sourceHeight: 3000,
    cropX: 400,
    cropY: 200,
    cropWidth: 3200,
    cropHeight: 2500,
  });
});

test("swaps the photo's sides for a crop that fits only the rotated photo", () => {
  expect(computeFraming(PHOTO, { x: 0, y: 900, width: 3000, height: 2400 })).toMatchObject({
    sourceWidth: 3000,
    sourceHeight: 4000,
  });
});

test("frames any crop of a square photo", () => {
  const crop = { x: 10, y: 10, width: 1500, height: 1200 };
  expect(computeFraming({ width: 3000, height: 3000 }, crop)).toMatchObject({ cropWidth: 1500 });
});

test.each([
  ["fits both orientations", { x: 500, y: 500, width: 2000, height: 1600 }],
  ["exceeds both orientations", { x: 500, y: 500, width: 3400, height: 2800 }],
  ["starts outside the photo", { x: -40, y: 0, width: 3800, height: 2800 }],
])("centres a crop that %s", (_description, crop) => {
  const { cropX, cropY } = computeFraming(PHOTO, crop);
  expect([cropX + crop.width / 2, cropY + crop.height / 2]).toEqual([2000, 1500]);
});

test("rounds a fractional shorter side", () => {
  expect(getShortSide({ width: 1400, height: 1023.7 })).toBe(1024);
});
