import ImageOff from "lucide-react-native/icons/image-off";
import type { ReactElement } from "react";
import { Image, PixelRatio, StyleSheet, View } from "react-native";
import { AppText } from "../../../components/app-text";
import type { Size } from "../../../core/services/media";
import { palette, space } from "../../../theme/tokens";
import type { StudyImage } from "../../measurements/domain/measurement";
import { useImageUri } from "../../measurements/store/measurement-queries";
import type { Placement } from "../domain/placement";
import { MeasurementOverlay } from "./measurement-overlay";

interface RadiographCanvasProps {
  image: StudyImage;
  viewport: Size;
  placement: Placement;
  isOverlayVisible?: boolean;
  zoomScale?: number;
}

/** The radiograph and its overlay in one layer, so that no transform can separate them. */
export function RadiographCanvas({
  image,
  viewport,
  placement,
  isOverlayVisible = true,
  zoomScale = 1,
}: RadiographCanvasProps): ReactElement | null {
  const { data: uri, isPending } = useImageUri(image.id, "original");
  if (isPending) {
    return null;
  }
  if (!uri) {
    return (
      <View style={styles.missingImage}>
        <ImageOff size={28} color={palette.secondaryOnDark} />
        <AppText color="secondaryOnDark" align="center">
          This image has not reached this phone yet. Cloud sync downloads it.
        </AppText>
      </View>
    );
  }

  // The layer has one device pixel per image pixel; a smaller one would be decoded at its own size.
  const pixelRatio = PixelRatio.get();
  const [width, height] = [image.width / pixelRatio, image.height / pixelRatio];
  const scale = placement.scale * pixelRatio;
  return (
    <View
      accessible
      role="img"
      aria-label={isOverlayVisible ? "Radiograph with measurement lines" : "Radiograph"}
      style={{
        position: "absolute",
        left: (viewport.width - width) / 2,
        top: (viewport.height - height) / 2,
        width,
        height,
        pointerEvents: "none",
        transform: [
          { scaleX: scale },
          { scaleY: placement.isFlipped ? -scale : scale },
          { rotate: `${placement.rotation}rad` },
          { translateX: width / 2 - placement.anchor.x / pixelRatio },
          { translateY: height / 2 - placement.anchor.y / pixelRatio },
        ],
      }}
    >
      <Image source={{ uri }} accessibilityIgnoresInvertColors style={{ width, height }} />
      {isOverlayVisible && (
        <MeasurementOverlay image={image} placement={placement} zoomScale={zoomScale} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  missingImage: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
    paddingHorizontal: 64,
  },
});
