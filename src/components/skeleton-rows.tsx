import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { cornerRadius, palette, space } from "../theme/tokens";
import { Card } from "./card";

export function SkeletonRows({ rowCount = 4 }: { rowCount?: number }): ReactElement {
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.list}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} style={styles.row}>
          <View style={styles.tile} />
          <View style={styles.lines}>
            <View style={[styles.line, styles.longLine]} />
            <View style={[styles.line, styles.shortLine]} />
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.sm },
  row: { flexDirection: "row", alignItems: "center", padding: space.md },
  tile: { width: 52, height: 52, borderRadius: cornerRadius.field, backgroundColor: palette.fill },
  lines: { flex: 1, gap: space.sm },
  line: { height: 12, borderRadius: cornerRadius.round, backgroundColor: palette.fill },
  longLine: { width: "65%" },
  shortLine: { width: "40%" },
});
