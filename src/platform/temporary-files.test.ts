import { setPlatform } from "../../test/native-platform";
import { listPaths, writeFiles } from "../../test/fakes/native-fs";
import { deleteTemporaryFiles, deleteTemporaryImages } from "./temporary-files";

test("deletes every copy that the Android libraries write", async () => {
  setPlatform("android");
  writeFiles(
    "/app/tmp/rn_image_picker_lib_temp_1.webp",
    "/app/tmp/VisionCamera_2.jpg",
    "/app/tmp/nitro_image_3.jpg",
    "/app/tmp/react-native-image-crop-picker/4.jpg",
    "/external/files/Pictures/5.jpg",
  );
  await deleteTemporaryImages();
  expect(listPaths()).toEqual([]);
});

test("deletes every copy that the iOS libraries write", async () => {
  writeFiles("/app/tmp/1.png", "/app/tmp/2.jpeg", "/app/tmp/react-native-image-crop-picker/3.jpg");
  await deleteTemporaryImages();
  expect(listPaths()).toEqual([]);
});

test("deleting images keeps a running download and a shared PDF", async () => {
  writeFiles("/app/tmp/1.download", "/app/tmp/Report.pdf");
  await deleteTemporaryImages();
  expect(listPaths()).toEqual(["/app/tmp/1.download", "/app/tmp/Report.pdf"]);
});

test("the launch cleanup keeps only the system's files", async () => {
  writeFiles("/app/tmp/1.download", "/app/tmp/Report.pdf", "/app/tmp/2.jpg", "/app/tmp/WebView");
  await deleteTemporaryFiles();
  expect(listPaths()).toEqual(["/app/tmp/WebView"]);
});
