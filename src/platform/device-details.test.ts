import { getDeviceDetails } from "./device-details";

jest.mock("react-native-device-info", () => ({
  getModel: () => "Pixel 9",
  getSystemName: () => "Android",
  getSystemVersion: () => "16",
  getVersion: () => "1.0.0",
  getBuildNumber: () => "42",
}));

test("names the device, its system and the app's build", () => {
  expect(getDeviceDetails()).toEqual({
    model: "Pixel 9",
    systemName: "Android",
    systemVersion: "16",
    appVersion: "1.0.0 (42)",
  });
});
