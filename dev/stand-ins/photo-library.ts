import { createStore, get, update } from "idb-keyval";
import type { PhotoLibrary } from "../../src/core/services/media";
import { encodeBase64, readBlob } from "./blobs";
import { getDeviceState } from "./device-state";

const galleryStore = createStore("gallery", "entries");

function chooseFile(): Promise<File | null> {
  const input = Object.assign(document.createElement("input"), {
    type: "file",
    accept: "image/*",
    hidden: true,
  });
  // A detached input can be garbage-collected while its chooser is open.
  document.body.append(input);
  return new Promise<File | null>((resolve) => {
    input.onchange = (): void => resolve(input.files?.[0] ?? null);
    input.oncancel = (): void => resolve(null);
    input.click();
  }).finally(() => input.remove());
}

/** Returns the saved images as base64, oldest first. */
export async function listGalleryImages(): Promise<string[]> {
  const images = (await get<Blob[]>("images", galleryStore)) ?? [];
  return Promise.all(images.map(encodeBase64));
}

export const photoLibrary: PhotoLibrary = {
  async pickImage() {
    const file = await chooseFile();
    if (!file) {
      return null;
    }
    const { width, height } = await createImageBitmap(file);
    return { uri: URL.createObjectURL(file), width, height };
  },
  async saveImage(uri) {
    const status = getDeviceState().permissions.photoLibrary;
    if (status !== "granted") {
      throw new Error(`saveImage needs the photoLibrary permission, which is ${status}`);
    }
    const image = await readBlob(uri);
    await update<Blob[]>("images", (images = []) => [...images, image], galleryStore);
  },
};
