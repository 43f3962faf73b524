import { v4 as createUuid } from "uuid";
import type { RecordReference } from "../../../core/database/change-queue";
import { getNextTimestamp, type RecordStore } from "../../../core/database/record-store";
import { buildDeletion } from "../../../core/database/statements";
import { RecordDeletedError } from "../../../core/errors";
import { normalizeText } from "../../../core/text";
import { findBreed } from "../../breeds/domain/breed-names";
import { NEWEST_FIRST } from "../../measurements/data/measurement-rows";
import { hasWarning } from "../../measurements/domain/measurement";
import type { Patient, PatientDetails, PatientSummary } from "../domain/patient";
import { buildPatientUpsert, selectPatients } from "./patient-rows";

export interface PatientSearch {
  /**
   * Each word must occur in the name, record number or breed, ignoring case and accents.
   * A breed's alias also matches the breed's name.
   */
  text: string;
  limit: number;
  offset: number;
}

export interface PatientRepository {
  /** Sorted by name. */
  searchPatients(search: PatientSearch): Promise<PatientSummary[]>;
  getPatient(id: string): Promise<Patient | null>;
  findByRecordNo(recordNo: string): Promise<Patient[]>;
  createPatient(details: PatientDetails): Promise<Patient>;
  /** Empty `changes` write nothing, so they cannot win a sync conflict. */
  updatePatient(id: string, changes: Partial<PatientDetails>): Promise<Patient>;
  /** Also deletes the patient's measurements and image files. */
  deletePatient(id: string): Promise<void>;
}

interface SummaryRow extends Omit<PatientSummary, "hasWarning"> {
  analysisJson: string | null;
}

const WORD_CONDITION =
  "(instr(normalized_name, ?) OR instr(normalized_record_no, ?) OR instr(normalized_breed, ?))";

export function createPatientRepository(store: RecordStore, userId: string): PatientRepository {
  const { database } = store;

  async function getPatient(id: string): Promise<Patient | null> {
    const [patient] = await selectPatients(database, "id = ?", [id]);
    return patient ?? null;
  }

  async function writePatient(patient: Patient): Promise<Patient> {
    const reference: RecordReference = { kind: "patient", id: patient.id };
    await store.commitLocalChange([reference], [buildPatientUpsert(patient)]);
    return patient;
  }

  /** The server may still store these under another patient, so its cascade would omit them. */
  async function listQueuedMeasurements(patientId: string): Promise<RecordReference[]> {
    const rows = await database.queryRows<{ id: string }>(
      "SELECT id FROM measurements WHERE patient_id = ?",
      [patientId],
    );
    const measurementIds = new Set(rows.map((row) => row.id));
    const changes = await store.queue.listChanges();
    return changes.filter(({ kind, id }) => kind === "measurement" && measurementIds.has(id));
  }

  return {
    getPatient,

    async searchPatients({ text, limit, offset }) {
      const words = normalizeText(text).split(" ");
      const breed = findBreed(text);
      const rows = await database.queryRows<SummaryRow>(
        `SELECT p.id, p.name, p.record_no AS recordNo, p.breed,
          latest.study_date AS lastStudyDate, latest.vhs, latest.vlas,
          latest.analysis_json AS analysisJson,
          (SELECT images.id FROM measurements m JOIN images ON images.measurement_id = m.id
            WHERE m.patient_id = page.id ${NEWEST_FIRST} LIMIT 1) AS imageId
        FROM (
          SELECT id, normalized_name FROM patients
          WHERE ${words.map(() => WORD_CONDITION).join(" AND ")} OR normalized_breed = ?
          ORDER BY normalized_name, id LIMIT ? OFFSET ?
        ) page
        JOIN patients p ON p.id = page.id
        LEFT JOIN measurements latest
          ON latest.id = (SELECT m.id FROM measurements m WHERE m.patient_id = page.id ${NEWEST_FIRST} LIMIT 1)
        ORDER BY page.normalized_name, page.id`,
        [
          ...words.flatMap((word) => [word, word, word]),
          breed && normalizeText(breed),
          limit,
          offset,
        ],
      );
      return rows.map(({ analysisJson, ...columns }) => ({
        ...columns,
        hasWarning: analysisJson !== null && hasWarning(JSON.parse(analysisJson)),
      }));
    },

    findByRecordNo: (recordNo) =>
      selectPatients(database, "record_no IS NOT NULL AND normalized_record_no = ?", [
        normalizeText(recordNo),
      ]),

    createPatient: (details) =>
      store.runExclusive(() => {
        const now = store.getCurrentTime().toISOString();
        const id = createUuid();
        return writePatient({
          ...details,
          id,
          ownerUserId: userId,
          createdAt: now,
          updatedAt: now,
        });
      }),

    updatePatient: (id, changes) =>
      store.runExclusive(async () => {
        const patient = await getPatient(id);
        if (patient === null) {
          throw new RecordDeletedError(`Patient ${id} does not exist`);
        }
        if (Object.keys(changes).length === 0) {
          return patient;
        }
        const updatedAt = getNextTimestamp(store.getCurrentTime(), patient.updatedAt);
        return writePatient({ ...patient, ...changes, updatedAt });
      }),

    deletePatient: (id) =>
      store.runExclusive(async () => {
        const patient: RecordReference = { kind: "patient", id };
        const measurements = await listQueuedMeasurements(id);
        const deletedAt = store.getCurrentTime().toISOString();
        await store.commitLocalChange(
          [...measurements, patient],
          [
            ...measurements.flatMap((each) => buildDeletion(each, deletedAt, { isCascade: true })),
            ...buildDeletion(patient, deletedAt),
          ],
        );
      }),
  };
}
