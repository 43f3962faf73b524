import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { cornerRadius, heights, palette, space, typography } from "../theme/tokens";
import { AppText } from "./app-text";

export interface FieldFrameProps {
  label: string;
  isOptional?: boolean;
  hint?: string;
  error?: string;
}

/** A form control with its label above, and its error or hint below. */
export function FieldFrame({
  label,
  isOptional = false,
  hint,
  error,
  children,
}: FieldFrameProps & { children: ReactNode }): ReactElement {
  return (
    <View style={styles.frame}>
      <View style={styles.labelRow}>
        <AppText variant="label">{label}</AppText>
        {isOptional && (
          <AppText variant="caption" color="mutedText">
            Optional
          </AppText>
        )}
      </View>
      {children}
      {error ? (
        <AppText role="alert" variant="captionStrong" color="error">
          {error}
        </AppText>
      ) : null}
      {hint && !error ? (
        <AppText variant="caption" color="mutedText">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

export const fieldStyles = StyleSheet.create({
  box: {
    minHeight: heights.field,
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingLeft: space.md,
    backgroundColor: palette.fill,
    borderWidth: 1,
    borderColor: palette.fieldOutline,
    borderRadius: cornerRadius.field,
  },
  focusedBox: { backgroundColor: palette.card, borderColor: palette.action },
  invalidBox: { borderColor: palette.error },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: heights.field - 2,
    paddingLeft: 0,
    paddingRight: space.md,
    paddingVertical: space.sm,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: palette.text,
    // `focusedBox` shows the focus.
    outlineStyle: "solid",
    outlineWidth: 0,
  },
});

const styles = StyleSheet.create({
  frame: { gap: space.xs },
  labelRow: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: space.sm },
});
