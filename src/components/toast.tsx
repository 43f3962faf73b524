import CircleCheck from "lucide-react-native/icons/circle-check";
import {
  createContext,
  useCallback,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useRequiredContext } from "../core/use-required-context";
import { cornerRadius, heights, palette, space } from "../theme/tokens";
import { AppText } from "./app-text";

const TOAST_DURATION_MS = 3000;

type ShowToast = (message: string) => void;

const ToastContext = createContext<ShowToast | null>(null);

/** For confirmations only. A failure must stay on screen, so it uses `Notice`. */
export function useShowToast(): ShowToast {
  return useRequiredContext(ToastContext, "ToastContext");
}

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  // An object, so that showing the same message again restarts the timer.
  const [toast, setToast] = useState<{ message: string } | null>(null);

  const showToast = useCallback((message: string) => {
    setToast({ message });
    AccessibilityInfo.announceForAccessibility(message);
  }, []);

  useEffect(() => {
    if (toast === null) {
      return;
    }
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <View style={[styles.layer, { bottom: insets.bottom + heights.tabBar + space.xxl }]}>
          <View style={styles.toast}>
            <CircleCheck size={20} color={palette.shortAxis} />
            <AppText variant="label" color="onDark" style={styles.message}>
              {toast.message}
            </AppText>
          </View>
        </View>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: "absolute",
    left: space.lg,
    right: space.lg,
    alignItems: "center",
    pointerEvents: "none",
  },
  toast: {
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    backgroundColor: palette.darkRaised,
    borderRadius: cornerRadius.control,
  },
  message: { flexShrink: 1 },
});
