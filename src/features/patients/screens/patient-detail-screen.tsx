import Pencil from "lucide-react-native/icons/pencil";
import ScanLine from "lucide-react-native/icons/scan-line";
import type { ReactElement } from "react";
import { IconButton } from "../../../components/icon-button";
import { ScreenLayout } from "../../../components/screen-layout";
import { Section } from "../../../components/section";
import { SkeletonRows } from "../../../components/skeleton-rows";
import { LoadErrorView, StatusView } from "../../../components/status-view";
import type { MainScreenProps } from "../../../navigation/routes";
import { PendingCaptureBanner } from "../../capture/components/pending-capture-banner";
import { useMeasurements } from "../../measurements/store/measurement-queries";
import { TrendCharts } from "../../trends/components/trend-charts";
import { PatientActions } from "../components/patient-actions";
import { PatientHeader } from "../components/patient-header";
import { PatientLoader } from "../components/patient-loader";
import { StudyList } from "../components/study-list";
import { TrendList } from "../components/trend-list";
import type { Patient } from "../domain/patient";

const TITLE = "Patient";

export function PatientDetailScreen({
  route,
  navigation,
}: MainScreenProps<"PatientDetail">): ReactElement {
  const { patientId } = route.params;
  return (
    <PatientLoader patientId={patientId} title={TITLE}>
      {(patient) => (
        <ScreenLayout
          title={TITLE}
          scrolledTitle={patient.name}
          onBack={navigation.goBack}
          action={
            <IconButton
              icon={Pencil}
              label="Edit patient"
              onPress={() => navigation.navigate("PatientEditor", { patientId })}
            />
          }
        >
          <PatientHeader patient={patient} />
          <PatientActions patientId={patientId} />
          <PendingCaptureBanner patientId={patientId} />
          <PatientHistory patient={patient} />
        </ScreenLayout>
      )}
    </PatientLoader>
  );
}

function PatientHistory({ patient }: { patient: Patient }): ReactElement {
  const { data: studies, error, refetch } = useMeasurements(patient.id);
  if (error) {
    return (
      <LoadErrorView
        title="Could not load the studies"
        error={error}
        onRetry={() => void refetch()}
      />
    );
  }
  if (studies === undefined) {
    return <SkeletonRows rowCount={2} />;
  }
  if (studies.length === 0) {
    return (
      <StatusView
        icon={ScanLine}
        title="No studies yet"
        message="Measure a right-lateral radiograph to start this dog's history."
      />
    );
  }
  return (
    <>
      <Section title="Trend">
        <TrendCharts studies={studies} breed={patient.breed} />
        <TrendList studies={studies} />
      </Section>
      <StudyList patientId={patient.id} studies={studies} />
    </>
  );
}
