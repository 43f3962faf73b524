import { useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { ToastProvider } from "./components/toast";
import { ServicesContext, type Services } from "./core/services/services";
import { SessionStoreContext } from "./features/auth/store/session-context";
import { createSessionStore } from "./features/auth/store/session-store";
import { useSessionLifecycle } from "./features/auth/store/use-session-lifecycle";
import { useScheduledErasures } from "./features/settings/store/account-deletion";
import { CrashBoundary } from "./navigation/crash-boundary";
import { SessionRoot } from "./navigation/session-root";
import { palette } from "./theme/tokens";

export function App({ services }: { services: Services }): ReactElement {
  const [sessionStore] = useState(() => createSessionStore(services));

  useSessionLifecycle(sessionStore, services.network);
  useScheduledErasures(services);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <SessionStoreContext value={sessionStore}>
            <ToastProvider>
              <CrashBoundary>
                <SessionRoot />
              </CrashBoundary>
            </ToastProvider>
          </SessionStoreContext>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: palette.page },
});
