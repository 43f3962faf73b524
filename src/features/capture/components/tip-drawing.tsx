import type { ReactElement } from "react";
import Svg, { Circle, G, Path, Polygon, Rect } from "react-native-svg";
import { palette } from "../../../theme/tokens";
import {
  BODY_PATH,
  HEART_PATH,
  LUNG_PATH,
  SPINOUS_PATH,
  THORAX_HEIGHT,
  THORAX_WIDTH,
  VERTEBRA_RECTANGLES,
} from "./thorax-paths";

export type PhotoFault = "glare" | "offCenter" | "tilt" | "flash";

export const DRAWING_WIDTH = 520;
export const DRAWING_HEIGHT = 440;

const CENTERED = "translate(60 62)";

function Thorax(): ReactElement {
  return (
    <>
      <Path d={BODY_PATH} fill={palette.fieldOutline} />
      <Path d={LUNG_PATH} fill={palette.darkRaised} />
      <Path d={HEART_PATH} fill={palette.secondaryOnDark} />
      <Path d={SPINOUS_PATH} stroke={palette.secondaryOnDark} strokeWidth={6} />
      {VERTEBRA_RECTANGLES.map((rectangle) => (
        <Rect key={rectangle.x} {...rectangle} fill={palette.onDark} />
      ))}
    </>
  );
}

const FRAME = { fill: palette.black, stroke: palette.secondaryOnDark, strokeWidth: 14 };

function Radiograph({ transform }: { transform: string }): ReactElement {
  return (
    <G transform={transform}>
      <Rect x={-6} y={-6} width={THORAX_WIDTH + 12} height={THORAX_HEIGHT + 12} rx={8} {...FRAME} />
      <Thorax />
    </G>
  );
}

function Scene({ fault }: { fault: PhotoFault | null }): ReactElement {
  switch (fault) {
    case null:
      return <Radiograph transform={CENTERED} />;
    case "offCenter":
      return <Radiograph transform="translate(230 -120) scale(1.35)" />;
    case "tilt":
      return (
        <>
          <Polygon points="120,130 420,30 420,410 120,320" strokeLinejoin="round" {...FRAME} />
          <G transform="translate(128 134) scale(0.71 0.74) skewY(-6)">
            <Thorax />
          </G>
        </>
      );
    case "glare":
      return (
        <>
          <Rect width={DRAWING_WIDTH} height={DRAWING_HEIGHT} fill={palette.secondaryOnDark} />
          <Radiograph transform={CENTERED} />
          <Path
            d="M230 0h140L170 440H30ZM400 0h50L250 440h-50Z"
            fill={palette.onDark}
            opacity={0.7}
          />
        </>
      );
    case "flash":
      return (
        <>
          <Radiograph transform={CENTERED} />
          {[150, 110, 75, 55].map((radius) => (
            <Circle key={radius} cx={250} cy={220} r={radius} fill={palette.onDark} opacity={0.4} />
          ))}
          <Path
            d="M250 60q14 146 160 160-146 14-160 160-14-146-160-160 146-14 160-160"
            fill={palette.onDark}
          />
        </>
      );
  }
}

/** A photo of a radiograph with `fault`, or a good photo when `fault` is null. */
export function TipDrawing({ fault }: { fault: PhotoFault | null }): ReactElement {
  return (
    <Svg width="100%" height="100%" viewBox={`0 0 ${DRAWING_WIDTH} ${DRAWING_HEIGHT}`}>
      <Rect width={DRAWING_WIDTH} height={DRAWING_HEIGHT} fill={palette.dark} />
      <Scene fault={fault} />
    </Svg>
  );
}
