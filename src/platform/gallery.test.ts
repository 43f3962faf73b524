import "../../test/native-platform";
import { CameraRoll } from "@react-native-camera-roll/camera-roll";
import { StorageFullError } from "../core/errors";
import { saveImage } from "./gallery";

jest.mock("@react-native-camera-roll/camera-roll", () => ({
  CameraRoll: { saveAsset: jest.fn(async () => ({})) },
}));

test("saves without an album, which limited access could not write to", async () => {
  await saveImage("file:///a.jpg");
  expect(CameraRoll.saveAsset).toHaveBeenCalledWith("file:///a.jpg", { type: "photo" });
});

test("reports a full disk without retrying", async () => {
  jest.mocked(CameraRoll.saveAsset).mockRejectedValueOnce(new Error("sendfile failed: ENOSPC"));
  await expect(saveImage("file:///a.jpg")).rejects.toThrow(StorageFullError);
  expect(CameraRoll.saveAsset).toHaveBeenCalledTimes(1);
});
