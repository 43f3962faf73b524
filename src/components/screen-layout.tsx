import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useIsFocused } from "@react-navigation/native";
import { useContext, useState, type ReactElement, type ReactNode } from "react";
import { KeyboardAvoidingView, StatusBar, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { palette, space } from "../theme/tokens";
import { FormScrollView } from "./form-scroll-view";
import { TopBar, type TopBarProps } from "./top-bar";

/** The scroll offset at which a heading at the top of the content is no longer visible. */
const TITLE_SWAP_OFFSET = 48;

interface ScreenLayoutProps extends Omit<TopBarProps, "title"> {
  /** Without it the screen has no top bar. */
  title?: string;
  /** Replaces `title` once the heading that starts the content has scrolled away. */
  scrolledTitle?: string;
  /** Pinned below the content and above the keyboard. */
  footer?: ReactNode;
  /** Pass false when `children` scroll themselves, as a `FlatList` does, or fill the screen. */
  isScrollable?: boolean;
  children: ReactNode;
}

/** The frame of every screen: status bar, safe areas, top bar, keyboard avoidance and footer. */
export function ScreenLayout({
  title,
  scrolledTitle,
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
  const [isScrolled, setIsScrolled] = useState(false);

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, isDark && styles.darkScreen]}>
      {isFocused && <StatusBar barStyle={isDark ? "light-content" : "dark-content"} />}
      {title === undefined ? (
        <View style={{ height: insets.top }} />
      ) : (
        <TopBar
          title={isScrolled ? (scrolledTitle ?? title) : title}
          isDark={isDark}
          {...topBarProps}
        />
      )}
      <View style={[styles.body, !footer && { paddingBottom: bottomInset }]}>
        {isScrollable ? (
          <FormScrollView
            onScroll={({ nativeEvent }) =>
              setIsScrolled(nativeEvent.contentOffset.y > TITLE_SWAP_OFFSET)
            }
            contentContainerStyle={styles.content}
          >
            {children}
          </FormScrollView>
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
