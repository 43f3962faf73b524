import type { Page } from "@playwright/test";
import { randomUUID } from "node:crypto";
import type { PatientSeed, StudySeed } from "../../dev/preview/record-seeding";
import type { Analysis, Measurement } from "../../src/features/measurements/domain/measurement";
import type { PatientDetails } from "../../src/features/patients/domain/patient";
import { buildManualMeasurement, buildPatientDetails } from "../../test/builders";
import { fetchProfile, type TestAccount } from "./clinics";
import { restartApp } from "./device";
import { SMALL_HEART_SAMPLE } from "./images";
import { analyzeSample, buildSampleImage } from "./sample-analysis";

/** An automatic study takes whatever is not given from the engine's result for `file`. */
export interface StudyOptions extends Partial<
  Pick<Measurement, "source" | "vhs" | "vlas" | "studyDate" | "note">
> {
  file?: string;
  analysis?: Partial<Analysis>;
}

export interface PatientOptions extends Partial<PatientDetails> {
  studies?: StudyOptions[];
}

async function buildStudySeed(options: StudyOptions): Promise<StudySeed> {
  const { file = SMALL_HEART_SAMPLE, analysis, ...fields } = options;
  const measurement = buildManualMeasurement("", fields);
  if (fields.source === "manual") {
    return { measurement, imageUris: null };
  }
  const { result, imageUris } = await analyzeSample(file);
  const vhs = fields.vhs ?? result.vhs!;
  // Both axes are scaled, so that their sum remains the VHS.
  const axisScale = vhs / (result.longAxisVertebrae! + result.shortAxisVertebrae!);
  return {
    imageUris,
    measurement: {
      ...measurement,
      source: "auto",
      vhs,
      vlas: fields.vlas ?? result.vlas,
      analysis: {
        jobId: randomUUID(),
        confidence: result.confidence!,
        viewOk: result.viewOk!,
        reason: result.reason,
        modelVersion: result.modelVersion!,
        longAxisVertebrae: result.longAxisVertebrae! * axisScale,
        shortAxisVertebrae: result.shortAxisVertebrae! * axisScale,
        ...analysis,
      },
      image: buildSampleImage(result),
    },
  };
}

async function buildPatientSeeds(patients: PatientOptions[]): Promise<PatientSeed[]> {
  const seeds: PatientSeed[] = [];
  for (const { studies = [], ...details } of patients) {
    const seed: PatientSeed = { details: buildPatientDetails(details), studies: [] };
    for (const study of studies) {
      seed.studies.push(await buildStudySeed(study));
    }
    seeds.push(seed);
  }
  return seeds;
}

/**
 * Restarts a signed-out device as `account`, with `patients` stored on it, and returns their ids.
 */
export async function signIn(
  page: Page,
  account: TestAccount,
  patients: PatientOptions[] = [],
): Promise<string[]> {
  const patientIds = await page.evaluate(
    async ({ token, profile, seeds }) => {
      await window.preview.storeSession(token, profile);
      return window.preview.seedRecords(profile, seeds);
    },
    {
      token: account.token,
      profile: await fetchProfile(account),
      seeds: await buildPatientSeeds(patients),
    },
  );
  await restartApp(page);
  await page.getByRole("heading", { name: "Patients", exact: true }).first().waitFor();
  return patientIds;
}
