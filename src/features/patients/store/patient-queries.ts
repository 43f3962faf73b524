import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { RECORDS_QUERY_KEY, useAccount } from "../../../account/account-context";
import type { Patient } from "../domain/patient";

/** `data` is null when the patient does not exist. */
export function usePatient(patientId: string): UseQueryResult<Patient | null> {
  const { patients } = useAccount();
  return useQuery({
    queryKey: [RECORDS_QUERY_KEY, "patient", patientId],
    queryFn: () => patients.getPatient(patientId),
  });
}
