/**
 * react-native-web with the phone's text size setting, which it lacks. The preview build resolves
 * the app's imports of `react-native` to this module.
 */
import type { ReactElement } from "react";
import {
  StyleSheet,
  Text as WebText,
  TextInput as WebTextInput,
  useWindowDimensions as useWebWindowDimensions,
  type ScaledSize,
  type TextInputProps,
  type TextProps,
} from "react-native";
import { create } from "zustand";

export * from "react-native";

const useFontScale = create<number>(() => 1);

export function setFontScale(fontScale: number): void {
  useFontScale.setState(fontScale);
}

function useScaledStyle({
  style,
  allowFontScaling = true,
  maxFontSizeMultiplier,
}: Pick<TextProps, "style" | "allowFontScaling" | "maxFontSizeMultiplier">): TextProps["style"] {
  const scale = Math.min(useFontScale(), maxFontSizeMultiplier || Infinity);
  if (scale === 1 || !allowFontScaling) {
    return style;
  }
  const { fontSize, lineHeight } = StyleSheet.flatten([style]);
  return [
    style,
    { fontSize: fontSize && fontSize * scale, lineHeight: lineHeight && lineHeight * scale },
  ];
}

export function Text(props: TextProps): ReactElement {
  return <WebText {...props} style={useScaledStyle(props)} />;
}

export function TextInput(props: TextInputProps): ReactElement {
  return <WebTextInput {...props} style={useScaledStyle(props)} />;
}

export function useWindowDimensions(): ScaledSize {
  return { ...useWebWindowDimensions(), fontScale: useFontScale() };
}
