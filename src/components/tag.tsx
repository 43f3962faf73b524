import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { cornerRadius, palette, space, tones, type Tone } from "../theme/tokens";
import { AppText } from "./app-text";

interface TagProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
}

export function Tag({ label, tone = "neutral", icon: Icon }: TagProps): ReactElement {
  const { foreground, background } = tones[tone];
  return (
    <View style={[styles.tag, { backgroundColor: palette[background] }]}>
      {Icon && <Icon size={13} color={palette[foreground]} />}
      <AppText variant="captionStrong" color={foreground} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: cornerRadius.field,
  },
  label: { flexShrink: 1 },
});
