import { setGenericPassword } from "react-native-keychain";
import { createTokenStore } from "./token-store";

let mockCredentials: false | { password: string } = false;

jest.mock("react-native-keychain", () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "thisDeviceOnly" },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: "noAuthentication" },
  getGenericPassword: async () => mockCredentials,
  setGenericPassword: jest.fn(async (_username, password) => (mockCredentials = { password })),
  resetGenericPassword: async () => (mockCredentials = false),
}));

/** Returns the token store of a new installation on the same keychain. */
function installApp() {
  const markers = new Map();
  return createTokenStore({
    getItem: async (key) => markers.get(key) ?? null,
    setItem: async (key, value) => void markers.set(key, value),
  });
}

test("returns the stored token until it is deleted", async () => {
  const store = installApp();
  await store.setToken("token");
  expect(await store.getToken()).toBe("token");
  await store.deleteToken();
  expect(await store.getToken()).toBeNull();
});

test("binds the token to the device, without a biometric prompt", async () => {
  await installApp().setToken("token");
  expect(jest.mocked(setGenericPassword).mock.lastCall[2]).toMatchObject({
    accessible: "thisDeviceOnly",
    storage: "noAuthentication",
  });
});

test("deletes the token of an earlier installation", async () => {
  await installApp().setToken("token");
  expect(await installApp().getToken()).toBeNull();
  expect(mockCredentials).toBe(false);
});

test("rejects when the keychain stores nothing", async () => {
  jest.mocked(setGenericPassword).mockResolvedValueOnce(false);
  await expect(installApp().setToken("token")).rejects.toThrow("stored no token");
});
