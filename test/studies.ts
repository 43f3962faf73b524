import type { NewMeasurement } from "../src/features/measurements/data/measurement-repository";
import type { Measurement } from "../src/features/measurements/domain/measurement";
import type { Report } from "../src/features/reports/domain/report";
import { buildAutoMeasurement, buildPatientDetails, buildProfile } from "./builders";

const TIMESTAMP = "2026-03-07T10:00:00.000Z";

/** An automatic study as the repository returns it. */
export function buildStudy(overrides: Partial<NewMeasurement> = {}): Measurement {
  const { userId, displayName } = buildProfile();
  return {
    ...buildAutoMeasurement("patient-id", overrides),
    createdBy: userId,
    createdByName: displayName,
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
  };
}

export function buildReport(studies: Measurement[], overrides: Partial<Report> = {}): Report {
  return {
    clinicName: "Test clinic",
    authorName: "Test clinician",
    date: "2026-03-07",
    patient: buildPatientDetails(),
    studies,
    totalStudyCount: studies.length,
    overlays: new Map(),
    ...overrides,
  };
}
