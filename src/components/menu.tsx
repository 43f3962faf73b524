import type { LucideIcon } from "lucide-react-native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { Children, type ReactElement, type ReactNode } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { heights, palette, space } from "../theme/tokens";
import { AppText } from "./app-text";
import { Card } from "./card";

/** A card of rows with separators between them. */
export function MenuGroup({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card style={styles.group}>
      {Children.map(Children.toArray(children), (row, index) => (
        <View style={index > 0 && styles.separated}>{row}</View>
      ))}
    </Card>
  );
}

interface MenuRowProps {
  label: string;
  description?: string;
  value?: string;
  icon?: LucideIcon;
  /** A control or tag at the end of the row. */
  trailing?: ReactNode;
  onPress?: () => void;
  isDestructive?: boolean;
}

export function MenuRow({
  label,
  description,
  value,
  icon: Icon,
  trailing,
  onPress,
  isDestructive = false,
}: MenuRowProps): ReactElement {
  const content = (
    <>
      {Icon && <Icon size={20} color={isDestructive ? palette.error : palette.action} />}
      <View style={styles.texts}>
        <View style={styles.labelRow}>
          <AppText
            variant="bodyStrong"
            color={isDestructive ? "error" : "text"}
            style={styles.text}
          >
            {label}
          </AppText>
          {value !== undefined && (
            <AppText color="secondaryText" style={styles.text}>
              {value}
            </AppText>
          )}
        </View>
        {description !== undefined && (
          <AppText variant="caption" color="mutedText">
            {description}
          </AppText>
        )}
      </View>
      {trailing}
    </>
  );

  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      {content}
      {!isDestructive && <ChevronRight size={18} color={palette.mutedText} />}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  group: { gap: 0, padding: 0, overflow: "hidden" },
  separated: { borderTopWidth: 1, borderTopColor: palette.actionTint },
  row: {
    minHeight: heights.button,
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  pressed: { backgroundColor: palette.pressed },
  texts: { flex: 1 },
  labelRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: space.md,
  },
  text: { maxWidth: "100%" },
});
