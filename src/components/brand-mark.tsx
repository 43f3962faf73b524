import type { ReactElement } from "react";
import Svg, { Path, Rect } from "react-native-svg";
import {
  MARK_BACKGROUND_COLOR,
  MARK_CORNER_RADIUS,
  MARK_PATHS,
  MARK_VIEW_BOX_SIZE,
} from "../theme/brand-mark-paths";

/** The app icon: a measured heart under four vertebrae. It is decorative, so it has no label. */
export function BrandMark({ size }: { size: number }): ReactElement {
  return (
    <Svg
      width={size}
      height={size}
      viewBox={`0 0 ${MARK_VIEW_BOX_SIZE} ${MARK_VIEW_BOX_SIZE}`}
      aria-hidden
    >
      <Rect
        width={MARK_VIEW_BOX_SIZE}
        height={MARK_VIEW_BOX_SIZE}
        rx={MARK_CORNER_RADIUS}
        fill={MARK_BACKGROUND_COLOR}
      />
      {MARK_PATHS.map(({ data, color }) => (
        <Path key={color} d={data} fill={color} fillRule="evenodd" />
      ))}
    </Svg>
  );
}
