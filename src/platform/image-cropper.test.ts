import { PLATFORMS, setPlatform } from "../../test/native-platform";
import { openCropper } from "react-native-image-crop-picker";
import { createNativeError, disk } from "../../test/fakes/native-fs";
import { StorageFullError, StoragePermissionError } from "../core/errors";
import { imageCropper } from "./image-cropper";

jest.mock("react-native-image-crop-picker", () => ({ openCropper: jest.fn() }));

const source = { uri: "file:///app/tmp/source.jpg", width: 4000, height: 3000 };
const cropRect = { x: 10, y: 20, width: 3000, height: 1500 };

function cropWithOutput(overrides = {}) {
  const output = { path: "/app/tmp/crop.jpg", width: 2048, height: 1024, cropRect };
  jest.mocked(openCropper).mockResolvedValue({ ...output, ...overrides });
  return imageCropper.cropImage(source, 2048);
}

function cropWithError(code: string) {
  jest.mocked(openCropper).mockRejectedValue(createNativeError(code));
  return imageCropper.cropImage(source, 2048);
}

describe.each(PLATFORMS)("on %s", (os) => {
  beforeEach(() => setPlatform(os));

  test("opens a free-style crop that is limited to maxSide", async () => {
    await cropWithOutput();
    expect(jest.mocked(openCropper).mock.lastCall[0]).toMatchObject({
      path: source.uri,
      freeStyleCropEnabled: true,
      compressImageMaxWidth: 2048,
      compressImageMaxHeight: 2048,
    });
  });

  test("returns a file URI, the output size and the selection", async () => {
    const path = os === "ios" ? "/app/tmp/crop.jpg" : "file:///app/tmp/crop.jpg";
    expect(await cropWithOutput({ path })).toEqual({
      uri: "file:///app/tmp/crop.jpg",
      width: 2048,
      height: 1024,
      cropRectangle: cropRect,
    });
  });

  test("resolves to null on cancel", async () => {
    expect(await cropWithError("E_PICKER_CANCELLED")).toBeNull();
  });

  test("reports a failed write on a full disk", async () => {
    disk.freeSpace = 0;
    const code = os === "ios" ? "E_CANNOT_SAVE_IMAGE" : "E_NO_IMAGE_DATA_FOUND";
    await expect(cropWithError(code)).rejects.toThrow(StorageFullError);
  });
});

test("Android receives no width or height, which would stretch the selection", async () => {
  setPlatform("android");
  await cropWithOutput();
  const options = jest.mocked(openCropper).mock.lastCall[0];
  expect(options).not.toHaveProperty("width");
  expect(options).not.toHaveProperty("height");
});

test("iOS receives a box with the source's shape and a shorter side of maxSide", async () => {
  await cropWithOutput();
  expect(jest.mocked(openCropper).mock.lastCall[0]).toMatchObject({ width: 2731, height: 2048 });
});

test("the fractional size that iOS reports becomes whole pixels", async () => {
  expect(await cropWithOutput({ width: 2048.0000001, height: 1023.6 })).toMatchObject({
    width: 2048,
    height: 1024,
  });
});

test("accepts a small selection that iOS upscaled", async () => {
  const smallSelection = { x: 0, y: 0, width: 300, height: 400 };
  expect(
    await cropWithOutput({ width: 1536, height: 2048, cropRect: smallSelection }),
  ).toMatchObject({ cropRectangle: smallSelection });
});

test("rejects a stretched output", async () => {
  await expect(cropWithOutput({ height: 1040 })).rejects.toThrow("aspect ratio");
});

test("reports the storage permission that Android 10 denied", async () => {
  setPlatform("android", 29);
  await expect(cropWithError("E_NO_LIBRARY_PERMISSION")).rejects.toThrow(StoragePermissionError);
});
