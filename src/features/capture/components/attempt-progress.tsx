import Circle from "lucide-react-native/icons/circle";
import CircleCheck from "lucide-react-native/icons/circle-check";
import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { AppText } from "../../../components/app-text";
import { ProgressBar } from "../../../components/progress-bar";
import { palette, space } from "../../../theme/tokens";
import type { Progress } from "../domain/capture";

const STAGES: { stage: Progress["stage"]; label: string }[] = [
  { stage: "uploading", label: "Uploading the image" },
  { stage: "measuring", label: "Measuring VHS and VLAS" },
  { stage: "downloading", label: "Getting the result" },
];

const ICON_SIZE = 22;

export function AttemptProgress({ progress }: { progress: Progress }): ReactElement {
  const currentIndex = STAGES.findIndex(({ stage }) => stage === progress.stage);
  const fraction = progress.stage === "uploading" ? progress.fraction : 1;
  return (
    <View style={styles.stages}>
      <ProgressBar label="Upload progress" fraction={fraction} isDark />
      {STAGES.map(({ stage, label }, index) => (
        <View
          key={stage}
          accessible
          aria-label={`${label}: ${describeStep(index - currentIndex)}`}
          style={styles.row}
        >
          <View aria-hidden style={styles.icon}>
            {index < currentIndex && <CircleCheck size={ICON_SIZE} color={palette.shortAxis} />}
            {index === currentIndex && <ActivityIndicator color={palette.longAxis} />}
            {index > currentIndex && <Circle size={ICON_SIZE} color={palette.fieldOutline} />}
          </View>
          <AppText
            variant={index === currentIndex ? "bodyStrong" : "body"}
            color={index === currentIndex ? "onDark" : "secondaryOnDark"}
            style={styles.label}
          >
            {label}
          </AppText>
          {stage === "uploading" && (
            <AppText variant="number" color="secondaryOnDark">
              {Math.round(fraction * 100)}%
            </AppText>
          )}
        </View>
      ))}
    </View>
  );
}

/** `offset` is the step's index minus the current step's. */
function describeStep(offset: number): string {
  if (offset === 0) {
    return "in progress";
  }
  return offset < 0 ? "done" : "waiting";
}

const styles = StyleSheet.create({
  stages: { gap: space.md },
  row: { flexDirection: "row", alignItems: "center", gap: space.md },
  icon: { width: ICON_SIZE, alignItems: "center" },
  label: { flex: 1 },
});
