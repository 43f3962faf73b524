import Trash from "lucide-react-native/icons/trash-2";
import { useState, type ReactElement } from "react";
import { Button } from "../../../components/button";
import { ConfirmDialog } from "../../../components/confirm-dialog";
import { formatCount } from "../../../core/text";
import { useMeasurements } from "../../measurements/store/measurement-queries";
import type { Patient } from "../domain/patient";
import { usePatientDeletion } from "../store/use-patient-deletion";

interface DeletePatientButtonProps {
  patient: Patient;
  onDeleted: () => void;
}

export function DeletePatientButton({
  patient,
  onDeleted,
}: DeletePatientButtonProps): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const studyCount = useMeasurements(patient.id).data?.length;
  const deletion = usePatientDeletion(onDeleted);
  const studies = studyCount ? formatCount(studyCount, "study", "studies") : "any studies";

  function openConfirmation(): void {
    deletion.reset();
    setIsConfirming(true);
  }

  return (
    <>
      <Button
        label="Delete patient"
        icon={Trash}
        variant="plainDestructive"
        onPress={openConfirmation}
      />
      {isConfirming && (
        <ConfirmDialog
          title={`Delete ${patient.name}?`}
          message={`This deletes the patient with ${studies} and all images, also from the cloud if they were synced. It cannot be undone.`}
          confirmLabel="Delete"
          isDestructive
          isBusy={deletion.isPending}
          error={deletion.error}
          onConfirm={() => deletion.mutate(patient.id)}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
