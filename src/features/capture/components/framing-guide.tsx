import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { G, Path, Rect } from "react-native-svg";
import { palette } from "../../../theme/tokens";
import {
  DIAPHRAGM_PATH,
  HEART_PATH,
  SPINOUS_PATH,
  STERNUM_PATH,
  THORAX_HEIGHT,
  THORAX_WIDTH,
  TRACHEA_PATH,
  VERTEBRA_RECTANGLES,
} from "./thorax-paths";

/** The marks are inset, so a radiograph that fills them keeps its edges in the photo. */
const MARGIN = 18;
const VIEW_BOX = `${-MARGIN} ${-MARGIN} ${THORAX_WIDTH + 2 * MARGIN} ${THORAX_HEIGHT + 2 * MARGIN}`;
const CORNERS_PATH =
  `M0 40V10q0-10 10-10h30M${THORAX_WIDTH} 40V10q0-10-10-10h-30` +
  `M0 ${THORAX_HEIGHT - 40}v30q0 10 10 10h30` +
  `M${THORAX_WIDTH} ${THORAX_HEIGHT - 40}v30q0 10-10 10h-30`;

function ThoraxOutline(): ReactElement {
  return (
    <>
      {VERTEBRA_RECTANGLES.map((rectangle) => (
        <Rect key={rectangle.x} {...rectangle} />
      ))}
      <Path d={SPINOUS_PATH + TRACHEA_PATH + HEART_PATH} />
      <Path d={DIAPHRAGM_PATH + STERNUM_PATH} strokeDasharray="7 8" />
    </>
  );
}

/** Overlays the live view. Each line has a dark casing, so it shows on a bright light box too. */
export function FramingGuide(): ReactElement {
  return (
    <View aria-hidden style={styles.guide}>
      <Svg width="100%" height="100%" viewBox={VIEW_BOX}>
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <G stroke={palette.dark} strokeOpacity={0.35} strokeWidth={4}>
            <ThoraxOutline />
            <Path d={CORNERS_PATH} strokeWidth={7} />
          </G>
          <G stroke={palette.onDark} strokeOpacity={0.8} strokeWidth={1.6}>
            <ThoraxOutline />
          </G>
          <Path d={CORNERS_PATH} stroke={palette.longAxis} strokeWidth={4} />
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  guide: { position: "absolute", inset: 0, pointerEvents: "none" },
});
