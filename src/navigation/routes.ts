import { useNavigation, type NavigatorScreenParams } from "@react-navigation/native";
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from "@react-navigation/native-stack";
import type { StudyImage } from "../features/measurements/domain/measurement";

export type TabRoutes = {
  Patients: undefined;
  Settings: undefined;
};

/** The screens of a signed-in user. */
export type MainRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;

  /** Without `patientId` it creates a patient. */
  PatientEditor: { patientId?: string } | undefined;
  PatientDetail: { patientId: string };
  ManualEntry: { patientId: string };

  Study: { measurementId: string };
  Viewer: { image: StudyImage };
  CompareStudies: { patientId: string };

  PdfExport: { patientId: string };

  ReportProblem: { result?: ReportedResult } | undefined;
  AboutModel: undefined;
};

/** The result that "This looks wrong" refers to. It holds no patient data. */
export interface ReportedResult {
  jobId: string;
  imageId: string;
  vhs: number | null;
  vlas: number | null;
  confidence: number;
  modelVersion: string;
}

export type MainScreenProps<Name extends keyof MainRoutes> = NativeStackScreenProps<
  MainRoutes,
  Name
>;

export function useMainNavigation(): NativeStackNavigationProp<MainRoutes> {
  return useNavigation() as NativeStackNavigationProp<MainRoutes>;
}
