import { useMainNavigation } from "../../../navigation/routes";
import { useQuota } from "../../usage/store/use-quota";
import { useTipsStore } from "./capture-context";

export interface MeasureAction {
  isLimitReached: boolean;
  /** Opens the capture flow. `patientId` preselects the patient that the result is saved to. */
  startMeasurement(patientId: string | null): void;
}

export function useMeasureAction(): MeasureAction {
  const navigation = useMainNavigation();
  const { isLimitReached } = useQuota();
  const { hasSeenTips, isDismissed } = useTipsStore();
  return {
    isLimitReached,
    startMeasurement: (patientId) =>
      navigation.navigate(hasSeenTips || isDismissed ? "Capture" : "CaptureTips", { patientId }),
  };
}
