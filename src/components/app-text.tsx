import type { ReactElement } from "react";
import { Text, type TextProps } from "react-native";
import { MAX_FONT_SCALE, palette, typography, type PaletteColor } from "../theme/tokens";

interface AppTextProps extends TextProps {
  variant?: keyof typeof typography;
  color?: PaletteColor;
  align?: "left" | "center" | "right";
}

export function AppText({
  variant = "body",
  color = "text",
  align,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[typography[variant], { color: palette[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}
