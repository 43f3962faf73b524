import { useState, type ReactElement } from "react";
import { ScreenLayout } from "../../../components/screen-layout";
import { useMainNavigation } from "../../../navigation/routes";
import { ResultView } from "../../measurements/components/result-view";
import { PatientPicker } from "../../patients/components/patient-picker";
import { usePatient } from "../../patients/store/patient-queries";
import type { Capture, CaptureResult } from "../domain/capture";
import { ActionRow } from "./action-row";

interface ResultPreviewProps {
  capture: Capture;
  result: CaptureResult;
  onDiscard: () => void;
}

/** The screen of a measured capture that is not saved yet. */
export function ResultPreview({ capture, result, onDiscard }: ResultPreviewProps): ReactElement {
  const { patientId, studyDate } = capture.details;
  const navigation = useMainNavigation();
  const { data: patient } = usePatient(patientId);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function openSaveForm(selectedPatientId: string): void {
    setIsPickerOpen(false);
    navigation.navigate("SaveResult", { captureId: capture.id, patientId: selectedPatientId });
  }

  function startSaving(): void {
    if (patientId === null || patient === null) {
      setIsPickerOpen(true);
    } else {
      openSaveForm(patientId);
    }
  }

  return (
    <ScreenLayout
      title="Result"
      subtitle={patient?.name}
      onBack={navigation.goBack}
      footer={
        <ActionRow
          secondary={{ label: "Discard", variant: "secondary", onPress: onDiscard }}
          primary={{ label: "Save to patient", onPress: startSaving }}
        />
      }
    >
      <ResultView result={result} patientId={patientId} studyDate={studyDate} />
      {isPickerOpen && (
        <PatientPicker
          title="Choose a patient"
          onSelect={openSaveForm}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </ScreenLayout>
  );
}
