import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../../components/app-text";
import { ProgressBar } from "../../../components/progress-bar";
import { space } from "../../../theme/tokens";
import type { Counter, Quota } from "../domain/quota";

function UsageMeter({ label, counter }: { label: string; counter: Counter }): ReactElement {
  const { used, limit } = counter;
  return (
    <View style={styles.meter}>
      <View style={styles.labelRow}>
        <AppText variant="label">{label}</AppText>
        <AppText color="secondaryText">
          {limit === null ? `${used} used` : `${used} of ${limit} used`}
        </AppText>
      </View>
      {limit !== null && <ProgressBar label={`${label} used`} fraction={used / limit} />}
    </View>
  );
}

/** A counter without a limit has no bar. */
export function UsageMeters({ quota }: { quota: Quota }): ReactElement {
  return (
    <>
      <UsageMeter label="Previews" counter={quota.previews} />
      <UsageMeter label="Saves" counter={quota.saves} />
    </>
  );
}

const styles = StyleSheet.create({
  meter: { gap: space.xs },
  labelRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "space-between",
    columnGap: space.md,
  },
});
