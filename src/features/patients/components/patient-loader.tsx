import Trash from "lucide-react-native/icons/trash-2";
import type { ReactElement } from "react";
import { Button } from "../../../components/button";
import { ScreenLayout } from "../../../components/screen-layout";
import { SkeletonRows } from "../../../components/skeleton-rows";
import { LoadErrorView, StatusView } from "../../../components/status-view";
import { useMainNavigation } from "../../../navigation/routes";
import type { Patient } from "../domain/patient";
import { usePatient } from "../store/patient-queries";

interface PatientLoaderProps {
  patientId: string;
  /** The screen's title in the loading, error and deleted states. */
  title: string;
  children: (patient: Patient) => ReactElement;
}

/** Renders the screen that `children` returns, or the patient's loading, error or deleted state. */
export function PatientLoader({ patientId, title, children }: PatientLoaderProps): ReactElement {
  const navigation = useMainNavigation();
  const { data: patient, error, refetch } = usePatient(patientId);
  if (patient) {
    return children(patient);
  }
  return (
    <ScreenLayout title={title} onBack={navigation.goBack}>
      {patient === null ? (
        <StatusView
          icon={Trash}
          tone="neutral"
          title="This patient was deleted"
          message="The record and its studies are no longer on this phone."
        >
          <Button
            label="Back to patients"
            onPress={() => navigation.popTo("Tabs", { screen: "Patients" })}
          />
        </StatusView>
      ) : error ? (
        <LoadErrorView
          title="Could not load this patient"
          error={error}
          onRetry={() => void refetch()}
        />
      ) : (
        <SkeletonRows />
      )}
    </ScreenLayout>
  );
}
