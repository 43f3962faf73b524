import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactElement } from "react";
import { AnalysisScreen } from "../features/capture/screens/analysis-screen";
import { CaptureScreen } from "../features/capture/screens/capture-screen";
import { CaptureTipsScreen } from "../features/capture/screens/capture-tips-screen";
import { SaveResultScreen } from "../features/capture/screens/save-result-screen";
import { ManualEntryScreen } from "../features/manual-entry/screens/manual-entry-screen";
import { InvitesScreen } from "../features/invites/screens/invites-screen";
import { MembersScreen } from "../features/invites/screens/members-screen";
import { PatientDetailScreen } from "../features/patients/screens/patient-detail-screen";
import { PatientEditorScreen } from "../features/patients/screens/patient-editor-screen";
import { StudyEditorScreen } from "../features/measurements/screens/study-editor-screen";
import { StudyScreen } from "../features/measurements/screens/study-screen";
import { PatientsScreen } from "../features/patients/screens/patients-screen";
import { ReportProblemScreen } from "../features/problem-reports/screens/report-problem-screen";
import { PdfExportScreen } from "../features/reports/screens/pdf-export-screen";
import { AboutModelScreen } from "../features/settings/screens/about-model-screen";
import { DeleteAccountScreen } from "../features/settings/screens/delete-account-screen";
import { SettingsScreen } from "../features/settings/screens/settings-screen";
import { CompareStudiesScreen } from "../features/viewer/screens/compare-studies-screen";
import { ViewerScreen } from "../features/viewer/screens/viewer-screen";
import type { MainRoutes, TabRoutes } from "./routes";
import { TabBar } from "./tab-bar";
import { useStackOptions } from "./use-stack-options";

const Stack = createNativeStackNavigator<MainRoutes>();
const Tabs = createBottomTabNavigator<TabRoutes>();

/** The iOS back swipe would compete with panning the image. */
const PANNABLE_SCREEN_OPTIONS = { gestureEnabled: false };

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
      <Stack.Screen name="Invites" component={InvitesScreen} />
      <Stack.Screen name="Members" component={MembersScreen} />
      <Stack.Screen name="ReportProblem" component={ReportProblemScreen} />
      <Stack.Screen name="AboutModel" component={AboutModelScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      <Stack.Screen name="Study" component={StudyScreen} />
      <Stack.Screen name="StudyEditor" component={StudyEditorScreen} />
      <Stack.Screen name="PdfExport" component={PdfExportScreen} />
      <Stack.Screen name="Viewer" component={ViewerScreen} options={PANNABLE_SCREEN_OPTIONS} />
      <Stack.Screen
        name="CompareStudies"
        component={CompareStudiesScreen}
        options={PANNABLE_SCREEN_OPTIONS}
      />
    </Stack.Navigator>
  );
}
