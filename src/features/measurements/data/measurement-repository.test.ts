import { buildAutoMeasurement, buildPatientDetails } from "../../../../test/builders";
import { createSignedInDevice, saveStudy } from "../../../../test/devices";
import { RecordDeletedError } from "../../../core/errors";

async function createDeviceWithPatient() {
  const device = await createSignedInDevice();
  const patient = await device.account.patients.createPatient(buildPatientDetails());
  return { device, patient, measurements: device.account.measurements };
}

test("a saved measurement reads back unchanged", async () => {
  const { measurements, patient } = await createDeviceWithPatient();
  const measurement = buildAutoMeasurement(patient.id, { note: `'); DROP TABLE "patients"` });

  await measurements.createMeasurement(measurement);

  expect(await measurements.getMeasurement(measurement.id)).toMatchObject(measurement);
});

test("concurrent creates with one id save once", async () => {
  const { measurements, patient } = await createDeviceWithPatient();
  const measurement = buildAutoMeasurement(patient.id);

  await Promise.all([measurement, measurement].map(measurements.createMeasurement));

  expect(await measurements.listMeasurements(patient.id)).toHaveLength(1);
});

test("a moved measurement outlives its former patient", async () => {
  const { device, measurements, patient } = await createDeviceWithPatient();
  const other = await device.account.patients.createPatient(buildPatientDetails());
  const { id } = await saveStudy(device, buildAutoMeasurement(patient.id));

  await measurements.updateMeasurement(id, { patientId: other.id });
  await device.account.patients.deletePatient(patient.id);

  expect(await measurements.listMeasurements(other.id)).toHaveLength(1);
  expect(await device.services.files.listFiles()).toHaveLength(3);
});

test("createMeasurement rejects a deleted patient", async () => {
  const { device, measurements, patient } = await createDeviceWithPatient();
  await device.account.patients.deletePatient(patient.id);

  await expect(measurements.createMeasurement(buildAutoMeasurement(patient.id))).rejects.toThrow(
    RecordDeletedError,
  );
});

test("deleteMeasurement deletes the image files", async () => {
  const { device, measurements, patient } = await createDeviceWithPatient();
  const { id } = await saveStudy(device, buildAutoMeasurement(patient.id));

  await measurements.deleteMeasurement(id);

  expect(await device.services.files.listFiles()).toEqual([]);
});

test("an update without changes keeps updatedAt", async () => {
  const { measurements, patient } = await createDeviceWithPatient();
  const { id, updatedAt } = await measurements.createMeasurement(buildAutoMeasurement(patient.id));

  await measurements.updateMeasurement(id, {});

  expect(await measurements.getMeasurement(id)).toMatchObject({ updatedAt });
});
