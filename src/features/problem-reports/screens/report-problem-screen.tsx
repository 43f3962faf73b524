import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useController, useForm, useWatch } from "react-hook-form";
import { useProfile } from "../../../account/account-context";
import { Button } from "../../../components/button";
import { MenuGroup, MenuRow } from "../../../components/menu";
import { ErrorNotice } from "../../../components/notice";
import { ScreenLayout } from "../../../components/screen-layout";
import { Section } from "../../../components/section";
import { FormTextField } from "../../../components/text-field";
import { useShowToast } from "../../../components/toast";
import { useUnsavedChangesGuard } from "../../../components/unsaved-changes-guard";
import { useServices } from "../../../core/services/services";
import { useFormSubmission } from "../../../core/use-form-submission";
import type { ReportedResult } from "../../../navigation/routes";
import { formatScore } from "../../measurements/domain/scores";
import { ImageConsent } from "../components/image-consent";
import { problemReportSchema, type CrashDetails } from "../domain/problem-report";
import { useSendReport } from "../store/use-send-report";

export interface ReportSubject {
  result?: ReportedResult;
  crash?: CrashDetails;
}

/** Both the main navigator and the crash navigator show it. */
export function ReportProblemScreen({
  route,
}: {
  route: { params?: ReportSubject };
}): ReactElement {
  const { result, crash } = route.params ?? {};
  const navigation = useNavigation();
  const { email } = useProfile();
  const device = useServices().getDeviceDetails();
  const sendReport = useSendReport();
  const showToast = useShowToast();
  const form = useForm({
    resolver: zodResolver(problemReportSchema),
    defaultValues: { description: "", isImageIncluded: false },
  });
  const { control } = form;
  const { field: consent } = useController({ control, name: "isImageIncluded" });
  const guard = useUnsavedChangesGuard(useWatch({ control, name: "description" }).trim() !== "");
  const { submitForm, isSubmitting, error } = useFormSubmission(form, async (values) => {
    await sendReport({
      description: values.description,
      context: result ?? crash,
      imageId: values.isImageIncluded ? result?.imageId : undefined,
    });
    showToast("Report sent. Thank you.");
    guard.allowExit();
    // The user may have left while the report was being sent.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  });

  return (
    <ScreenLayout
      title={result ? "This looks wrong" : "Report a problem"}
      onBack={navigation.goBack}
      footer={
        <>
          <ErrorNotice error={error} />
          <Button label="Send report" isBusy={isSubmitting} onPress={submitForm} />
        </>
      }
    >
      <FormTextField
        control={control}
        name="description"
        label={result ? "What looks wrong?" : "What happened?"}
        placeholder={
          result
            ? "For example, a line in the wrong place, or the score you measured"
            : "What you were doing, and what you expected"
        }
        hint="Leave out the names of owners and patients."
        multiline
      />
      {result && (
        <ImageConsent
          imageId={result.imageId}
          isChecked={consent.value}
          onChange={consent.onChange}
        />
      )}
      <Section title="Sent with your report">
        <MenuGroup>
          {result && (
            <MenuRow
              label="Result"
              value={`VHS ${formatScore(result.vhs)} · VLAS ${formatScore(result.vlas)}`}
            />
          )}
          {crash && <MenuRow label="Error" value="Technical details" />}
          <MenuRow label="Account" value={email} />
          <MenuRow
            label="Phone"
            value={`${device.model}, ${device.systemName} ${device.systemVersion}`}
          />
          <MenuRow label="App version" value={device.appVersion} />
        </MenuGroup>
      </Section>
      {guard.dialog}
    </ScreenLayout>
  );
}
