import type { LucideIcon } from "lucide-react-native";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Info from "lucide-react-native/icons/info";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { getErrorMessage } from "../core/errors";
import { cornerRadius, palette, space, tones, type Tone } from "../theme/tokens";
import { AppText } from "./app-text";

const TONE_ICONS: Record<Tone, LucideIcon> = {
  info: Info,
  neutral: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  error: CircleAlert,
};

interface NoticeProps {
  tone: Tone;
  message: string;
  title?: string;
  icon?: LucideIcon;
  /** Actions below the message. */
  children?: ReactNode;
}

/** A tinted inline message. */
export function Notice({ tone, message, title, icon, children }: NoticeProps): ReactElement {
  const { foreground, background } = tones[tone];
  const Icon = icon ?? TONE_ICONS[tone];
  const isAlert = tone === "error" || tone === "warning";
  return (
    <View
      role={isAlert ? "alert" : undefined}
      aria-live={isAlert ? "polite" : undefined}
      style={[styles.notice, { backgroundColor: palette[background] }]}
    >
      <Icon size={20} color={palette[foreground]} />
      <View style={styles.content}>
        {title !== undefined && (
          <AppText variant="label" color={foreground}>
            {title}
          </AppText>
        )}
        <AppText color={foreground} style={styles.message}>
          {message}
        </AppText>
        {children ? <View style={styles.actions}>{children}</View> : null}
      </View>
    </View>
  );
}

/** Shows the user's text for `error`, or nothing while it is null. */
export function ErrorNotice({ error }: { error: unknown }): ReactElement | null {
  return error ? <Notice tone="error" message={getErrorMessage(error)} /> : null;
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: "row",
    gap: space.md,
    padding: space.md,
    borderRadius: cornerRadius.control,
  },
  content: { flex: 1 },
  message: { fontSize: 15, lineHeight: 20 },
  actions: { flexDirection: "row", flexWrap: "wrap", gap: space.sm, marginTop: space.sm },
});
