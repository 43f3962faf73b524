import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { useAccount } from "../../../account/account-context";
import type { MeasurementChanges } from "../data/measurement-repository";
import type { Measurement } from "../domain/measurement";

export function useUpdateMeasurement(
  measurementId: string,
): UseMutationResult<Measurement, Error, MeasurementChanges> {
  const { measurements } = useAccount();
  return useMutation({
    mutationFn: (changes) => measurements.updateMeasurement(measurementId, changes),
  });
}

export function useDeleteMeasurement(
  measurementId: string,
  onDeleted: () => void,
): UseMutationResult<void, Error, void> {
  const { measurements } = useAccount();
  return useMutation({
    mutationFn: () => measurements.deleteMeasurement(measurementId),
    onSuccess: onDeleted,
  });
}
