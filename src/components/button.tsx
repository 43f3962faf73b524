import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import {
  ActivityIndicator,
  Pressable,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import {
  cornerRadius,
  DISABLED_OPACITY,
  heights,
  palette,
  space,
  type PaletteColor,
} from "../theme/tokens";
import { AppText } from "./app-text";

interface VariantColors {
  label: PaletteColor;
  pressed: PaletteColor;
  background?: PaletteColor;
  outline?: PaletteColor;
}

const VARIANTS = {
  primary: { label: "onAction", background: "action", pressed: "actionPressed" },
  secondary: { label: "action", background: "card", pressed: "pressed", outline: "cardOutline" },
  plain: { label: "action", pressed: "pressed" },
  destructive: { label: "onAction", background: "error", pressed: "errorPressed" },
  plainDestructive: { label: "error", pressed: "errorTint" },
  onDark: { label: "onDark", background: "darkRaised", pressed: "darkPressed" },
} satisfies Record<string, VariantColors>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
  isCompact?: boolean;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = "primary",
  icon: Icon,
  isCompact = false,
  isDisabled = false,
  isBusy = false,
  style,
}: ButtonProps): ReactElement {
  const colors: VariantColors = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        isCompact && styles.compact,
        colors.background && { backgroundColor: palette[colors.background] },
        colors.outline && { borderWidth: 1, borderColor: palette[colors.outline] },
        pressed && { backgroundColor: palette[colors.pressed] },
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={palette[colors.label]} />
      ) : (
        Icon && <Icon size={isCompact ? 18 : 20} color={palette[colors.label]} />
      )}
      <AppText
        variant={isCompact ? "label" : "heading"}
        color={colors.label}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: heights.button,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: cornerRadius.control,
  },
  compact: { minHeight: heights.touchTarget, paddingHorizontal: space.md },
  disabled: { opacity: DISABLED_OPACITY },
  label: { flexShrink: 1 },
});
