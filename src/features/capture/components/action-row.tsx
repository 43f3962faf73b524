import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Button, type ButtonProps } from "../../../components/button";
import { space } from "../../../theme/tokens";

interface ActionRowProps {
  secondary: ButtonProps;
  primary: ButtonProps;
}

/** A footer's two buttons. They stack, with `primary` on top, when large text does not fit a row. */
export function ActionRow({ secondary, primary }: ActionRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <Button {...secondary} style={styles.secondary} />
      <Button {...primary} style={styles.primary} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap-reverse", gap: space.sm },
  secondary: { flexGrow: 1, maxWidth: "100%" },
  primary: { flexGrow: 4, maxWidth: "100%" },
});
