import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactElement } from "react";
import { CreateAccountScreen } from "../features/auth/screens/create-account-screen";
import { ForgotPasswordScreen } from "../features/auth/screens/forgot-password-screen";
import { JoinScreen } from "../features/auth/screens/join-screen";
import { ResetPasswordScreen } from "../features/auth/screens/reset-password-screen";
import { SignInScreen } from "../features/auth/screens/sign-in-screen";
import { useSignedOutSession } from "../features/auth/store/session-context";
import type { AuthRoutes } from "./routes";
import { useStackOptions } from "./use-stack-options";

const Stack = createNativeStackNavigator<AuthRoutes>();

export function AuthNavigator(): ReactElement {
  const cause = useSignedOutSession()?.cause;
  const initialRouteName = cause === "user" || cause === "expired" ? "SignIn" : "Join";
  return (
    <Stack.Navigator initialRouteName={initialRouteName} screenOptions={useStackOptions()}>
      <Stack.Screen name="Join" component={JoinScreen} />
      <Stack.Screen name="CreateAccount" component={CreateAccountScreen} />
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
      <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
    </Stack.Navigator>
  );
}
