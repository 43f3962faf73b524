import { useState, type ReactElement } from "react";
import { Pressable, StyleSheet, useWindowDimensions, View } from "react-native";
import Svg, { Path, Text } from "react-native-svg";
import { BottomSheet } from "../../../components/bottom-sheet";
import { formatCalendarDate } from "../../../core/calendar-date";
import { useMainNavigation } from "../../../navigation/routes";
import { cornerRadius, fontFamily, heights, palette } from "../../../theme/tokens";
import type { ScoreRange } from "../../breeds/domain/bands";
import { StudyCard } from "../../measurements/components/study-card";
import { describeStudy } from "../../measurements/components/study-summary";
import type { Measurement } from "../../measurements/domain/measurement";
import { SCORES, type ScoreKind } from "../../measurements/domain/scores";
import { buildChart } from "../domain/chart";
import { buildTouchColumns } from "../domain/touch-columns";

const HEIGHT = 164;
const FONT_SIZE = 12;
const MAX_FONT_SCALE = 1.3;

interface TrendChartProps {
  /** Newest first. */
  studies: Measurement[];
  kind: ScoreKind;
  band: ScoreRange;
}

/** A press opens the study under it, or lists the studies that are too close to tell apart. */
export function TrendChart({ studies, kind, band }: TrendChartProps): ReactElement {
  const navigation = useMainNavigation();
  const fontSize = FONT_SIZE * Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const [width, setWidth] = useState(0);
  const [listedStudies, setListedStudies] = useState<Measurement[] | null>(null);
  const chart = width > 0 && buildChart(studies, kind, band, { width, height: HEIGHT, fontSize });

  function openStudy(study: Measurement): void {
    setListedStudies(null);
    navigation.navigate("Study", { measurementId: study.id });
  }

  return (
    <View
      testID={`${kind}-chart`}
      style={styles.chart}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      {chart && (
        <>
          <Svg aria-hidden width={width} height={HEIGHT} style={styles.drawing}>
            {chart.paths.map((path, index) => (
              <Path key={index} strokeLinejoin="round" {...path} />
            ))}
            {chart.labels.map(({ text, anchor, ...attributes }, index) => (
              <Text
                key={index}
                textAnchor={anchor}
                fontFamily={fontFamily.bodyStrong}
                fontSize={fontSize}
                {...attributes}
              >
                {text}
              </Text>
            ))}
          </Svg>
          {buildTouchColumns(chart.points, width, heights.touchTarget).map((column) => (
            <Pressable
              key={column.left}
              role="button"
              aria-label={`${SCORES[kind].label} chart: ${describeStudies(column.studies)}`}
              onPress={() =>
                column.studies.length === 1
                  ? openStudy(column.studies[0]!)
                  : setListedStudies(column.studies)
              }
              style={({ pressed }) => [
                styles.column,
                { left: column.left, width: column.right - column.left },
                pressed && styles.pressed,
              ]}
            />
          ))}
        </>
      )}
      {listedStudies && (
        <BottomSheet title="Choose a study" onClose={() => setListedStudies(null)}>
          {listedStudies.map((study) => (
            <StudyCard key={study.id} study={study} onPress={() => openStudy(study)} />
          ))}
        </BottomSheet>
      )}
    </View>
  );
}

function describeStudies(studies: Measurement[]): string {
  if (studies.length === 1) {
    return describeStudy(studies[0]!);
  }
  const dates = new Set([studies.at(-1)!.studyDate, studies[0]!.studyDate]);
  return `${studies.length} studies, ${[...dates].map(formatCalendarDate).join(" to ")}`;
}

const styles = StyleSheet.create({
  chart: { height: HEIGHT },
  drawing: { position: "absolute" },
  column: { position: "absolute", height: HEIGHT, borderRadius: cornerRadius.field },
  pressed: { backgroundColor: palette.accent, opacity: 0.15 },
});
