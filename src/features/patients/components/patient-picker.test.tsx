import { screen, waitFor } from "@testing-library/react-native";
import { buildAutoMeasurement, buildPatientDetails, buildProfile } from "../../../../test/builders";
import { openPatientDetail } from "../../../../test/patient-screens";
import { fillField, pressButton } from "../../../../test/render-app";

/** Opens the picker from a study of "Biscuit", on a device that also has "Pepper". */
async function openPicker() {
  const device = await openPatientDetail(buildProfile(), (id) => [buildAutoMeasurement(id)]);
  await device.account.patients.createPatient(buildPatientDetails({ name: "Pepper" }));
  await pressButton(/^7 Mar 2025/);
  await pressButton(/^Move to/);
  return device;
}

test("omits the excluded patient", async () => {
  await openPicker();

  await screen.findByRole("button", { name: /^Pepper/ });

  expect(screen.queryByRole("button", { name: /^Biscuit, / })).toBeNull();
});

test("creates a patient from the search text", async () => {
  const { account } = await openPicker();
  await screen.findByRole("button", { name: /^Pepper/ });
  await fillField("Search patients", "Otto ");
  await pressButton("New patient");

  await pressButton("Create patient");

  await waitFor(() => expect(screen.queryByLabelText("Name")).toBeNull());
  const rows = await account.patients.searchPatients({ text: "otto", limit: 2, offset: 0 });
  expect(rows).toMatchObject([{ name: "Otto" }]);
});

test("asks before closing a new patient with unsaved input", async () => {
  await openPicker();
  await pressButton("New patient");
  await fillField("Name", "Otto");

  await pressButton("Close");
  await pressButton("Keep editing");

  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Otto");
});
