import { useNavigation, type NavigatorScreenParams } from "@react-navigation/native";
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from "@react-navigation/native-stack";
import type { ValidatedInvite } from "../features/auth/domain/auth-forms";
import type { Measurement, StudyImage } from "../features/measurements/domain/measurement";

/** The screens of a signed-out user. */
export type AuthRoutes = {
  Join: undefined;
  CreateAccount: { invite: ValidatedInvite };
  SignIn: { invite: ValidatedInvite; email: string } | undefined;
  ForgotPassword: { invite?: ValidatedInvite; email: string };
  ResetPassword: { invite?: ValidatedInvite; email: string };
};

export type AuthScreenProps<Name extends keyof AuthRoutes> = NativeStackScreenProps<
  AuthRoutes,
  Name
>;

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

  /** Without parameters it returns to the open Capture screen. */
  CaptureTips: { patientId: string | null } | undefined;
  /** `replacedCaptureId` is discarded once the new image is stored. */
  Capture: { patientId: string | null; replacedCaptureId?: string };
  Analysis: { captureId: string };
  SaveResult: { captureId: string; patientId: string };

  Study: { measurementId: string };
  StudyEditor: { study: Measurement };
  Viewer: { image: StudyImage };
  CompareStudies: { patientId: string };

  PdfExport: { patientId: string };

  ReportProblem: { result?: ReportedResult } | undefined;
  AboutModel: undefined;
  Invites: undefined;
  Members: undefined;
  DeleteAccount: undefined;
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
