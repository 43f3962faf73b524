import Check from "lucide-react-native/icons/check";
import type { ReactElement } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { cornerRadius, heights, palette, space } from "../theme/tokens";
import { AppText } from "./app-text";
import { FieldFrame } from "./field-frame";

interface ChipGroupProps<Value extends string> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A single choice among a few options. */
export function ChipGroup<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChipGroupProps<Value>): ReactElement {
  return (
    <FieldFrame label={label}>
      <View role="radiogroup" aria-label={label} style={styles.group}>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Pressable
              key={option.value}
              role="radio"
              aria-label={option.label}
              aria-checked={isSelected}
              onPress={() => onChange(option.value)}
              style={({ pressed }) => [
                styles.chip,
                pressed && styles.pressed,
                isSelected && styles.selected,
              ]}
            >
              {isSelected && <Check size={16} color={palette.onAction} />}
              <AppText variant="label" color={isSelected ? "onAction" : "text"}>
                {option.label}
              </AppText>
            </Pressable>
          );
        })}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  chip: {
    minHeight: heights.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    paddingHorizontal: space.lg,
    backgroundColor: palette.card,
    borderWidth: 1,
    borderColor: palette.fieldOutline,
    borderRadius: cornerRadius.round,
  },
  pressed: { backgroundColor: palette.pressed },
  selected: { backgroundColor: palette.action, borderColor: palette.action },
});
