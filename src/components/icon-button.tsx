import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { Pressable, StyleSheet } from "react-native";
import { cornerRadius, DISABLED_OPACITY, heights, palette } from "../theme/tokens";

const VARIANTS = {
  plain: { icon: palette.text, background: "transparent", pressed: palette.pressed },
  onDark: { icon: palette.onDark, background: palette.darkRaised, pressed: palette.darkPressed },
};

interface IconButtonProps {
  icon: LucideIcon;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  isDisabled?: boolean;
}

export function IconButton({
  icon: Icon,
  label,
  onPress,
  variant = "plain",
  isDisabled = false,
}: IconButtonProps): ReactElement {
  const colors = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        { backgroundColor: pressed ? colors.pressed : colors.background },
        isDisabled && styles.disabled,
      ]}
    >
      <Icon size={22} color={colors.icon} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: heights.touchTarget,
    height: heights.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: cornerRadius.round,
  },
  disabled: { opacity: DISABLED_OPACITY },
});
