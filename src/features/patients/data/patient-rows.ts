import { buildUpsert } from "../../../core/database/statements";
import type { SqlDatabase, SqlStatement } from "../../../core/services/storage";
import { normalizeText } from "../../../core/text";
import type { Patient } from "../domain/patient";

/** `condition` is SQL with one placeholder for each of `parameters`. */
export function selectPatients(
  database: SqlDatabase,
  condition: string,
  parameters: string[],
): Promise<Patient[]> {
  return database.queryRows<Patient>(
    `SELECT id, owner_user_id AS ownerUserId, name, record_no AS recordNo, breed, sex,
      birth_date AS birthDate, weight_kg AS weightKg,
      created_at AS createdAt, updated_at AS updatedAt
    FROM patients WHERE ${condition}`,
    parameters,
  );
}

export function buildPatientUpsert(patient: Patient): SqlStatement {
  return buildUpsert("patients", {
    id: patient.id,
    owner_user_id: patient.ownerUserId,
    name: patient.name,
    record_no: patient.recordNo,
    breed: patient.breed,
    sex: patient.sex,
    birth_date: patient.birthDate,
    weight_kg: patient.weightKg,
    created_at: patient.createdAt,
    updated_at: patient.updatedAt,
    normalized_name: normalizeText(patient.name),
    normalized_record_no: normalizeText(patient.recordNo ?? ""),
    normalized_breed: normalizeText(patient.breed ?? ""),
  });
}
