import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { RECORDS_QUERY_KEY, useAccount } from "../../../account/account-context";
import { getImageFileName, type ImageVariant } from "../../../core/database/image-files";
import { useServices } from "../../../core/services/services";
import type { Measurement } from "../domain/measurement";

/** Newest study first. */
export function useMeasurements(patientId: string | null): UseQueryResult<Measurement[]> {
  const { measurements } = useAccount();
  return useQuery({
    queryKey: [RECORDS_QUERY_KEY, "measurements", patientId],
    queryFn: () => (patientId === null ? [] : measurements.listMeasurements(patientId)),
  });
}

/** `data` is null when the measurement does not exist. */
export function useMeasurement(measurementId: string): UseQueryResult<Measurement | null> {
  const { measurements } = useAccount();
  return useQuery({
    queryKey: [RECORDS_QUERY_KEY, "measurement", measurementId],
    queryFn: () => measurements.getMeasurement(measurementId),
  });
}

/** `data` is null while the file is not on this device, because sync has not downloaded it yet. */
export function useImageUri(imageId: string, variant: ImageVariant): UseQueryResult<string | null> {
  const { accountKey } = useAccount();
  const { files } = useServices();
  const name = getImageFileName(accountKey, imageId, variant);
  return useQuery({
    queryKey: [RECORDS_QUERY_KEY, "image", name],
    queryFn: async () => ((await files.hasFile(name)) ? files.getUri(name) : null),
  });
}
