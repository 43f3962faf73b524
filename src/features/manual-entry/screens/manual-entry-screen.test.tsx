import { act, screen, waitFor } from "@testing-library/react-native";
import { buildProfile } from "../../../../test/builders";
import { openPatientDetail } from "../../../../test/patient-screens";
import { fillField, pickDate, pressButton } from "../../../../test/render-app";

async function openManualEntry() {
  const device = await openPatientDetail(buildProfile({ tier: "pro" }));
  await pressButton("Add manual entry");
  return device;
}

test("saves an entry offline and lists it with the manual label", async () => {
  const { services } = await openManualEntry();
  await pressButton(/^Study date/);
  await pickDate("2024-05-01");
  await fillField("VHS", "10,4");
  await act(async () => services.network.setOnline(false));

  await pressButton("Save");

  const row = await screen.findByRole("button", { name: "1 May 2024, manual, VHS 10.4" });
  expect(row).toHaveTextContent(/manual/);
});

test("refuses a VHS out of range", async () => {
  const { account, patient } = await openManualEntry();
  await fillField("VHS", "20");

  await pressButton("Save");

  expect(await screen.findByText("Enter a VHS from 6.0 to 14.0.")).toBeOnTheScreen();
  expect(await account.measurements.listMeasurements(patient.id)).toEqual([]);
});

test("clears the missing-score error when VLAS is entered", async () => {
  await openManualEntry();
  await pressButton("Save");
  await screen.findByText("Enter VHS, VLAS or both.");

  await fillField("VLAS", "2.1");

  await waitFor(() => expect(screen.queryByText("Enter VHS, VLAS or both.")).toBeNull());
});

test("asks before leaving with an unsaved score", async () => {
  await openManualEntry();
  await fillField("VHS", "10.4");

  await pressButton("Back");

  expect(await screen.findByText("Discard changes?")).toBeOnTheScreen();
});

test("locks when the clinic leaves Pro", async () => {
  const { services } = await openManualEntry();
  services.http.setRoute("GET /me", () => ({ body: buildProfile({ tier: "free" }) }));

  await act(async () => services.network.setOnline(false));
  await act(async () => services.network.setOnline(true));

  expect(await screen.findByText("Manual entry is part of Pro")).toBeOnTheScreen();
});
