import { ExternalDirectoryPath, readdir, unlink } from "@dr.pogodin/react-native-fs";
import { Platform } from "react-native";
import { TEMPORARY_DIRECTORY } from "./paths";

// The temporary directory also holds the system's own caches, so files are selected by name.
const IMAGE_NAME = /^rn_image_picker_lib_temp_|\.(jpe?g|png|gif)$/i;
const PDF_NAME = /\.pdf$/;

export const PARTIAL_DOWNLOAD_EXTENSION = "download";
const PARTIAL_DOWNLOAD_NAME = new RegExp(`\\.${PARTIAL_DOWNLOAD_EXTENSION}$`);

/** Never rejects: a file that remains is deleted by the next call. */
async function deleteMatchingFiles(directory: string, namePattern: RegExp): Promise<void> {
  const names = await readdir(directory).catch((): string[] => []);
  await Promise.allSettled(
    names.filter((name) => namePattern.test(name)).map((name) => unlink(`${directory}/${name}`)),
  );
}

/** Deletes the copies of radiographs that the camera, the picker and the cropper write. */
export async function deleteTemporaryImages(): Promise<void> {
  const directories = [
    TEMPORARY_DIRECTORY,
    `${TEMPORARY_DIRECTORY}/react-native-image-crop-picker`,
    // The Android cropper writes its downscaled output to the app's external directory.
    ...(Platform.OS === "android" ? [`${ExternalDirectoryPath}/Pictures`] : []),
  ];
  await Promise.all(directories.map((directory) => deleteMatchingFiles(directory, IMAGE_NAME)));
}

export function deleteTemporaryPdfs(): Promise<void> {
  return deleteMatchingFiles(TEMPORARY_DIRECTORY, PDF_NAME);
}

/** Call only at launch, when no temporary file is in use. */
export async function deleteTemporaryFiles(): Promise<void> {
  await Promise.all([
    deleteTemporaryImages(),
    deleteTemporaryPdfs(),
    deleteMatchingFiles(TEMPORARY_DIRECTORY, PARTIAL_DOWNLOAD_NAME),
  ]);
}
