import { openAccount, type Account } from "../../src/account/account";
import type { Profile } from "../../src/core/api/types";
import {
  getImageFileName,
  IMAGE_VARIANTS,
  type ImageVariant,
} from "../../src/core/database/image-files";
import type { Services } from "../../src/core/services/services";
import type { NewMeasurement } from "../../src/features/measurements/data/measurement-repository";
import type { PatientDetails } from "../../src/features/patients/domain/patient";

export interface StudySeed {
  measurement: Omit<NewMeasurement, "patientId">;
  /** Data URIs of the image files. Null for a manual entry. */
  imageUris: Record<ImageVariant, string> | null;
}

export interface PatientSeed {
  details: PatientDetails;
  studies: StudySeed[];
}

export async function seedStudies(
  services: Services,
  account: Account,
  patientId: string,
  studies: StudySeed[],
): Promise<void> {
  for (const { measurement, imageUris } of studies) {
    if (measurement.image && imageUris) {
      for (const variant of IMAGE_VARIANTS) {
        const name = getImageFileName(account.accountKey, measurement.image.id, variant);
        await services.files.importFile(imageUris[variant], name);
      }
    }
    await account.measurements.createMeasurement({ ...measurement, patientId });
  }
}

/**
 * Writes `seeds` through the app's repositories and returns the patient ids. The app must not have
 * the account open, because each sql.js connection stores its own copy of the database.
 */
export async function seedRecords(
  services: Services,
  profile: Profile,
  seeds: PatientSeed[],
): Promise<string[]> {
  const account = await openAccount(services, profile);
  const patientIds: string[] = [];
  for (const { details, studies } of seeds) {
    const patient = await account.patients.createPatient(details);
    patientIds.push(patient.id);
    await seedStudies(services, account, patient.id, studies);
  }
  await account.records.close();
  return patientIds;
}
