import { v4 as createUuid } from "uuid";
import { readData, type ApiClient } from "../../src/core/api/api-client";
import type { RecordKind } from "../../src/core/database/change-queue";
import type { Size } from "../../src/core/services/media";
import type { NewMeasurement } from "../../src/features/measurements/data/measurement-repository";
import type { Patient } from "../../src/features/patients/domain/patient";
import {
  buildRecordSet,
  toMeasurementRecord,
  type Deletion,
  type MeasurementRecord,
  type RecordSet,
} from "../../src/features/sync/domain/wire-records";
import {
  buildAnalysis,
  buildAutoMeasurement,
  buildManualMeasurement,
  buildPatientDetails,
  buildStudyImage,
} from "../builders";

/** A member of a Pro clinic on the server under test. */
export interface ContractTarget {
  routes: ApiClient["routes"];
  userId: string;
  /** Returns the id of a job whose save was counted, and the size of the image to upload. */
  createSavedJob(): Promise<{ jobId: string; size: Size }>;
  /** Both resolve to the HTTP status. */
  uploadImage(imageId: string): Promise<number>;
  downloadImage(imageId: string, variant: string): Promise<number>;
}

export function getTimestamp(offsetMinutes: number): string {
  return new Date(Date.now() + offsetMinutes * 60_000).toISOString();
}

export function buildDeletionOf(
  kind: RecordKind,
  { id }: { id: string },
  expectedPatientId: string | null = null,
): Deletion {
  return { kind, id, deletedAt: getTimestamp(0), expectedPatientId };
}

export type ContractClient = Awaited<ReturnType<typeof createContractClient>>;

/** Its pulls omit the records that the clinic had before this call. */
export async function createContractClient(target: ContractTarget) {
  const { routes, userId } = target;
  const readPage = (since?: string, limit?: number) =>
    readData(routes.GET("/sync", { params: { query: { since, limit } } }));
  const { cursor } = await readPage();
  const timestamps = { createdAt: getTimestamp(-60), updatedAt: getTimestamp(-60) };

  const pushChanges = (changes: Partial<RecordSet>) =>
    readData(routes.POST("/sync", { body: buildRecordSet(changes) }));

  const buildPatient = (fields: Partial<Patient> = {}): Patient => ({
    ...buildPatientDetails(),
    ...timestamps,
    id: createUuid(),
    ownerUserId: userId,
    ...fields,
  });

  const toRecord = (measurement: NewMeasurement) =>
    toMeasurementRecord({
      ...measurement,
      ...timestamps,
      createdBy: userId,
      createdByName: "Test clinician",
    });

  return {
    ...target,
    pushChanges,
    buildPatient,
    pullChanges: (since = cursor, limit?: number) => readPage(since, limit),

    /** Returns the error code of each refused change, and the status of each other one. */
    async pushForOutcomes(changes: Partial<RecordSet>) {
      return (await pushChanges(changes)).results.map(({ status, error }) => error?.code ?? status);
    },

    buildEntry: (patient: Patient, fields: Partial<MeasurementRecord> = {}) => ({
      ...toRecord(buildManualMeasurement(patient.id)),
      ...fields,
    }),

    buildStudy: (patient: Patient, { jobId, size }: { jobId: string; size?: Size }) =>
      toRecord(
        buildAutoMeasurement(patient.id, {
          analysis: buildAnalysis({ jobId }),
          image: { ...buildStudyImage(), ...size },
        }),
      ),

    async createPatient() {
      const patient = buildPatient();
      await pushChanges({ patients: [patient] });
      return patient;
    },
  };
}
