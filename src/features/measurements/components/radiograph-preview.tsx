import Maximize2 from "lucide-react-native/icons/maximize-2";
import type { ReactElement } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { AppText } from "../../../components/app-text";
import { IconButton } from "../../../components/icon-button";
import { useMainNavigation } from "../../../navigation/routes";
import { cornerRadius, palette, space } from "../../../theme/tokens";
import { useGalleryControls } from "../../viewer/components/gallery-controls";
import { RadiographCanvas } from "../../viewer/components/radiograph-canvas";
import { Viewport } from "../../viewer/components/viewport";
import { fitAnatomy } from "../../viewer/domain/placement";
import type { Analysis, StudyImage } from "../domain/measurement";
import { formatAxisLength } from "../domain/result";
import { formatScore } from "../domain/scores";

interface RadiographPreviewProps {
  image: StudyImage;
  analysis: Analysis;
  vlas: number | null;
}

/** Its negative margins cancel the top and side padding of the parent `ScreenLayout`. */
export function RadiographPreview({ image, analysis, vlas }: RadiographPreviewProps): ReactElement {
  const navigation = useMainNavigation();
  const gallery = useGalleryControls(image.id, "overlay");
  const openViewer = (): void => navigation.navigate("Viewer", { image });
  const legend = [
    {
      color: palette.longAxis,
      label: "Long axis",
      value: formatAxisLength(analysis.longAxisVertebrae),
    },
    {
      color: palette.shortAxis,
      label: "Short axis",
      value: formatAxisLength(analysis.shortAxisVertebrae),
    },
    { color: palette.atrialLine, label: "Atrium", value: formatScore(vlas) },
  ];

  return (
    <>
      <View style={styles.preview}>
        <View>
          <Pressable accessible={false} tabIndex={-1} onPress={openViewer}>
            <Viewport style={styles.viewport}>
              {(viewport) => (
                <RadiographCanvas
                  image={image}
                  viewport={viewport}
                  placement={fitAnatomy(image, viewport)}
                />
              )}
            </Viewport>
          </Pressable>
          <View style={styles.buttons}>
            {gallery.saveButton}
            <IconButton
              icon={Maximize2}
              label="Full-screen"
              variant="onDark"
              onPress={openViewer}
            />
          </View>
        </View>
        <View style={styles.legend}>
          {legend.map(({ color, label, value }) => (
            <View key={label} style={styles.legendItem}>
              <View style={[styles.swatch, { backgroundColor: color }]} />
              <AppText variant="caption" color="secondaryOnDark">
                {label}{" "}
                <AppText variant="captionStrong" color="onDark">
                  {value}
                </AppText>
              </AppText>
            </View>
          ))}
        </View>
      </View>
      {gallery.notice}
    </>
  );
}

const styles = StyleSheet.create({
  preview: { marginTop: -space.lg, marginHorizontal: -space.lg, backgroundColor: palette.dark },
  viewport: { aspectRatio: 13 / 10 },
  buttons: { position: "absolute", right: space.sm, bottom: space.sm, gap: space.sm },
  legend: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: space.xs,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  legendItem: { flexDirection: "row", alignItems: "center", gap: space.xs },
  swatch: { width: 8, height: 8, borderRadius: cornerRadius.round },
});
