import type { Profile } from "../src/core/api/types";
import type { NewMeasurement } from "../src/features/measurements/data/measurement-repository";
import { buildPatientDetails } from "./builders";
import { createSignedInDevice, saveStudy } from "./devices";
import { pressButton, renderApp } from "./render-app";

/** Stores the patient "Biscuit" with the studies from `buildStudies`, and opens its detail screen. */
export async function openPatientDetail(
  profile: Profile,
  buildStudies: (patientId: string) => NewMeasurement[] = () => [],
) {
  const device = await createSignedInDevice(profile);
  const patient = await device.account.patients.createPatient(buildPatientDetails());
  for (const study of buildStudies(patient.id)) {
    await saveStudy(device, study);
  }
  await renderApp(device.services);
  await pressButton(/^Biscuit/);
  return { ...device, patient };
}
