import { setPlatform } from "../../test/native-platform";
import { check, request } from "react-native-permissions";
import { permissions } from "./permissions";

jest.mock("react-native-permissions", () => jest.requireActual("react-native-permissions/mock"));

test.each([
  ["ios", "camera", "ios.permission.CAMERA"],
  ["ios", "photoLibrary", "ios.permission.PHOTO_LIBRARY"],
  ["android", "camera", "android.permission.CAMERA"],
  ["android", "photoLibrary", "android.permission.WRITE_EXTERNAL_STORAGE"],
] as const)("on %s, %s requests %s", async (os, name, expectedPermission) => {
  setPlatform(os, 28);
  await permissions.requestPermission(name);
  expect(request).toHaveBeenCalledWith(expectedPermission);
});

test("Android 10 saves to the gallery without a permission", async () => {
  setPlatform("android", 29);
  expect(await permissions.requestPermission("photoLibrary")).toBe("granted");
  expect(request).not.toHaveBeenCalled();
});

test.each([
  ["granted", "granted"],
  ["limited", "granted"],
  ["denied", "denied"],
  ["blocked", "blocked"],
  ["unavailable", "blocked"],
] as const)("the system status %s is %s", async (systemStatus, expected) => {
  jest.mocked(check).mockResolvedValueOnce(systemStatus);
  expect(await permissions.checkPermission("photoLibrary")).toBe(expected);
});
