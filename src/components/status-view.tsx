import type { LucideIcon } from "lucide-react-native";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { getErrorMessage, NetworkError } from "../core/errors";
import { palette, space, tones, type Tone } from "../theme/tokens";
import { AppText } from "./app-text";
import { Button } from "./button";

interface StatusViewProps {
  icon: LucideIcon;
  title: string;
  message: string;
  tone?: Tone;
  isDark?: boolean;
  /** Actions below the message. */
  children?: ReactNode;
}

/** The centred empty, error, denied or locked state of a screen. */
export function StatusView({
  icon: Icon,
  title,
  message,
  tone = "info",
  isDark = false,
  children,
}: StatusViewProps): ReactElement {
  const { foreground, background } = tones[tone];
  return (
    <View style={styles.view}>
      <View style={[styles.tile, { backgroundColor: palette[isDark ? "darkRaised" : background] }]}>
        <Icon size={30} strokeWidth={1.75} color={palette[isDark ? "onDark" : foreground]} />
      </View>
      <AppText role="heading" variant="subtitle" color={isDark ? "onDark" : "text"} align="center">
        {title}
      </AppText>
      <AppText color={isDark ? "secondaryOnDark" : "secondaryText"} align="center">
        {message}
      </AppText>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

interface LoadErrorViewProps {
  title: string;
  error: unknown;
  onRetry: () => void;
}

export function LoadErrorView({ title, error, onRetry }: LoadErrorViewProps): ReactElement {
  const isNetworkError = error instanceof NetworkError;
  return (
    <StatusView
      icon={isNetworkError ? WifiOff : CircleAlert}
      tone={isNetworkError ? "warning" : "error"}
      title={title}
      message={getErrorMessage(error)}
    >
      <Button label="Try again" onPress={onRetry} />
    </StatusView>
  );
}

const styles = StyleSheet.create({
  view: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
    padding: space.lg,
  },
  tile: {
    width: 68,
    height: 68,
    alignItems: "center",
    justifyContent: "center",
    marginBottom: space.sm,
    borderRadius: 20,
  },
  actions: { width: "100%", maxWidth: 280, gap: space.sm, marginTop: space.md },
});
