import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../../components/app-text";
import { BrandMark } from "../../../components/brand-mark";
import { palette, space } from "../../../theme/tokens";

const MARK_SIZE = 72;

export function BrandCard(): ReactElement {
  return (
    <View style={styles.card}>
      <BrandMark size={MARK_SIZE} />
      <View style={styles.texts}>
        <AppText variant="title" color="onDark">
          Vertecor
        </AppText>
        <AppText color="secondaryOnDark">VHS and VLAS from a dog's chest radiograph</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.lg,
    paddingHorizontal: space.lg,
    paddingVertical: space.xl,
    backgroundColor: palette.text,
    borderRadius: space.xl,
  },
  texts: { flex: 1, gap: space.xs },
});
