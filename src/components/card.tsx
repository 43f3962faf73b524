import type { ReactElement } from "react";
import { Pressable, StyleSheet, View, type ViewProps } from "react-native";
import { cornerRadius, palette, space } from "../theme/tokens";

export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  return <View style={[styles.card, style]} {...viewProps} />;
}

interface PressableCardProps extends ViewProps {
  /** Read by screen readers instead of the card's children. */
  label: string;
  onPress: () => void;
}

export function PressableCard({
  label,
  onPress,
  style,
  ...viewProps
}: PressableCardProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.card, style, pressed && styles.pressed]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    gap: space.md,
    padding: space.lg,
    backgroundColor: palette.card,
    borderWidth: 1,
    borderColor: palette.cardOutline,
    borderRadius: cornerRadius.card,
  },
  pressed: { backgroundColor: palette.pressed },
});
