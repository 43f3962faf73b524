import type { ReactElement } from "react";
import { Image, StyleSheet } from "react-native";
import { cornerRadius, palette } from "../../../theme/tokens";
import { THUMBNAIL_SIZE } from "../../measurements/components/study-thumbnail";
import { useCaptureImageUri } from "../store/capture-context";

/** Scales the original down, because a capture has no thumbnail file before its result. */
export function CaptureThumbnail({ captureId }: { captureId: string }): ReactElement {
  const uri = useCaptureImageUri(captureId);
  return (
    <Image
      aria-hidden
      accessibilityIgnoresInvertColors
      source={{ uri }}
      resizeMethod="resize"
      style={styles.image}
    />
  );
}

const styles = StyleSheet.create({
  image: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    backgroundColor: palette.dark,
    borderRadius: cornerRadius.field,
  },
});
