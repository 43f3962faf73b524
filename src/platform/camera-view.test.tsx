import "../../test/native-platform";
import { render } from "@testing-library/react-native";
import { createRef } from "react";
import { Image } from "react-native";
import { Camera, usePhotoOutput } from "react-native-vision-camera";
import { disk } from "../../test/fakes/native-fs";
import { StorageFullError } from "../core/errors";
import type { CameraHandle } from "../core/services/media";
import { CameraView } from "./camera-view";

const mockOutput = { capturePhotoToFile: jest.fn(async () => ({ filePath: "/app/tmp/a.jpg" })) };

jest.mock("react-native-vision-camera", () => ({
  Camera: jest.fn(() => null),
  usePhotoOutput: jest.fn(() => mockOutput),
}));

function renderCamera() {
  const ref = createRef<CameraHandle>();
  const onUnavailable = jest.fn();
  render(<CameraView ref={ref} isActive onUnavailable={onUnavailable} />);
  return { camera: ref.current!, onUnavailable, props: jest.mocked(Camera).mock.lastCall[0] };
}

test("runs the back camera with a JPEG output", () => {
  const { props } = renderCamera();
  expect(props).toMatchObject({ device: "back", isActive: true, outputs: [mockOutput] });
  expect(jest.mocked(usePhotoOutput).mock.lastCall[0].containerFormat).toBe("jpeg");
});

test("takePhoto captures without flash and returns a file URI with the upright size", async () => {
  jest.spyOn(Image, "getSize").mockResolvedValue({ width: 3024, height: 4032 });
  const photo = await renderCamera().camera.takePhoto();
  expect(photo).toEqual({ uri: "file:///app/tmp/a.jpg", width: 3024, height: 4032 });
  expect(mockOutput.capturePhotoToFile).toHaveBeenCalledWith({ flashMode: "off" }, {});
});

test("takePhoto reports a full disk", async () => {
  disk.freeSpace = 0;
  mockOutput.capturePhotoToFile.mockRejectedValueOnce(new Error("Failed to write temp file"));
  await expect(renderCamera().camera.takePhoto()).rejects.toThrow(StorageFullError);
});

test("a session error reports the camera as unavailable", () => {
  const { props, onUnavailable } = renderCamera();
  props.onError(new Error("No camera at position back"));
  expect(onUnavailable).toHaveBeenCalledTimes(1);
});
