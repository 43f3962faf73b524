import type { ReactElement } from "react";
import type { MainScreenProps } from "../../../navigation/routes";
import { SaveResultForm } from "../components/save-result-form";
import { useLastCapture } from "../store/use-last-capture";

export function SaveResultScreen({ route }: MainScreenProps<"SaveResult">): ReactElement | null {
  const { captureId, patientId } = route.params;
  const { capture } = useLastCapture(captureId);
  return capture?.phase.name === "measured" ? (
    <SaveResultForm capture={capture} result={capture.phase.result} patientId={patientId} />
  ) : null;
}
