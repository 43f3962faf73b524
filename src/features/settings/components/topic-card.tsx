import type { LucideIcon } from "lucide-react-native";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "../../../components/app-text";
import { Card } from "../../../components/card";
import { palette, space, type PaletteColor } from "../../../theme/tokens";

interface TopicCardProps {
  icon: LucideIcon;
  title: string;
  statements: readonly string[];
  color?: PaletteColor;
}

/** A heading with a bulleted list. */
export function TopicCard({
  icon: Icon,
  title,
  statements,
  color = "action",
}: TopicCardProps): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Icon size={20} color={palette[color]} />
        <AppText role="heading" variant="heading" style={styles.text}>
          {title}
        </AppText>
      </View>
      {statements.map((statement) => (
        <View key={statement} style={styles.statement}>
          <AppText aria-hidden color={color} align="center" style={styles.bullet}>
            •
          </AppText>
          <AppText color="secondaryText" style={styles.text}>
            {statement}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm },
  header: { flexDirection: "row", alignItems: "center", gap: space.sm },
  statement: { flexDirection: "row", gap: space.sm },
  bullet: { width: 20 },
  text: { flex: 1 },
});
