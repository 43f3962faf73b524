import { useIsFocused } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { useEffect, useState, type ReactElement } from "react";
import { ConfirmDialog } from "../../../components/confirm-dialog";
import type { MainScreenProps } from "../../../navigation/routes";
import { AnalyzingView } from "../components/analyzing-view";
import { ResultPreview } from "../components/result-preview";
import { useCaptureStore } from "../store/capture-context";
import { useLastCapture } from "../store/use-last-capture";

/** Shows one capture in its current phase. Leaving it keeps the capture and its running attempt. */
export function AnalysisScreen({
  navigation,
  route,
}: MainScreenProps<"Analysis">): ReactElement | null {
  const { captureId } = route.params;
  const { capture, isRemoved } = useLastCapture(captureId);
  const isFocused = useIsFocused();
  const [isConfirming, setIsConfirming] = useState(false);
  const discarding = useMutation({ mutationFn: useCaptureStore((state) => state.discardCapture) });

  useEffect(() => {
    if (isRemoved && isFocused) {
      navigation.goBack();
    }
  }, [isRemoved, isFocused, navigation]);

  if (!capture) {
    return null;
  }
  const { phase } = capture;
  const subject = phase.name === "measured" ? "result" : "image";
  const confirmDiscard = (): void => {
    discarding.reset();
    setIsConfirming(true);
  };

  return (
    <>
      {phase.name === "measured" ? (
        <ResultPreview capture={capture} result={phase.result} onDiscard={confirmDiscard} />
      ) : (
        <AnalyzingView capture={capture} phase={phase} onDiscard={confirmDiscard} />
      )}
      {isConfirming && !isRemoved && (
        <ConfirmDialog
          title={`Discard this ${subject}?`}
          message="It has not been saved to a patient and will be removed from Vertecor."
          confirmLabel={`Discard ${subject}`}
          cancelLabel="Keep"
          isDestructive
          isBusy={discarding.isPending}
          error={discarding.error}
          onConfirm={() => discarding.mutate(captureId)}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
