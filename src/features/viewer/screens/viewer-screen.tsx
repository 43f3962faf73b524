import X from "lucide-react-native/icons/x";
import { useState, type ReactElement } from "react";
import { StatusBar, StyleSheet, View } from "react-native";
import { useSharedValue } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { IconButton } from "../../../components/icon-button";
import type { MainScreenProps } from "../../../navigation/routes";
import { space } from "../../../theme/tokens";
import { useGalleryControls } from "../components/gallery-controls";
import { OverlayToggle } from "../components/overlay-toggle";
import { Viewport } from "../components/viewport";
import { ZoomableRadiograph } from "../components/zoomable-radiograph";
import { fitImage } from "../domain/placement";
import { INITIAL_ZOOM } from "../domain/zoom";

export function ViewerScreen({ route, navigation }: MainScreenProps<"Viewer">): ReactElement {
  const { image } = route.params;
  const insets = useSafeAreaInsets();
  const zoom = useSharedValue(INITIAL_ZOOM);
  const [isOverlayVisible, setIsOverlayVisible] = useState(true);
  const gallery = useGalleryControls(image.id, isOverlayVisible ? "overlay" : "original");

  return (
    <View style={styles.fill}>
      <StatusBar barStyle="light-content" />
      <Viewport style={styles.fill}>
        {(viewport) => {
          const placement = fitImage(image, viewport);
          return (
            <ZoomableRadiograph
              image={image}
              viewport={viewport}
              placement={placement}
              content={{
                width: image.width * placement.scale,
                height: image.height * placement.scale,
              }}
              zoom={zoom}
              isOverlayVisible={isOverlayVisible}
            />
          );
        }}
      </Viewport>
      <View style={[styles.bar, styles.controls, { top: insets.top + space.sm }]}>
        <View style={styles.closeButton}>
          <IconButton icon={X} label="Close" variant="onDark" onPress={navigation.goBack} />
        </View>
        <OverlayToggle isVisible={isOverlayVisible} onChange={setIsOverlayVisible} />
        {gallery.saveButton}
      </View>
      <View style={[styles.bar, { bottom: insets.bottom + space.lg }]}>{gallery.notice}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  bar: { position: "absolute", left: space.lg, right: space.lg, pointerEvents: "box-none" },
  controls: { flexDirection: "row", gap: space.sm },
  closeButton: { marginRight: "auto" },
});
