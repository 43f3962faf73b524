import { CameraRoll } from "@react-native-camera-roll/camera-roll";
import { rethrowMediaError } from "./native-errors";

export async function saveImage(uri: string): Promise<void> {
  await CameraRoll.saveAsset(uri, { type: "photo" }).catch(rethrowMediaError);
}
