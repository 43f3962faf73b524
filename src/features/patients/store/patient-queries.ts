import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from "@tanstack/react-query";
import { RECORDS_QUERY_KEY, useAccount } from "../../../account/account-context";
import { PATIENT_PAGE_SIZE, type Patient, type PatientSummary } from "../domain/patient";

/** `data` is null when the patient does not exist. */
export function usePatient(patientId: string | null): UseQueryResult<Patient | null> {
  const { patients } = useAccount();
  return useQuery({
    queryKey: [RECORDS_QUERY_KEY, "patient", patientId],
    queryFn: () => (patientId === null ? null : patients.getPatient(patientId)),
  });
}

interface SearchResult {
  /** The text that `rows` match. It lags behind the typed text while the next search runs. */
  text: string;
  rows: PatientSummary[];
}

export function usePatientSearch(text: string): UseInfiniteQueryResult<SearchResult> {
  const { patients } = useAccount();
  return useInfiniteQuery({
    queryKey: [RECORDS_QUERY_KEY, "patient-search", text],
    queryFn: async ({ pageParam: offset }) => ({
      text,
      rows: await patients.searchPatients({ text, limit: PATIENT_PAGE_SIZE, offset }),
    }),
    initialPageParam: 0,
    getNextPageParam: (lastPage, _pages, lastOffset) =>
      lastPage.rows.length < PATIENT_PAGE_SIZE ? null : lastOffset + PATIENT_PAGE_SIZE,
    select: mergePages,
    placeholderData: keepPreviousData,
    // A cached search would show a deleted patient until its refetch ends.
    gcTime: 0,
  });
}

function mergePages({ pages }: { pages: SearchResult[] }): SearchResult {
  return { text: pages[0]?.text ?? "", rows: pages.flatMap((page) => page.rows) };
}

/** Returns a patient other than `patientId` whose record number is `recordNo`. */
export function useRecordNoOwner(recordNo: string, patientId: string | null): Patient | undefined {
  const { patients } = useAccount();
  const { data: owners } = useQuery({
    queryKey: [RECORDS_QUERY_KEY, "record-no", recordNo],
    queryFn: () => patients.findByRecordNo(recordNo),
    gcTime: 0,
  });
  return owners?.find((owner) => owner.id !== patientId);
}
