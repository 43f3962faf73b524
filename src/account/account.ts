import type { Profile } from "../core/api/types";
import { openRecordStore, type RecordStore } from "../core/database/record-store";
import type { Services } from "../core/services/services";
import {
  createMeasurementRepository,
  type MeasurementRepository,
} from "../features/measurements/data/measurement-repository";
import {
  createPatientRepository,
  type PatientRepository,
} from "../features/patients/data/patient-repository";

/** One member's data on this device. */
export interface Account {
  /** The prefix of the account's database name, file names and key-value keys. */
  accountKey: string;
  records: RecordStore;
  patients: PatientRepository;
  measurements: MeasurementRepository;
}

/** Includes the clinic, so a user who joins another clinic cannot sync the first one's patients to it. */
export function getAccountKey(profile: Profile): string {
  return `${profile.clinic.id}_${profile.userId}`;
}

export async function openAccount(
  services: Pick<Services, "openDatabase" | "keyValueStore" | "files">,
  profile: Profile,
  getCurrentTime?: () => Date,
): Promise<Account> {
  const accountKey = getAccountKey(profile);
  const records = await openRecordStore(services, accountKey, getCurrentTime);
  return {
    accountKey,
    records,
    patients: createPatientRepository(records, profile.userId),
    measurements: createMeasurementRepository(records, profile),
  };
}
