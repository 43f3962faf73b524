import { useState, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from "react-native-gesture-handler";
import Animated, {
  useAnimatedReaction,
  useAnimatedStyle,
  withTiming,
  type SharedValue,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import type { Size } from "../../../core/services/media";
import type { StudyImage } from "../../measurements/domain/measurement";
import type { Placement } from "../domain/placement";
import { DOUBLE_TAP_SCALE, panZoom, scaleZoom, type Zoom } from "../domain/zoom";
import { RadiographCanvas } from "./radiograph-canvas";

const MAX_TAP_DISTANCE = 16;

interface ZoomableRadiographProps {
  image: StudyImage;
  viewport: Size;
  placement: Placement;
  /** The pannable size at scale 1, in points. */
  content: Size;
  /** Views that share one value zoom and pan together. */
  zoom: SharedValue<Zoom>;
  isOverlayVisible: boolean;
}

export function ZoomableRadiograph({
  content,
  zoom,
  ...canvasProps
}: ZoomableRadiographProps): ReactElement {
  const area = { viewport: canvasProps.viewport, content };

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      "worklet";
      const current = zoom.get();
      zoom.set(scaleZoom(current, current.scale * scaleChange, { x: focalX, y: focalY }, area));
    },
  });
  const pan = usePanGesture({
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) => {
      "worklet";
      zoom.set(panZoom(zoom.get(), { x: changeX, y: changeY }, area));
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: MAX_TAP_DISTANCE,
    onActivate: ({ x, y }) => {
      "worklet";
      const current = zoom.get();
      const targetScale = current.scale > 1 ? 1 : DOUBLE_TAP_SCALE;
      zoom.set(withTiming({ ...scaleZoom(current, targetScale, { x, y }, area) }));
    },
  });
  const gesture = useSimultaneousGestures(pinch, pan, doubleTap);

  const zoomStyle = useAnimatedStyle(() => {
    const { x, y, scale } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  // The overlay redraws its line widths at whole zoom steps, not on every frame.
  const [zoomStep, setZoomStep] = useState(1);
  useAnimatedReaction(
    () => Math.floor(zoom.get().scale),
    (step, previousStep) => {
      if (step !== previousStep) {
        scheduleOnRN(setZoomStep, step);
      }
    },
  );

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.fill}>
        <Animated.View style={[styles.fill, zoomStyle]}>
          <RadiographCanvas {...canvasProps} zoomScale={zoomStep} />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
