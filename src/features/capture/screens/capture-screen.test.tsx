import { screen } from "@testing-library/react-native";
import { useEffect } from "react";
import {
  createMeasuringDevice,
  findHeading,
  importImage,
  mockAppState,
  openCapture,
} from "../../../../test/capture-flow";
import { pressButton } from "../../../../test/render-app";
import { StorageFullError } from "../../../core/errors";
import type { CameraViewProps } from "../../../core/services/media";

test("uploads a photo cropped to 2048 px, with its framing", async () => {
  const { services, server } = await createMeasuringDevice();
  await openCapture(services);

  await pressButton("Take photo");

  await findHeading("Result");
  expect(services.imageCropper.cropImage).toHaveBeenCalledWith(expect.anything(), 2048);
  const { image, framing } = server.listUploads()[0]!.body as Record<string, string>;
  expect(image).toBe("file:///tmp/cropped.jpg");
  expect(JSON.parse(framing!)).toMatchObject({ sourceWidth: 2000, cropHeight: 1600 });
});

test("uploads an imported image without framing", async () => {
  const { services, server } = await createMeasuringDevice();

  await importImage(services);

  await findHeading("Result");
  expect(server.listUploads()[0]!.body).toEqual({ image: "file:///tmp/cropped.jpg" });
});

test("refuses a source under 1024 px before the crop", async () => {
  const { services } = await createMeasuringDevice();
  services.photoLibrary.pickImage.mockResolvedValue({ uri: "small", width: 1400, height: 1023 });

  await importImage(services);

  expect(await screen.findByText(/shorter side is 1023 px/)).toBeOnTheScreen();
  expect(services.imageCropper.cropImage).not.toHaveBeenCalled();
});

test("refuses an upscaled selection under 1024 px and offers another crop", async () => {
  const { services, server } = await createMeasuringDevice();
  const cropRectangle = { x: 0, y: 0, width: 900, height: 900 };
  const upscaledImage = { uri: "upscaled", width: 2048, height: 2048, cropRectangle };
  services.imageCropper.cropImage.mockResolvedValueOnce(upscaledImage);

  await importImage(services);
  await screen.findByText("The cropped area is too small");
  expect(server.listUploads()).toEqual([]);
  await pressButton("Crop again");

  await findHeading("Result");
  expect(services.photoLibrary.pickImage).toHaveBeenCalledTimes(1);
});

test("stores nothing when the crop is cancelled", async () => {
  const { services } = await createMeasuringDevice();
  services.imageCropper.cropImage.mockResolvedValue(null);

  await importImage(services);

  await screen.findByRole("button", { name: "Import", disabled: false });
  expect(await services.files.listFiles()).toEqual([]);
});

test("reports a full disk and uploads nothing", async () => {
  const { services, server } = await createMeasuringDevice();
  jest.spyOn(services.files, "importFile").mockRejectedValue(new StorageFullError());

  await importImage(services);

  expect(await screen.findByText(/out of storage/)).toBeOnTheScreen();
  expect(server.listUploads()).toEqual([]);
});

test("imports without the camera permission", async () => {
  const { services } = await createMeasuringDevice();
  services.permissions.requestPermission.mockResolvedValue("denied");
  await openCapture(services);
  await findHeading("Camera access is off");

  await pressButton("Import");

  expect(await findHeading("Result")).toBeOnTheScreen();
});

test("enables a blocked camera on return from the system settings", async () => {
  const setAppState = mockAppState();
  const { services } = await createMeasuringDevice();
  services.permissions.requestPermission.mockResolvedValue("blocked");
  await openCapture(services);
  await pressButton("Open settings");
  expect(services.permissions.openSettings).toHaveBeenCalled();
  expect(screen.getByRole("button", { name: "Take photo" })).toBeDisabled();

  await setAppState("active");

  expect(screen.getByRole("button", { name: "Take photo" })).toBeEnabled();
});

test("explains a camera that fails to start", async () => {
  const { services } = await createMeasuringDevice();
  function FailingCamera({ onUnavailable }: CameraViewProps) {
    useEffect(onUnavailable, [onUnavailable]);
    return null;
  }

  await openCapture({ ...services, CameraView: FailingCamera });

  expect(await findHeading("The camera is not available")).toBeOnTheScreen();
});
