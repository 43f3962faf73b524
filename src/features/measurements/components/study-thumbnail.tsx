import PencilLine from "lucide-react-native/icons/pencil-line";
import ImageIcon from "lucide-react-native/icons/image";
import type { ReactElement } from "react";
import { Image, StyleSheet, View } from "react-native";
import { cornerRadius, palette } from "../../../theme/tokens";
import { useImageUri } from "../store/measurement-queries";

export const THUMBNAIL_SIZE = 52;

/** `imageId` is null for a manual entry. */
export function StudyThumbnail({ imageId }: { imageId: string | null }): ReactElement {
  return (
    <View aria-hidden style={styles.tile}>
      {imageId === null ? (
        <PencilLine size={22} color={palette.mutedText} />
      ) : (
        <RadiographThumbnail imageId={imageId} />
      )}
    </View>
  );
}

function RadiographThumbnail({ imageId }: { imageId: string }): ReactElement | null {
  const { data: uri, isPending } = useImageUri(imageId, "thumbnail");
  if (isPending) {
    return null;
  }
  return uri ? (
    <Image accessibilityIgnoresInvertColors source={{ uri }} style={styles.image} />
  ) : (
    <ImageIcon size={22} color={palette.mutedText} />
  );
}

const styles = StyleSheet.create({
  tile: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    backgroundColor: palette.fill,
    borderRadius: cornerRadius.field,
  },
  image: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE },
});
