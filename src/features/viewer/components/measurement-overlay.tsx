import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import Svg, { Circle, G, Polyline, Text } from "react-native-svg";
import type { Point } from "../../../core/api/types";
import { fontFamily, palette } from "../../../theme/tokens";
import type { StudyImage } from "../../measurements/domain/measurement";
import type { Placement } from "../domain/placement";
import { getSpineAxis, getVertebraMarks } from "../domain/spine";

const LABEL_SIZE = 12;
/** The minimum length, in points, of a vertebra that gets its own label. */
const LABEL_SPACING = 22;

interface MeasurementOverlayProps {
  image: StudyImage;
  placement: Placement;
  /** The zoom on top of `placement`. Lines keep their width on screen. */
  zoomScale: number;
}

/** Fills its parent, which has the image's proportions, and draws in image pixels. */
export function MeasurementOverlay({
  image,
  placement,
  zoomScale,
}: MeasurementOverlayProps): ReactElement {
  const { landmarks, spineLengths } = image;
  const pixelsPerPoint = 1 / (placement.scale * zoomScale);
  const marks = getVertebraMarks(landmarks);
  const labelInterval = Math.ceil(
    (LABEL_SPACING * pixelsPerPoint) / getSpineAxis(landmarks).vertebraLength,
  );
  const axes = [
    {
      color: palette.shortAxis,
      ends: [landmarks.shortA, landmarks.shortB],
      spineLine: spineLengths.shortAxis,
    },
    {
      color: palette.atrialLine,
      ends: [landmarks.laCarina, landmarks.laCaudal],
      spineLine: spineLengths.leftAtrium,
    },
    {
      color: palette.longAxis,
      ends: [landmarks.carinaVentral, landmarks.apex],
      spineLine: spineLengths.longAxis,
    },
  ];
  // The inverse of the placement, so that a label is upright and measured in points.
  const labelTransform = `rotate(${(-placement.rotation * 180) / Math.PI}) scale(${pixelsPerPoint} ${
    placement.isFlipped ? -pixelsPerPoint : pixelsPerPoint
  })`;

  return (
    <Svg
      testID="measurement-overlay"
      width="100%"
      height="100%"
      viewBox={`0 0 ${image.width} ${image.height}`}
      style={StyleSheet.absoluteFill}
    >
      {marks.map(({ tick, label }, index) => (
        <G key={index}>
          <CasedLine points={tick} color={palette.onDark} width={1.2 * pixelsPerPoint} />
          {label && index % labelInterval === 0 && (
            <G transform={`translate(${label.position.x} ${label.position.y}) ${labelTransform}`}>
              <CasedLabel text={label.text} />
            </G>
          )}
        </G>
      ))}
      {axes.map(({ color, ends, spineLine }) => (
        <G key={color}>
          <CasedLine points={spineLine} color={color} width={2 * pixelsPerPoint} />
          <CasedLine points={ends} color={color} width={2 * pixelsPerPoint} />
          {ends.map(({ x, y }, index) => (
            <Circle
              key={index}
              cx={x}
              cy={y}
              r={4 * pixelsPerPoint}
              fill={color}
              stroke={palette.dark}
              strokeWidth={1.2 * pixelsPerPoint}
            />
          ))}
        </G>
      ))}
    </Svg>
  );
}

interface CasedLineProps {
  points: Point[];
  color: string;
  width: number;
}

function CasedLine({ points, color, width }: CasedLineProps): ReactElement {
  const coordinates = points.map(({ x, y }) => `${x},${y}`).join(" ");
  return (
    <G fill="none" strokeLinecap="round" strokeLinejoin="round">
      <Polyline points={coordinates} stroke={palette.dark} strokeWidth={2 * width} />
      <Polyline points={coordinates} stroke={color} strokeWidth={width} />
    </G>
  );
}

function CasedLabel({ text }: { text: string }): ReactElement {
  const textProps = {
    y: LABEL_SIZE / 3,
    fontFamily: fontFamily.bodyStrong,
    fontSize: LABEL_SIZE,
    textAnchor: "middle",
  } as const;
  return (
    <>
      <Text {...textProps} stroke={palette.dark} strokeWidth={3} strokeLinejoin="round">
        {text}
      </Text>
      <Text {...textProps} fill={palette.onDark}>
        {text}
      </Text>
    </>
  );
}
