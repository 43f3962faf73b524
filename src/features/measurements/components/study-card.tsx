import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { PressableCard } from "../../../components/card";
import { space } from "../../../theme/tokens";
import type { Measurement } from "../domain/measurement";
import { describeStudy, StudySummary } from "./study-summary";

export function StudyCard({
  study,
  onPress,
}: {
  study: Measurement;
  onPress: () => void;
}): ReactElement {
  return (
    <PressableCard label={describeStudy(study)} onPress={onPress} style={styles.card}>
      <StudySummary measurement={study} />
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.md },
});
