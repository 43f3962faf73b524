import Share from "react-native-share";
import type { ShareSheet } from "../core/services/device";

export const shareSheet: ShareSheet = {
  async shareText(text) {
    await Share.open({ message: text, failOnCancel: false });
  },
  async sharePdf(uri) {
    await Share.open({ url: uri, type: "application/pdf", failOnCancel: false });
  },
};
