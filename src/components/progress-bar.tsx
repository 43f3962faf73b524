import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { cornerRadius, palette } from "../theme/tokens";

interface ProgressBarProps {
  /** Read by screen readers. */
  label: string;
  /** From 0 to 1. */
  fraction: number;
  isDark?: boolean;
}

export function ProgressBar({ label, fraction, isDark = false }: ProgressBarProps): ReactElement {
  const percent = Math.round(Math.min(fraction, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, isDark && styles.darkTrack]}
    >
      <View style={[styles.bar, isDark && styles.darkBar, { width: `${percent}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 8,
    overflow: "hidden",
    borderRadius: cornerRadius.round,
    backgroundColor: palette.fill,
  },
  darkTrack: { backgroundColor: palette.darkRaised },
  bar: { height: "100%", borderRadius: cornerRadius.round, backgroundColor: palette.accent },
  darkBar: { backgroundColor: palette.longAxis },
});
