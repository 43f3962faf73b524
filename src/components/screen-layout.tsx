import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useIsFocused } from "@react-navigation/native";
import { useContext, type ReactElement, type ReactNode } from "react";
import { KeyboardAvoidingView, ScrollView, StatusBar, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { palette, space } from "../theme/tokens";
import { TopBar, type TopBarProps } from "./top-bar";

interface ScreenLayoutProps extends Omit<TopBarProps, "title"> {
  /** Without it the screen has no top bar. */
  title?: string;
  /** Pinned below the content and above the keyboard. */
  footer?: ReactNode;
  /** Pass false when `children` scroll themselves, as a `FlatList` does, or fill the screen. */
  isScrollable?: boolean;
  children: ReactNode;
}

/** The frame of every screen: status bar, safe areas, top bar, keyboard avoidance and footer. */
export function ScreenLayout({
  title,
  footer,
  isScrollable = true,
  isDark = false,
  children,
  ...topBarProps
}: ScreenLayoutProps): ReactElement {
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = hasTabBar ? 0 : insets.bottom;

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, isDark && styles.darkScreen]}>
      {isFocused && <StatusBar barStyle={isDark ? "light-content" : "dark-content"} />}
      {title === undefined ? (
        <View style={{ height: insets.top }} />
      ) : (
        <TopBar title={title} isDark={isDark} {...topBarProps} />
      )}
      <View style={[styles.body, !footer && { paddingBottom: bottomInset }]}>
        {isScrollable ? (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        ) : (
          children
        )}
      </View>
      {footer ? (
        <View
          style={[
            styles.footer,
            !isDark && styles.lightFooter,
            { paddingBottom: Math.max(bottomInset, space.md) },
          ]}
        >
          {footer}
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: palette.page },
  darkScreen: { backgroundColor: palette.dark },
  body: { flex: 1 },
  content: { flexGrow: 1, gap: space.lg, padding: space.lg, paddingBottom: space.xxl },
  footer: { gap: space.sm, paddingHorizontal: space.lg, paddingTop: space.md },
  lightFooter: {
    backgroundColor: palette.card,
    borderTopWidth: 1,
    borderTopColor: palette.cardOutline,
  },
});
