import ChevronLeft from "lucide-react-native/icons/chevron-left";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { heights, palette, space } from "../theme/tokens";
import { AppText } from "./app-text";
import { IconButton } from "./icon-button";

/** Titles stay on one line and scale less than body text, as in the system's own bars. */
const TITLE_MAX_FONT_SCALE = 1.4;

export interface TopBarProps {
  title: string;
  subtitle?: string;
  /** Without it the bar belongs to a tab's root screen and shows a large title. */
  onBack?: () => void;
  action?: ReactNode;
  isDark?: boolean;
}

export function TopBar({
  title,
  subtitle,
  onBack,
  action,
  isDark = false,
}: TopBarProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View style={[{ paddingTop: insets.top }, onBack && !isDark && styles.outlined]}>
      <View style={[styles.row, !onBack && styles.rootRow]}>
        {onBack && (
          <IconButton
            icon={ChevronLeft}
            label="Back"
            onPress={onBack}
            variant={isDark ? "onDark" : "plain"}
          />
        )}
        <View style={onBack ? styles.title : styles.rootTitle}>
          <AppText
            role="heading"
            variant={onBack ? "heading" : "title"}
            color={isDark ? "onDark" : "text"}
            align={onBack ? "center" : "left"}
            numberOfLines={1}
            maxFontSizeMultiplier={TITLE_MAX_FONT_SCALE}
          >
            {title}
          </AppText>
          {subtitle !== undefined && (
            <AppText
              variant="caption"
              color={isDark ? "secondaryOnDark" : "secondaryText"}
              align="center"
              numberOfLines={1}
              maxFontSizeMultiplier={TITLE_MAX_FONT_SCALE}
            >
              {subtitle}
            </AppText>
          )}
        </View>
        <View style={styles.action}>{action}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  outlined: {
    backgroundColor: palette.card,
    borderBottomWidth: 1,
    borderBottomColor: palette.cardOutline,
  },
  row: {
    minHeight: heights.topBar,
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingHorizontal: space.sm,
  },
  // With large text the action wraps below the title.
  rootRow: {
    flexWrap: "wrap",
    alignContent: "center",
    paddingHorizontal: space.lg,
    paddingTop: space.sm,
  },
  title: { flex: 1 },
  rootTitle: { flexGrow: 1, flexShrink: 1 },
  action: { minWidth: heights.touchTarget, flexDirection: "row", justifyContent: "flex-end" },
});
