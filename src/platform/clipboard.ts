import SystemClipboard from "@react-native-clipboard/clipboard";
import type { Clipboard } from "../core/services/device";

export const clipboard: Clipboard = {
  copyText: async (text) => SystemClipboard.setString(text),
};
