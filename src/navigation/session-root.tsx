import { DefaultTheme, NavigationContainer, type Theme } from "@react-navigation/native";
import type { ReactElement } from "react";
import { AccountProvider } from "../account/account-provider";
import { QueryProvider } from "../core/query-provider";
import { useSessionStore } from "../features/auth/store/session-context";
import { CaptureProvider } from "../features/capture/store/capture-provider";
import { SyncProvider } from "../features/sync/store/sync-provider";
import { palette } from "../theme/tokens";
import { AuthNavigator } from "./auth-navigator";
import { MainNavigator } from "./main-navigator";

const NAVIGATION_THEME: Theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: palette.page, primary: palette.action },
};

/** Shows the screens of the current session, with a fresh query cache for each. */
export function SessionRoot(): ReactElement | null {
  const session = useSessionStore((state) => state.session);

  if (session.status === "restoring") {
    return null;
  }
  if (session.status === "signedOut") {
    return (
      <QueryProvider key={session.cause}>
        <NavigationContainer theme={NAVIGATION_THEME}>
          <AuthNavigator />
        </NavigationContainer>
      </QueryProvider>
    );
  }
  return (
    <QueryProvider key={session.token}>
      <AccountProvider session={session}>
        <SyncProvider>
          <NavigationContainer theme={NAVIGATION_THEME}>
            <CaptureProvider>
              <MainNavigator />
            </CaptureProvider>
          </NavigationContainer>
        </SyncProvider>
      </AccountProvider>
    </QueryProvider>
  );
}
