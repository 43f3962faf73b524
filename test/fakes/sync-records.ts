import type { RecordKind } from "../../src/core/database/change-queue";
import { SCORE_KINDS, SCORES } from "../../src/features/measurements/domain/scores";
import type { Patient } from "../../src/features/patients/domain/patient";
import {
  buildRecordSet,
  type ChangeResult,
  type Deletion,
  type MeasurementRecord,
  type PushResponse,
  type RecordSet,
  type SyncPage,
} from "../../src/features/sync/domain/wire-records";

type Content = Patient | MeasurementRecord;
type Outcome = Pick<ChangeResult, "status" | "error">;

interface StoredRecord {
  kind: RecordKind;
  id: string;
  revision: number;
  content: Content | null;
  /** A tombstone keeps it only after a cascade. */
  patientId: string | null;
}

const EDITABLE_FIELDS = {
  patient: ["name", "recordNo", "breed", "sex", "birthDate", "weightKg"],
  auto: ["patientId", "takenAt", "note"],
  manual: ["patientId", "takenAt", "note", "vhs", "vlas"],
};

const APPLIED: Outcome = { status: "applied", error: null };
const SUPERSEDED: Outcome = { status: "superseded", error: null };
const TARGET_DELETED: Outcome = { status: "target_deleted", error: null };

function refuseChange(code: NonNullable<Outcome["error"]>["code"], message: string): Outcome {
  return { status: "refused", error: { code, message } };
}

function describeRecords(records: StoredRecord[]): RecordSet {
  const recordSet = buildRecordSet({});
  for (const { kind, id, revision, content } of records) {
    if (content === null) {
      const deletedAt = new Date(revision).toISOString();
      recordSet.deletions.push({ kind, id, deletedAt, expectedPatientId: null });
    } else {
      (recordSet[`${kind}s`] as Content[]).push(content);
    }
  }
  return recordSet;
}

/** One clinic's records under the server's conflict rules. It validates only names and scores. */
export class FakeSyncRecords {
  readonly savedJobIds = new Set<string>();
  private readonly records = new Map<string, StoredRecord>();
  private readonly receipts = new Map<string, Outcome>();
  private readonly measurementIdByJob = new Map<string, string>();
  private lastRevision = 0;

  constructor(
    private readonly getTimeMs: () => number,
    private readonly onChange: () => void,
  ) {}

  readPage(since: string | null, limit: number): SyncPage {
    const sinceRevision = since === null ? 0 : Date.parse(since);
    const changed = [...this.records.values()]
      .filter(({ revision }) => revision > sinceRevision)
      .sort((first, second) => first.revision - second.revision);
    const page = changed.slice(0, limit);
    const cursor = page.at(-1)?.revision ?? sinceRevision;
    const laterPatients = this.listPatientsOf(page).filter(({ revision }) => revision > cursor);
    return {
      ...describeRecords([...page, ...laterPatients]),
      cursor: new Date(cursor).toISOString(),
      hasMore: changed.length > limit,
    };
  }

  pushChanges({ patients, measurements, deletions }: RecordSet): PushResponse {
    const results = [
      ...patients.map((each) => this.applyOnce("patient", each, () => this.applyPatient(each))),
      ...measurements.map((each) =>
        this.applyOnce("measurement", each, () => this.applyMeasurement(each)),
      ),
      ...deletions.map((each) => this.applyOnce(each.kind, each, () => this.applyDeletion(each))),
    ];
    const records = results
      .filter(({ error }) => error === null)
      .map(
        ({ kind, id }) =>
          this.records.get(id) ?? { kind, id, revision: 0, content: null, patientId: null },
      );
    return {
      results,
      records: describeRecords([...new Set([...records, ...this.listPatientsOf(records)])]),
    };
  }

  listMeasurements(): MeasurementRecord[] {
    return describeRecords([...this.records.values()]).measurements;
  }

  markImageStored(measurement: MeasurementRecord) {
    const image = { ...measurement.image!, remotePath: `/images/${measurement.imageId}` };
    this.writeRecord("measurement", measurement.id, { ...measurement, image });
  }

  private listPatientsOf(records: StoredRecord[]): StoredRecord[] {
    const measurements = records.filter(({ content, patientId }) => content && patientId);
    return [...new Set(measurements.map(({ patientId }) => this.records.get(patientId!)!))];
  }

  private applyOnce(kind: RecordKind, change: { id: string }, applyChange: () => Outcome) {
    const digest = JSON.stringify(change);
    const outcome = this.receipts.get(digest) ?? applyChange();
    if (outcome.error === null) {
      this.receipts.set(digest, outcome);
    }
    return { kind, id: change.id, ...outcome };
  }

  private writeRecord(kind: RecordKind, id: string, content: Content | null): StoredRecord {
    this.lastRevision = Math.max(this.getTimeMs(), this.lastRevision + 1);
    const patientId =
      content && "patientId" in content
        ? content.patientId
        : (this.records.get(id)?.patientId ?? null);
    const record = { kind, id, revision: this.lastRevision, content, patientId };
    this.records.set(id, record);
    this.onChange();
    return record;
  }

  private writeVersion(kind: RecordKind, pushed: Content): Outcome {
    const stored = this.records.get(pushed.id)?.content;
    const now = this.getTimeMs();
    const clampedTime = Math.max(now, stored ? Date.parse(stored.updatedAt) + 1 : now);
    const isFuture = Date.parse(pushed.updatedAt) > now;
    const version = isFuture
      ? { ...pushed, updatedAt: new Date(clampedTime).toISOString() }
      : pushed;
    if (!stored) {
      this.writeRecord(kind, pushed.id, version);
      return APPLIED;
    }
    const fields = [
      "updatedAt",
      ...EDITABLE_FIELDS["source" in stored ? stored.source : "patient"],
    ];
    const pickFields = (content: Content) =>
      Object.fromEntries(fields.map((field) => [field, content[field as keyof Content]]));
    const [rank, storedRank] = [version, stored].map((each) => JSON.stringify(pickFields(each)));
    if (rank! > storedRank!) {
      this.writeRecord(kind, pushed.id, { ...stored, ...pickFields(version) });
    }
    return rank! < storedRank! ? SUPERSEDED : APPLIED;
  }

  private applyPatient(patient: Patient): Outcome {
    if (this.records.get(patient.id)?.content === null) {
      return TARGET_DELETED;
    }
    if (patient.name.trim() === "") {
      return refuseChange("invalid_request", "Name is required.");
    }
    return this.writeVersion("patient", patient);
  }

  private applyMeasurement(measurement: MeasurementRecord): Outcome {
    const stored = this.records.get(measurement.id);
    const patient = this.records.get(measurement.patientId);
    const isPatientDeleted = patient?.content === null;
    const isFinal = stored && [null, measurement.patientId].includes(stored.patientId);
    if (!stored?.content && (isPatientDeleted || isFinal)) {
      return TARGET_DELETED;
    }
    for (const kind of SCORE_KINDS) {
      const { label, minimum, maximum } = SCORES[kind];
      const score = measurement[kind] ?? minimum;
      if (score < minimum || score > maximum) {
        return refuseChange(
          "invalid_request",
          `${label} must be between ${minimum} and ${maximum}.`,
        );
      }
    }
    if (patient === undefined) {
      return refuseChange("patient_not_synced", "Its patient has not synced yet.");
    }
    if (isPatientDeleted) {
      this.writeVersion("measurement", { ...measurement, patientId: stored!.patientId! });
      return TARGET_DELETED;
    }
    return this.claimSave(measurement) ?? this.writeVersion("measurement", measurement);
  }

  /** Returns the refusal, or null when the measurement may use its job's save. */
  private claimSave({ id, analysis }: MeasurementRecord): Outcome | null {
    if (analysis === null) {
      return null;
    }
    if (!this.savedJobIds.has(analysis.jobId)) {
      return refuseChange("save_not_counted", "The server has no record of this save.");
    }
    if ((this.measurementIdByJob.get(analysis.jobId) ?? id) !== id) {
      return refuseChange("already_saved", "This result is already saved as another study.");
    }
    this.measurementIdByJob.set(analysis.jobId, id);
    return null;
  }

  private applyDeletion({ kind, id, expectedPatientId }: Deletion): Outcome {
    const stored = this.records.get(id);
    if (stored && expectedPatientId !== null && expectedPatientId !== stored.patientId) {
      return SUPERSEDED;
    }
    const tombstone = stored?.content === null ? stored : this.writeRecord(kind, id, null);
    if (expectedPatientId === null) {
      tombstone.patientId = null;
    }
    for (const measurement of this.listMeasurements().filter((each) => each.patientId === id)) {
      this.writeRecord("measurement", measurement.id, null);
    }
    return APPLIED;
  }
}
