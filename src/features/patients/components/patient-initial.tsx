import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../../components/app-text";
import { cornerRadius, palette } from "../../../theme/tokens";
import { THUMBNAIL_SIZE } from "../../measurements/components/study-thumbnail";

export function PatientInitial({ name }: { name: string }): ReactElement {
  // Destructuring reads a code point, so a surrogate pair stays whole.
  const [initial] = name;
  return (
    <View aria-hidden style={styles.tile}>
      <AppText variant="subtitle" color="action" allowFontScaling={false}>
        {initial?.toUpperCase()}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: palette.actionTint,
    borderRadius: cornerRadius.field,
  },
});
