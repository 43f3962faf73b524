import { useEffect, useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { ToastProvider } from "./components/toast";
import { ServicesContext, type Services } from "./core/services/services";
import { SessionStoreContext } from "./features/auth/store/session-context";
import { createSessionStore } from "./features/auth/store/session-store";
import { SessionRoot } from "./navigation/session-root";
import { palette } from "./theme/tokens";

export function App({ services }: { services: Services }): ReactElement {
  const [sessionStore] = useState(() => createSessionStore(services));

  useEffect(() => {
    void sessionStore.getState().restoreSession();
  }, [sessionStore]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <SessionStoreContext value={sessionStore}>
            <ToastProvider>
              <SessionRoot />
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
