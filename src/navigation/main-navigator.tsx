import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactElement } from "react";
import { AnalysisScreen } from "../features/capture/screens/analysis-screen";
import { CaptureScreen } from "../features/capture/screens/capture-screen";
import { CaptureTipsScreen } from "../features/capture/screens/capture-tips-screen";
import { SaveResultScreen } from "../features/capture/screens/save-result-screen";
import { ManualEntryScreen } from "../features/manual-entry/screens/manual-entry-screen";
import { PatientDetailScreen } from "../features/patients/screens/patient-detail-screen";
import { PatientEditorScreen } from "../features/patients/screens/patient-editor-screen";
import { PatientsScreen } from "../features/patients/screens/patients-screen";
import { SettingsScreen } from "../features/settings/screens/settings-screen";
import type { MainRoutes, TabRoutes } from "./routes";
import { TabBar } from "./tab-bar";
import { useStackOptions } from "./use-stack-options";

const Stack = createNativeStackNavigator<MainRoutes>();
const Tabs = createBottomTabNavigator<TabRoutes>();

function TabNavigator(): ReactElement {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="Patients" component={PatientsScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}

export function MainNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={useStackOptions()}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="PatientEditor" component={PatientEditorScreen} />
      <Stack.Screen name="PatientDetail" component={PatientDetailScreen} />
      <Stack.Screen name="ManualEntry" component={ManualEntryScreen} />
      <Stack.Screen name="CaptureTips" component={CaptureTipsScreen} />
      <Stack.Screen name="Capture" component={CaptureScreen} />
      <Stack.Screen name="Analysis" component={AnalysisScreen} />
      <Stack.Screen name="SaveResult" component={SaveResultScreen} />
    </Stack.Navigator>
  );
}
