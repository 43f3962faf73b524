import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { AppText } from "../../../components/app-text";
import { space } from "../../../theme/tokens";
import type { Measurement } from "../../measurements/domain/measurement";
import { formatTrendNote } from "../domain/changes";
import { listChartedKinds } from "../domain/chart";
import {
  buildLegendMarker,
  LEGEND_MARKER_SIZE,
  listMarkerTypes,
  MARKER_LABELS,
} from "../domain/markers";
import { TrendCard } from "./trend-card";

interface TrendChartsProps {
  /** Newest first and not empty. */
  studies: Measurement[];
  breed: string | null;
}

export function TrendCharts({ studies, breed }: TrendChartsProps): ReactElement {
  return (
    <>
      <View aria-hidden style={styles.legend}>
        {listMarkerTypes(studies).map((type) => (
          <View key={type} style={styles.legendItem}>
            <Svg width={LEGEND_MARKER_SIZE} height={LEGEND_MARKER_SIZE}>
              <Path strokeLinejoin="round" {...buildLegendMarker(type)} />
            </Svg>
            <AppText variant="caption" color="secondaryText">
              {MARKER_LABELS[type]}
            </AppText>
          </View>
        ))}
      </View>
      {listChartedKinds(studies).map((kind) => (
        <TrendCard key={kind} studies={studies} kind={kind} breed={breed} />
      ))}
      <AppText variant="caption" color="secondaryText" style={styles.note}>
        {formatTrendNote(studies)}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: "row", flexWrap: "wrap", columnGap: space.md },
  legendItem: { flexDirection: "row", alignItems: "center", gap: space.xs },
  note: { marginBottom: space.sm },
});
