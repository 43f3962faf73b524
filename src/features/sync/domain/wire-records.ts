import type { Schemas } from "../../../core/api/types";
import type { Measurement } from "../../measurements/domain/measurement";

export type MeasurementRecord = Schemas["MeasurementRecord"];
export type Deletion = Schemas["Deletion"];
export type RecordSet = Schemas["RecordSet"];
export type ChangeResult = Schemas["ChangeResult"];
export type PushResponse = Schemas["PushResponse"];
export type SyncPage = Schemas["SyncPage"];

export function buildRecordSet(records: Partial<RecordSet>): RecordSet {
  return { patients: [], measurements: [], deletions: [], ...records };
}

export function countRecords({ patients, measurements, deletions }: RecordSet): number {
  return patients.length + measurements.length + deletions.length;
}

export function toMeasurementRecord(measurement: Measurement): MeasurementRecord {
  const { studyDate, analysis, image, ...fields } = measurement;
  return {
    ...fields,
    takenAt: `${studyDate}T00:00:00.000Z`,
    confidence: analysis?.confidence ?? null,
    viewOk: analysis?.viewOk ?? null,
    analysis: analysis && {
      jobId: analysis.jobId,
      reason: analysis.reason,
      modelVersion: analysis.modelVersion,
      longAxisVertebrae: analysis.longAxisVertebrae,
      shortAxisVertebrae: analysis.shortAxisVertebrae,
    },
    imageId: image?.id ?? null,
    image: image && { ...image, remotePath: null },
  };
}

export function fromMeasurementRecord(record: MeasurementRecord): Measurement {
  const { analysis, confidence, viewOk, image } = record;
  const hasAnalysis = analysis !== null && confidence !== null && viewOk !== null;
  return {
    id: record.id,
    patientId: record.patientId,
    source: record.source,
    vhs: record.vhs,
    vlas: record.vlas,
    studyDate: record.takenAt.slice(0, "YYYY-MM-DD".length),
    note: record.note,
    analysis: hasAnalysis ? { ...analysis, confidence, viewOk } : null,
    image: image && {
      id: image.id,
      width: image.width,
      height: image.height,
      landmarks: image.landmarks,
      spineLengths: image.spineLengths,
    },
    createdBy: record.createdBy,
    createdByName: record.createdByName,
    createdAt: record.createdAt,
    updatedAt: record.updatedAt,
  };
}
