import Check from "lucide-react-native/icons/check";
import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { AppText } from "../../../components/app-text";
import { Card } from "../../../components/card";
import { cornerRadius, palette, space } from "../../../theme/tokens";
import { DRAWING_HEIGHT, DRAWING_WIDTH, TipDrawing, type PhotoFault } from "./tip-drawing";

const MIN_TEXT_WIDTH = 110;

export interface Tip {
  fault: PhotoFault;
  title: string;
  message: string;
}

function Example({ fault }: { fault: PhotoFault | null }): ReactElement {
  const Icon = fault === null ? Check : X;
  return (
    <View style={styles.example}>
      <View style={styles.drawing}>
        <TipDrawing fault={fault} />
      </View>
      <View style={[styles.badge, { backgroundColor: fault ? palette.error : palette.success }]}>
        <Icon size={12} strokeWidth={3.5} color={palette.onAction} />
      </View>
    </View>
  );
}

export function TipCard({ fault, title, message }: Tip): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <Card style={styles.card}>
      <View aria-hidden style={styles.examples}>
        <Example fault={null} />
        <Example fault={fault} />
      </View>
      <View style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        <AppText variant="caption" color="secondaryText">
          {message}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", padding: space.md },
  examples: { width: "50%", flexDirection: "row", gap: space.sm },
  example: { flex: 1, aspectRatio: DRAWING_WIDTH / DRAWING_HEIGHT },
  drawing: { position: "absolute", inset: 0, overflow: "hidden", borderRadius: space.sm },
  badge: {
    position: "absolute",
    right: -space.xs,
    bottom: -space.xs,
    padding: 3,
    borderWidth: 2,
    borderColor: palette.card,
    borderRadius: cornerRadius.round,
  },
  text: { flexGrow: 1, flexShrink: 1, gap: 2 },
});
