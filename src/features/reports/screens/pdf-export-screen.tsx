import FileText from "lucide-react-native/icons/file-text";
import type { ReactElement } from "react";
import { useTier } from "../../../account/account-context";
import { ScreenLayout } from "../../../components/screen-layout";
import { SkeletonRows } from "../../../components/skeleton-rows";
import { LoadErrorView, StatusView } from "../../../components/status-view";
import type { MainScreenProps } from "../../../navigation/routes";
import { PatientField } from "../../capture/components/patient-field";
import { useMeasurements } from "../../measurements/store/measurement-queries";
import { PatientLoader } from "../../patients/components/patient-loader";
import { ProLockedView } from "../../patients/components/pro-locked-view";
import { ExportForm } from "../components/export-form";

const TITLE = "Export PDF";

export function PdfExportScreen({ route, navigation }: MainScreenProps<"PdfExport">): ReactElement {
  const { patientId } = route.params;
  const { data: studies, error, refetch } = useMeasurements(patientId);

  if (useTier() === "free") {
    return (
      <ScreenLayout title={TITLE} onBack={navigation.goBack}>
        <ProLockedView featureName="PDF export" />
      </ScreenLayout>
    );
  }
  const patientField = (
    <PatientField
      patientId={patientId}
      onChange={(selectedId) => navigation.setParams({ patientId: selectedId })}
    />
  );
  return (
    <PatientLoader patientId={patientId} title={TITLE}>
      {(patient) =>
        studies?.length ? (
          <ExportForm
            key={patientId}
            title={TITLE}
            patientField={patientField}
            patient={patient}
            studies={studies}
          />
        ) : (
          <ScreenLayout title={TITLE} onBack={navigation.goBack}>
            {patientField}
            {error ? (
              <LoadErrorView
                title="Could not load the studies"
                error={error}
                onRetry={() => void refetch()}
              />
            ) : studies ? (
              <StatusView
                icon={FileText}
                title="Nothing to export yet"
                message="Measure a radiograph or add a manual entry for this dog, or choose another patient."
              />
            ) : (
              <SkeletonRows />
            )}
          </ScreenLayout>
        )
      }
    </PatientLoader>
  );
}
