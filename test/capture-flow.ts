import { act, screen } from "@testing-library/react-native";
import { AppState, type AppStateStatus } from "react-native";
import { buildPatientDetails, buildProfile } from "./builders";
import { createSignedInDevice } from "./devices";
import { serveAnalysis } from "./fakes/analysis-server";
import { pressButton, renderApp } from "./render-app";

/** A device with the patient Biscuit, dismissed tips and a working analysis server. */
export async function createMeasuringDevice(profile = buildProfile()) {
  const device = await createSignedInDevice(profile);
  const { services, account } = device;
  await services.keyValueStore.setItem(`${account.accountKey}/tips-dismissed`, "true");
  const patient = await account.patients.createPatient(buildPatientDetails());
  return { ...device, patient, server: serveAnalysis(device) };
}

export function findHeading(name: string | RegExp) {
  return screen.findByRole("heading", { name });
}

/** Starts the app and opens Capture from the tab bar. */
export async function openCapture(services: Parameters<typeof renderApp>[0]) {
  await renderApp(services);
  await screen.findByText("Biscuit");
  await pressButton("Measure");
  await findHeading("Capture");
}

export async function importImage(services: Parameters<typeof renderApp>[0]) {
  await openCapture(services);
  await pressButton("Import");
}

export async function restartApp(services: Parameters<typeof renderApp>[0]) {
  screen.unmount();
  await renderApp(services);
}

/** Call it before rendering. The returned function sends a state to the subscribed listeners. */
export function mockAppState() {
  const listeners = new Set<(state: AppStateStatus) => void>();
  jest.mocked(AppState.addEventListener).mockImplementation((_type, listener) => {
    listeners.add(listener);
    return { remove: () => void listeners.delete(listener) };
  });
  return (state: AppStateStatus) => act(async () => listeners.forEach((each) => each(state)));
}
