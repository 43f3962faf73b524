import type { ReactElement } from "react";
import { StyleSheet, View, type DimensionValue, type ViewProps } from "react-native";
import { AppText } from "../../../components/app-text";
import { cornerRadius, palette, space } from "../../../theme/tokens";
import type { ScoreRange } from "../../breeds/domain/bands";
import { SCORES, type ScoreKind } from "../domain/scores";

const TRACK_HEIGHT = 14;
const MARKER_HEIGHT = 24;
const NUMERAL_WIDTH = 32;
const GRADUATIONS: Record<ScoreKind, { tickStep: number; numeralStep: number }> = {
  vhs: { tickStep: 1, numeralStep: 2 },
  vlas: { tickStep: 0.5, numeralStep: 1 },
};

interface ScoreScaleProps {
  kind: ScoreKind;
  score: number | null;
  previousScore: number | null;
  band: ScoreRange;
}

/** Decorative for screen readers: the text around it states the same values. */
export function ScoreScale({ kind, score, previousScore, band }: ScoreScaleProps): ReactElement {
  const { minimum, maximum } = SCORES[kind];
  const { tickStep, numeralStep } = GRADUATIONS[kind];
  const getFraction = (value: number): number =>
    Math.min(Math.max((value - minimum) / (maximum - minimum), 0), 1);
  const getOffset = (value: number): DimensionValue => `${getFraction(value) * 100}%`;
  const listValues = (step: number): number[] =>
    Array.from({ length: (maximum - minimum) / step + 1 }, (_, index) => minimum + index * step);

  return (
    <View aria-hidden>
      <View style={styles.track} />
      <View style={styles.axis}>
        <View
          style={[
            styles.band,
            { left: getOffset(band.low), right: `${(1 - getFraction(band.high)) * 100}%` },
          ]}
        />
        {listValues(tickStep).map((value) => (
          <View key={value} style={[styles.tick, { left: getOffset(value) }]} />
        ))}
        {previousScore !== null && (
          <PreviousMarker style={[styles.previousPosition, { left: getOffset(previousScore) }]} />
        )}
        {score !== null && <View style={[styles.marker, { left: getOffset(score) }]} />}
      </View>
      <View style={styles.numerals}>
        {listValues(numeralStep).map((value) => (
          <AppText
            key={value}
            variant="caption"
            color="mutedText"
            align="center"
            maxFontSizeMultiplier={1.3}
            style={styles.numeral}
          >
            {value}
          </AppText>
        ))}
      </View>
    </View>
  );
}

export function PreviousMarker({ style }: Pick<ViewProps, "style">): ReactElement {
  return <View style={[styles.previousMarker, style]} />;
}

const styles = StyleSheet.create({
  track: {
    position: "absolute",
    left: 0,
    right: 0,
    top: (MARKER_HEIGHT - TRACK_HEIGHT) / 2,
    height: TRACK_HEIGHT,
    borderRadius: cornerRadius.round,
    backgroundColor: palette.fill,
  },
  axis: { height: MARKER_HEIGHT, marginHorizontal: space.sm },
  band: {
    position: "absolute",
    top: (MARKER_HEIGHT - TRACK_HEIGHT) / 2,
    height: TRACK_HEIGHT,
    backgroundColor: palette.cardOutline,
  },
  tick: {
    position: "absolute",
    top: (MARKER_HEIGHT - 6) / 2,
    width: 1,
    height: 6,
    marginLeft: -0.5,
    backgroundColor: palette.fieldOutline,
  },
  numerals: { flexDirection: "row", justifyContent: "space-between", marginHorizontal: space.sm },
  // No net width, so that each numeral is centred on its tick.
  numeral: { width: NUMERAL_WIDTH, marginHorizontal: -NUMERAL_WIDTH / 2 },
  marker: {
    position: "absolute",
    width: 5,
    height: MARKER_HEIGHT,
    marginLeft: -2.5,
    borderRadius: cornerRadius.round,
    backgroundColor: palette.text,
  },
  previousMarker: {
    width: 10,
    height: 10,
    borderWidth: 2,
    borderColor: palette.secondaryText,
    borderRadius: cornerRadius.round,
    backgroundColor: palette.card,
  },
  previousPosition: { position: "absolute", top: (MARKER_HEIGHT - 10) / 2, marginLeft: -5 },
});
