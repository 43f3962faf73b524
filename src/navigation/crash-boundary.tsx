import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactElement, ReactNode } from "react";
import { ErrorBoundary, type FallbackProps } from "react-error-boundary";
import { SignedInSessionContext } from "../account/account-context";
import { QueryProvider } from "../core/query-provider";
import { useSessionStore } from "../features/auth/store/session-context";
import { describeCrash } from "../features/problem-reports/domain/problem-report";
import { CrashScreen } from "../features/problem-reports/screens/crash-screen";
import {
  ReportProblemScreen,
  type ReportSubject,
} from "../features/problem-reports/screens/report-problem-screen";
import { useStackOptions } from "./use-stack-options";

const Stack = createNativeStackNavigator<{ Crash: undefined; ReportProblem: ReportSubject }>();

/** It replaces the whole tree, so it has its own providers and uses no local database. */
function CrashNavigator({ error, resetErrorBoundary }: FallbackProps): ReactElement {
  const session = useSessionStore(({ session }) =>
    session.status === "signedIn" ? session : null,
  );
  return (
    <QueryProvider>
      <SignedInSessionContext value={session}>
        <NavigationContainer>
          <Stack.Navigator screenOptions={useStackOptions()}>
            <Stack.Screen name="Crash">
              {({ navigation }) => (
                <CrashScreen
                  error={error}
                  isSignedIn={session !== null}
                  onRetry={resetErrorBoundary}
                  onReport={() =>
                    navigation.navigate("ReportProblem", { crash: describeCrash(error) })
                  }
                />
              )}
            </Stack.Screen>
            <Stack.Screen name="ReportProblem" component={ReportProblemScreen} />
          </Stack.Navigator>
        </NavigationContainer>
      </SignedInSessionContext>
    </QueryProvider>
  );
}

/** Catches rendering errors, including a failure to open the account's database. */
export function CrashBoundary({ children }: { children: ReactNode }): ReactElement {
  const sessionStatus = useSessionStore(({ session }) => session.status);
  // `key` resets the boundary on sign-out, in the same render that removes the session.
  return (
    <ErrorBoundary key={sessionStatus} FallbackComponent={CrashNavigator}>
      {children}
    </ErrorBoundary>
  );
}
