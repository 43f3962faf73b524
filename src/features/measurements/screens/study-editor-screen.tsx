import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { Button } from "../../../components/button";
import { ErrorNotice } from "../../../components/notice";
import { ScreenLayout } from "../../../components/screen-layout";
import { useUnsavedChangesGuard } from "../../../components/unsaved-changes-guard";
import type { MainScreenProps } from "../../../navigation/routes";
import { StudyFormFields } from "../components/study-form-fields";
import { studyFieldsSchema } from "../domain/study-fields";
import { useUpdateMeasurement } from "../store/measurement-mutations";

export function StudyEditorScreen({
  route,
  navigation,
}: MainScreenProps<"StudyEditor">): ReactElement {
  const { study } = route.params;
  const update = useUpdateMeasurement(study.id);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(studyFieldsSchema),
    defaultValues: { studyDate: study.studyDate, note: study.note ?? "" },
  });
  const { isDirty, dirtyFields } = formState;
  const guard = useUnsavedChangesGuard(isDirty);

  const saveChanges = handleSubmit(({ studyDate, note }) => {
    // An untouched field keeps any value that sync delivered while the form was open.
    const changes = {
      ...(dirtyFields.studyDate && { studyDate }),
      ...(dirtyFields.note && { note }),
    };
    update.mutate(changes, {
      onSuccess() {
        guard.allowExit();
        navigation.goBack();
      },
    });
  });

  return (
    <ScreenLayout
      title="Edit study"
      onBack={navigation.goBack}
      footer={
        <>
          <ErrorNotice error={update.error} />
          <Button label="Save" isBusy={update.isPending} onPress={saveChanges} />
        </>
      }
    >
      <StudyFormFields control={control} />
      {guard.dialog}
    </ScreenLayout>
  );
}
