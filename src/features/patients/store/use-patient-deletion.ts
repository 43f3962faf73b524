import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { useAccount } from "../../../account/account-context";

export function usePatientDeletion(onDeleted: () => void): UseMutationResult<void, Error, string> {
  const { patients } = useAccount();
  return useMutation({
    mutationFn: (patientId: string) => patients.deletePatient(patientId),
    onSuccess: () => onDeleted(),
  });
}
