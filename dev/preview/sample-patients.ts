import { getAccountKey, openAccount } from "../../src/account/account";
import type { Profile } from "../../src/core/api/types";
import type { Services } from "../../src/core/services/services";
import { buildPatientUpsert } from "../../src/features/patients/data/patient-rows";
import { seedStudies, type PatientSeed } from "./record-seeding";

/** Earlier than any edit, so that a sample never wins a sync conflict against one. */
const SAMPLE_TIMESTAMP = "2025-10-21T12:00:00.000Z";

/** The output of `dev/sample_patients.py`. */
interface Samples {
  profiles: Profile[];
  patients: (PatientSeed & { id: string })[];
}

async function seedAccount(
  services: Services,
  profile: Profile,
  patients: Samples["patients"],
): Promise<void> {
  const account = await openAccount(services, profile, () => new Date(SAMPLE_TIMESTAMP));
  const { records } = account;
  const timestamps = { createdAt: SAMPLE_TIMESTAMP, updatedAt: SAMPLE_TIMESTAMP };
  for (const { id, details, studies } of patients) {
    if ((await account.patients.getPatient(id)) === null) {
      const upsert = buildPatientUpsert({
        ...details,
        ...timestamps,
        id,
        ownerUserId: profile.userId,
      });
      await records.runExclusive(() =>
        records.commitLocalChange([{ kind: "patient", id }], [upsert]),
      );
      await seedStudies(services, account, id, studies);
    }
  }
  await records.close();
}

/** Stores the samples at `url` once for each Pro test login. Call it before the app renders. */
export async function seedSamplePatients(services: Services, url: string): Promise<void> {
  const { profiles, patients } = (await (await fetch(url)).json()) as Samples;
  for (const profile of profiles) {
    const markerKey = `sample-patients/${getAccountKey(profile)}`;
    if ((await services.keyValueStore.getItem(markerKey)) === null) {
      await seedAccount(services, profile, patients);
      await services.keyValueStore.setItem(markerKey, "seeded");
    }
  }
}
