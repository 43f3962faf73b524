import { useEffect, useRef, useState } from "react";
import { getErrorMessage } from "../../../core/errors";
import type { SourceImage } from "../../../core/services/media";
import { useServices } from "../../../core/services/services";
import { computeFraming, getShortSide, MAX_LONG_SIDE, MIN_SHORT_SIDE } from "../domain/framing";
import { useCaptureStore } from "./capture-context";

/** An imported image may be a flat export or already cropped, so it has no known optical axis. */
type Origin = "camera" | "library";

export interface IntakeProblem {
  title: string;
  message: string;
  /** Opens the same image in the cropper again. Absent when no crop of it can succeed. */
  cropAgain?: () => void;
}

export interface ImageIntake {
  isBusy: boolean;
  problem: IntakeProblem | null;
  /** Gets an image from `getSource`, has the user crop it, and stores it as a new capture. */
  acquireImage(origin: Origin, getSource: () => Promise<SourceImage | null>): void;
}

function describeShortSide(shortSide: number): string {
  return `Its shorter side is ${shortSide} px and must be at least ${MIN_SHORT_SIDE} px.`;
}

export function useImageIntake(
  patientId: string | null,
  onCaptured: (captureId: string) => void,
): ImageIntake {
  const { imageCropper } = useServices();
  const addCapture = useCaptureStore((state) => state.addCapture);
  const [isBusy, setIsBusy] = useState(false);
  const [problem, setProblem] = useState<IntakeProblem | null>(null);
  // A second tap can arrive before `isBusy` has disabled the buttons.
  const isLocked = useRef(false);
  const isMounted = useRef(false);

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  async function cropSource(origin: Origin, source: SourceImage): Promise<IntakeProblem | null> {
    if (getShortSide(source) < MIN_SHORT_SIDE) {
      const message = `${describeShortSide(getShortSide(source))} Use the full-size original.`;
      return { title: "This image is too small", message };
    }
    const cropAgain = (): void => acquireImage(origin, async () => source);
    try {
      const cropped = await imageCropper.cropImage(source, MAX_LONG_SIDE);
      if (cropped === null) {
        return null;
      }
      const shortSide = getShortSide(cropped.cropRectangle);
      if (shortSide < MIN_SHORT_SIDE) {
        const message = `${describeShortSide(shortSide)} Keep more of the image.`;
        return { title: "The cropped area is too small", message, cropAgain };
      }
      const framing = origin === "camera" ? computeFraming(source, cropped.cropRectangle) : null;
      const captureId = await addCapture({ imageUri: cropped.uri, framing, patientId });
      if (isMounted.current) {
        onCaptured(captureId);
      }
      return null;
    } catch (error) {
      return { title: "Could not keep the image", message: getErrorMessage(error), cropAgain };
    }
  }

  function acquireImage(origin: Origin, getSource: () => Promise<SourceImage | null>): void {
    if (isLocked.current) {
      return;
    }
    isLocked.current = true;
    setIsBusy(true);
    setProblem(null);
    const title = origin === "camera" ? "Could not take the photo" : "Could not import the image";
    void getSource()
      .then((source) => (source && isMounted.current ? cropSource(origin, source) : null))
      .catch((error: unknown) => ({ title, message: getErrorMessage(error) }))
      .then((newProblem) => {
        isLocked.current = false;
        setIsBusy(false);
        setProblem(newProblem);
      });
  }

  return { isBusy, problem, acquireImage };
}
