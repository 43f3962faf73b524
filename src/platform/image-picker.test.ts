import { PLATFORMS, setPlatform } from "../../test/native-platform";
import { launchImageLibrary } from "react-native-image-picker";
import { Images } from "react-native-nitro-image";
import { UnreadableImageError } from "../core/errors";
import { pickImage } from "./image-picker";

jest.mock("react-native-image-picker", () => ({ launchImageLibrary: jest.fn() }));
jest.mock("react-native-nitro-image", () => ({ Images: { loadFromFileAsync: jest.fn() } }));

const image = { uri: "file:///app/tmp/picked", width: 3000, height: 2000 };

function pickWithResponse(response) {
  jest.mocked(launchImageLibrary).mockResolvedValue(response);
  return pickImage();
}

describe.each(PLATFORMS)("on %s", (os) => {
  beforeEach(() => setPlatform(os));

  test("returns a JPEG at its full size", async () => {
    expect(await pickWithResponse({ assets: [{ ...image, type: "image/jpeg" }] })).toEqual(image);
    expect(launchImageLibrary).toHaveBeenCalledWith({
      mediaType: "photo",
      selectionLimit: 1,
      assetRepresentationMode: "compatible",
    });
  });

  test("resolves to null on cancel", async () => {
    expect(await pickWithResponse({ didCancel: true })).toBeNull();
  });

  test("rejects for an error response", async () => {
    await expect(pickWithResponse({ errorCode: "others" })).rejects.toThrow("errorCode=others");
  });

  test("rejects a file that has no size as unreadable", async () => {
    const side = os === "ios" ? 0 : -1;
    await expect(
      pickWithResponse({ assets: [{ ...image, width: side, height: side }] }),
    ).rejects.toThrow(UnreadableImageError);
  });
});

test.each(["image/png", "image/webp"])("Android converts %s to JPEG", async (type) => {
  setPlatform("android");
  const bitmap = {
    width: 3000,
    height: 2000,
    saveToTemporaryFileAsync: async (format) => `/app/tmp/converted.${format}`,
    dispose: jest.fn(),
  };
  jest.mocked(Images.loadFromFileAsync).mockResolvedValue(bitmap);
  expect(await pickWithResponse({ assets: [{ ...image, type }] })).toEqual({
    ...image,
    uri: "file:///app/tmp/converted.jpg",
  });
  expect(bitmap.dispose).toHaveBeenCalled();
});
