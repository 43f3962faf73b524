import ChevronDown from "lucide-react-native/icons/chevron-down";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { SharedValue } from "react-native-reanimated";
import { Button } from "../../../components/button";
import { Tag } from "../../../components/tag";
import { formatCalendarDate } from "../../../core/calendar-date";
import { space } from "../../../theme/tokens";
import type { StudyImage } from "../../measurements/domain/measurement";
import { getWarning } from "../../measurements/domain/result";
import type { ImagedStudy } from "../domain/comparison";
import { alignBySpine } from "../domain/placement";
import type { Zoom } from "../domain/zoom";
import { Viewport } from "./viewport";
import { ZoomableRadiograph } from "./zoomable-radiograph";

interface ComparedStudyProps {
  study: ImagedStudy;
  comparedImages: StudyImage[];
  zoom: SharedValue<Zoom>;
  isOverlayVisible: boolean;
  onReplace: () => void;
}

export function ComparedStudy({
  study,
  comparedImages,
  zoom,
  isOverlayVisible,
  onReplace,
}: ComparedStudyProps): ReactElement {
  const warning = getWarning(study.analysis);
  return (
    <View style={styles.fill}>
      <Viewport style={styles.fill}>
        {(viewport) => (
          <ZoomableRadiograph
            image={study.image}
            viewport={viewport}
            placement={alignBySpine(study.image, comparedImages, viewport)}
            content={viewport}
            zoom={zoom}
            isOverlayVisible={isOverlayVisible}
          />
        )}
      </Viewport>
      <View style={styles.controls}>
        {warning && <Tag icon={TriangleAlert} tone="warning" label={warning.title} />}
        <Button
          label={formatCalendarDate(study.studyDate)}
          icon={ChevronDown}
          variant="onDark"
          isCompact
          onPress={onReplace}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // The aligned heart never reaches the bottom right corner, which shows the abdomen.
  controls: {
    position: "absolute",
    left: space.sm,
    right: space.sm,
    bottom: space.sm,
    alignItems: "flex-end",
    gap: space.xs,
    pointerEvents: "box-none",
  },
});
