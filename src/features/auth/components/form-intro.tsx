import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../../components/app-text";
import { space } from "../../../theme/tokens";

export function FormIntro({ title, message }: { title: string; message?: string }): ReactElement {
  return (
    <View style={styles.intro}>
      <AppText role="heading" variant="subtitle">
        {title}
      </AppText>
      {message !== undefined && <AppText color="secondaryText">{message}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({ intro: { gap: space.xs, marginTop: space.xs } });
