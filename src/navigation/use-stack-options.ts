import type { NativeStackNavigationOptions } from "@react-navigation/native-stack";
import { useReducedMotion } from "react-native-reanimated";
import { palette } from "../theme/tokens";

/** `ScreenLayout` draws the top bar, so the stack draws no header. */
export function useStackOptions(): NativeStackNavigationOptions {
  return {
    headerShown: false,
    animation: useReducedMotion() ? "fade" : "default",
    contentStyle: { backgroundColor: palette.page },
  };
}
