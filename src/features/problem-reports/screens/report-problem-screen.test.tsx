import { act, screen, userEvent } from "@testing-library/react-native";
import { buildAutoMeasurement, buildPatientDetails } from "../../../../test/builders";
import { createSignedInDevice, saveStudy } from "../../../../test/devices";
import type { FakeServices } from "../../../../test/fakes/services";
import { fillField, openSettings, pressButton, renderApp } from "../../../../test/render-app";

async function createReportingDevice() {
  const device = await createSignedInDevice();
  device.services.http.setRoute("POST /bug-reports", () => ({ status: 201, body: { id: "1" } }));
  return device;
}

async function sendReport(services: FakeServices) {
  await pressButton("Send report");
  await screen.findByText("Report sent. Thank you.");
  const request = services.http.requests.find(({ path }) => path === "/bug-reports")!;
  return request.body as Record<string, string>;
}

async function writeGeneralReport() {
  const { services } = await createReportingDevice();
  await renderApp(services);
  await openSettings();
  await pressButton("Report a problem");
  await fillField("What happened?", "The list is slow");
  return services;
}

async function writeResultReport() {
  const device = await createReportingDevice();
  const patient = await device.account.patients.createPatient(buildPatientDetails());
  await saveStudy(device, buildAutoMeasurement(patient.id));
  await renderApp(device.services);
  await pressButton(/Biscuit/);
  await userEvent.press((await screen.findAllByRole("button", { name: /7 Mar 2025/ }))[0]!);
  await pressButton("This looks wrong");
  await fillField("What looks wrong?", "The apex is too low");
  return device.services;
}

test("a report holds the text and the device details", async () => {
  const services = await writeGeneralReport();

  expect(await sendReport(services)).toEqual({
    description: "The list is slow",
    device: JSON.stringify(services.getDeviceDetails()),
  });
});

test("a failed report keeps its text", async () => {
  const services = await writeGeneralReport();
  await act(async () => services.network.setOnline(false));

  await pressButton("Send report");

  expect(await screen.findByText(/Could not reach the server/)).toBeOnTheScreen();
  expect(screen.getByLabelText("What happened?")).toHaveDisplayValue("The list is slow");
});

test("leaving an unsent report asks first", async () => {
  await writeGeneralReport();

  await pressButton("Back");

  expect(await screen.findByText("Discard changes?")).toBeOnTheScreen();
});

test("a result report holds the scores, and no image or patient name", async () => {
  const report = await sendReport(await writeResultReport());

  expect(JSON.parse(report.context!)).toMatchObject({
    vhs: 10,
    vlas: 2,
    modelVersion: "test-model",
  });
  expect(report).not.toHaveProperty("image");
  expect(JSON.stringify(report)).not.toContain("Biscuit");
});

test("a result report holds the original image when it is ticked", async () => {
  const services = await writeResultReport();

  await userEvent.press(await screen.findByRole("checkbox", { name: "Include the radiograph" }));

  expect((await sendReport(services)).image).toBe("original");
});

describe("when the database fails to open", () => {
  beforeEach(() => void jest.spyOn(console, "error").mockImplementation());
  afterEach(() => jest.mocked(console.error).mockRestore());

  async function renderCrashedApp() {
    const { services } = await createReportingDevice();
    const openDatabase = jest.fn(services.openDatabase);
    openDatabase.mockRejectedValueOnce(new Error("database is locked"));
    await renderApp({ ...services, openDatabase });
    await screen.findByRole("heading", { name: "Something went wrong" });
    return services;
  }

  test("Try again opens the app", async () => {
    await renderCrashedApp();

    await pressButton("Try again");

    expect(await screen.findByRole("heading", { name: "Patients" })).toBeOnTheScreen();
  });

  test("a report holds the error", async () => {
    const services = await renderCrashedApp();

    await pressButton("Report a problem");
    await fillField("What happened?", "It does not open");

    const report = await sendReport(services);
    expect(JSON.parse(report.context!).message).toBe("Error: database is locked");
  });

  test("sign-out opens sign-in", async () => {
    await renderCrashedApp();

    await pressButton("Sign out");
    await userEvent.press(screen.getAllByRole("button", { name: "Sign out" }).at(-1)!);

    expect(await screen.findByRole("heading", { name: "Sign in" })).toBeOnTheScreen();
  });
});
