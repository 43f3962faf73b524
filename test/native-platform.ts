/** The first import of an adapter test. It replaces the native file system and resets all mocks. */
import { Platform } from "react-native";
import { resetDisk } from "./fakes/native-fs";

jest.mock("@dr.pogodin/react-native-fs", () => jest.requireActual("./fakes/native-fs"));

export const PLATFORMS = ["ios", "android"] as const;

export function setPlatform(os: (typeof PLATFORMS)[number], apiLevel = 36) {
  Object.defineProperties(Platform, {
    OS: { value: os, configurable: true },
    Version: { value: os === "android" ? apiLevel : "26.0", configurable: true },
  });
}

beforeEach(() => {
  jest.clearAllMocks();
  resetDisk();
  setPlatform("ios");
});
