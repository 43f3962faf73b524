import { v4 as createUuid } from "uuid";
import type { Profile } from "../src/core/api/types";
import type { Capture } from "../src/features/capture/domain/capture";
import type { NewMeasurement } from "../src/features/measurements/data/measurement-repository";
import type { Analysis, StudyImage } from "../src/features/measurements/domain/measurement";
import type { PatientDetails } from "../src/features/patients/domain/patient";

interface ProfileOptions {
  tier?: Profile["clinic"]["tier"];
  role?: Profile["role"];
  userId?: string;
  previews?: number;
  saves?: number;
}

export function buildProfile({
  tier = "free",
  role = "clinician",
  userId = "11111111-1111-4111-8111-111111111111",
  previews = 0,
  saves = 0,
}: ProfileOptions = {}): Profile {
  return {
    userId,
    email: "clinician@example.com",
    displayName: "Test clinician",
    role,
    clinic: { id: "TESTCLINIC", name: "Test clinic", tier },
    usage: {
      month: new Date().toISOString().slice(0, 7),
      previews,
      saves,
      previewLimit: tier === "free" ? 7 : null,
      saveLimit: tier === "free" ? 5 : null,
    },
  };
}

export function buildPatientDetails(overrides: Partial<PatientDetails> = {}): PatientDetails {
  return {
    name: "Biscuit",
    recordNo: null,
    breed: null,
    sex: "unknown",
    birthDate: null,
    weightKg: null,
    ...overrides,
  };
}

export function buildStudyImage(): StudyImage {
  const buildLine = (y: number, length: number) => [
    { x: 600, y },
    { x: 600 + length, y },
  ];
  return {
    id: createUuid(),
    width: 2000,
    height: 1600,
    landmarks: {
      carinaVentral: { x: 800, y: 700 },
      apex: { x: 1130, y: 1140 },
      shortA: { x: 760, y: 1045 },
      shortB: { x: 1120, y: 775 },
      t4Cranial: { x: 600, y: 500 },
      vertebraEdges: Array.from({ length: 9 }, (_, index) => ({ x: 600 + index * 100, y: 500 })),
      laCarina: { x: 800, y: 700 },
      laCaudal: { x: 1000, y: 700 },
    },
    spineLengths: {
      longAxis: buildLine(420, 550),
      shortAxis: buildLine(390, 450),
      leftAtrium: buildLine(360, 200),
    },
  };
}

export function buildAnalysis(overrides: Partial<Analysis> = {}): Analysis {
  return {
    jobId: createUuid(),
    confidence: 0.9,
    viewOk: true,
    reason: null,
    modelVersion: "test-model",
    longAxisVertebrae: 5.5,
    shortAxisVertebrae: 4.5,
    ...overrides,
  };
}

export function buildAutoMeasurement(
  patientId: string,
  overrides: Partial<NewMeasurement> = {},
): NewMeasurement {
  return {
    id: createUuid(),
    patientId,
    source: "auto",
    vhs: 10,
    vlas: 2,
    studyDate: "2025-03-07",
    note: null,
    analysis: buildAnalysis(),
    image: buildStudyImage(),
    ...overrides,
  };
}

export function buildManualMeasurement(
  patientId: string,
  overrides: Partial<NewMeasurement> = {},
): NewMeasurement {
  return buildAutoMeasurement(patientId, {
    source: "manual",
    analysis: null,
    image: null,
    ...overrides,
  });
}

export function buildIdleCapture(): Capture {
  return {
    id: "capture",
    createdAt: "2025-03-07T10:00:00.000Z",
    framing: null,
    details: { patientId: null, studyDate: "2025-03-07", note: null },
    jobId: null,
    phase: { name: "idle" },
  };
}
