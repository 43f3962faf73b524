import FileX from "lucide-react-native/icons/file-x";
import type { ReactElement } from "react";
import { Button } from "../../../components/button";
import { ScreenLayout } from "../../../components/screen-layout";
import { SkeletonRows } from "../../../components/skeleton-rows";
import { LoadErrorView, StatusView } from "../../../components/status-view";
import { formatCalendarDate } from "../../../core/calendar-date";
import type { MainScreenProps } from "../../../navigation/routes";
import { usePatient } from "../../patients/store/patient-queries";
import { ResultView } from "../components/result-view";
import { StudyActions } from "../components/study-actions";
import { useMeasurement } from "../store/measurement-queries";

export function StudyScreen({ route, navigation }: MainScreenProps<"Study">): ReactElement {
  const { data: study, error, isPending, refetch } = useMeasurement(route.params.measurementId);
  const { data: patient } = usePatient(study?.patientId ?? null);

  if (study) {
    return (
      <ScreenLayout
        title={patient?.name ?? "Study"}
        subtitle={formatCalendarDate(study.studyDate)}
        onBack={navigation.goBack}
      >
        <ResultView
          result={study}
          patientId={study.patientId}
          studyDate={study.studyDate}
          study={study}
        />
        <StudyActions study={study} />
      </ScreenLayout>
    );
  }
  return (
    <ScreenLayout title="Study" onBack={navigation.goBack}>
      {isPending && <SkeletonRows />}
      {error && <LoadErrorView title="Could not open this study" error={error} onRetry={refetch} />}
      {study === null && (
        <StatusView
          icon={FileX}
          tone="neutral"
          title="Study deleted"
          message="This study is no longer in the patient's record."
        >
          <Button label="Go back" onPress={navigation.goBack} />
        </StatusView>
      )}
    </ScreenLayout>
  );
}
