import { buildUpsert } from "../../../core/database/statements";
import type { SqlDatabase, SqlStatement } from "../../../core/services/storage";
import type { Measurement } from "../domain/measurement";

/** The study order, on the alias `m`. */
export const NEWEST_FIRST = "ORDER BY m.study_date DESC, m.created_at DESC, m.id DESC";

interface MeasurementRow extends Omit<Measurement, "analysis" | "image"> {
  analysisJson: string | null;
  imageJson: string | null;
}

/** Newest study first. `condition` is SQL on the alias `m`, with placeholders for `parameters`. */
export async function selectMeasurements(
  database: SqlDatabase,
  condition: string,
  parameters: string[],
): Promise<Measurement[]> {
  const rows = await database.queryRows<MeasurementRow>(
    `SELECT m.id, m.patient_id AS patientId, m.source, m.vhs, m.vlas, m.study_date AS studyDate,
      m.note, m.created_by AS createdBy, m.created_by_name AS createdByName,
      m.created_at AS createdAt, m.updated_at AS updatedAt, m.analysis_json AS analysisJson,
      (SELECT json_object('id', id, 'width', width, 'height', height,
          'landmarks', json(landmarks_json), 'spineLengths', json(spine_lengths_json))
        FROM images WHERE measurement_id = m.id) AS imageJson
    FROM measurements m WHERE ${condition}
    ${NEWEST_FIRST}`,
    parameters,
  );
  return rows.map(({ analysisJson, imageJson, ...columns }) => ({
    ...columns,
    analysis: analysisJson === null ? null : JSON.parse(analysisJson),
    image: imageJson === null ? null : JSON.parse(imageJson),
  }));
}

export function buildMeasurementUpsert(measurement: Measurement): SqlStatement[] {
  const { analysis, image } = measurement;
  const measurementUpsert = buildUpsert("measurements", {
    id: measurement.id,
    patient_id: measurement.patientId,
    source: measurement.source,
    vhs: measurement.vhs,
    vlas: measurement.vlas,
    study_date: measurement.studyDate,
    note: measurement.note,
    analysis_json: analysis && JSON.stringify(analysis),
    created_by: measurement.createdBy,
    created_by_name: measurement.createdByName,
    created_at: measurement.createdAt,
    updated_at: measurement.updatedAt,
  });
  if (image === null) {
    return [measurementUpsert];
  }
  const imageUpsert = buildUpsert("images", {
    id: image.id,
    measurement_id: measurement.id,
    width: image.width,
    height: image.height,
    landmarks_json: JSON.stringify(image.landmarks),
    spine_lengths_json: JSON.stringify(image.spineLengths),
  });
  return [measurementUpsert, imageUpsert];
}
