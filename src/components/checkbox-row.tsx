import Check from "lucide-react-native/icons/check";
import type { ReactElement, ReactNode } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { cornerRadius, heights, palette, space } from "../theme/tokens";
import { AppText } from "./app-text";

interface CheckboxRowProps {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
  /** Shown instead of `label`, which screen readers still read. */
  children?: ReactNode;
}

export function CheckboxRow({
  label,
  isChecked,
  onChange,
  children,
}: CheckboxRowProps): ReactElement {
  return (
    <Pressable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      <View style={[styles.box, isChecked && styles.checkedBox]}>
        {isChecked && <Check size={16} strokeWidth={3} color={palette.onAction} />}
      </View>
      <View style={styles.content}>{children ?? <AppText>{label}</AppText>}</View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: heights.field,
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    padding: space.md,
    backgroundColor: palette.card,
    borderWidth: 1,
    borderColor: palette.cardOutline,
    borderRadius: cornerRadius.control,
  },
  pressed: { backgroundColor: palette.pressed },
  box: {
    width: 24,
    height: 24,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 2,
    borderColor: palette.fieldOutline,
    borderRadius: 7,
  },
  checkedBox: { backgroundColor: palette.action, borderColor: palette.action },
  content: { flex: 1 },
});
