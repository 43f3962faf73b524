import ArrowRightLeft from "lucide-react-native/icons/arrow-right-left";
import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash";
import { useState, type ReactElement } from "react";
import { ConfirmDialog } from "../../../components/confirm-dialog";
import { MenuGroup, MenuRow } from "../../../components/menu";
import { ErrorNotice } from "../../../components/notice";
import { Section } from "../../../components/section";
import { useShowToast } from "../../../components/toast";
import { formatCalendarDate } from "../../../core/calendar-date";
import { useMainNavigation } from "../../../navigation/routes";
import { PatientPicker } from "../../patients/components/patient-picker";
import type { Measurement } from "../domain/measurement";
import { useDeleteMeasurement, useUpdateMeasurement } from "../store/measurement-mutations";

export function StudyActions({ study }: { study: Measurement }): ReactElement {
  const navigation = useMainNavigation();
  const showToast = useShowToast();
  const [openDialog, setOpenDialog] = useState<"move" | "delete" | null>(null);
  const closeDialog = (): void => setOpenDialog(null);

  const move = useUpdateMeasurement(study.id);
  const deletion = useDeleteMeasurement(study.id, () => {
    closeDialog();
    showToast("Study deleted");
    navigation.goBack();
  });

  function moveStudy(patientId: string): void {
    closeDialog();
    move.mutate({ patientId }, { onSuccess: () => showToast("Study moved") });
  }

  return (
    <Section title="Correct this record">
      <ErrorNotice error={move.error} />
      <MenuGroup>
        <MenuRow
          icon={Pencil}
          label="Change date or note"
          onPress={() => navigation.navigate("StudyEditor", { study })}
        />
        <MenuRow
          icon={ArrowRightLeft}
          label="Move to another patient"
          onPress={() => setOpenDialog("move")}
        />
        <MenuRow
          icon={Trash}
          label="Delete study"
          isDestructive
          onPress={() => setOpenDialog("delete")}
        />
      </MenuGroup>
      {openDialog === "move" && (
        <PatientPicker
          title="Move to patient"
          excludedPatientId={study.patientId}
          onSelect={moveStudy}
          onClose={closeDialog}
        />
      )}
      {openDialog === "delete" && (
        <ConfirmDialog
          title="Delete this study?"
          message={`The study of ${formatCalendarDate(study.studyDate)} is deleted from this phone and from the cloud. This cannot be undone.`}
          confirmLabel="Delete"
          isDestructive
          isBusy={deletion.isPending}
          error={deletion.error}
          onConfirm={deletion.mutate}
          onCancel={closeDialog}
        />
      )}
    </Section>
  );
}
