import { act, screen } from "@testing-library/react-native";
import { AppState } from "react-native";
import { buildProfile } from "../../../../test/builders";
import { createSignedInDevice } from "../../../../test/devices";
import { renderApp } from "../../../../test/render-app";
import { LIMIT_MESSAGE } from "../domain/quota";

const USED_PROFILE = buildProfile({ previews: 6, saves: 1 });
const USED_TEXT = "1 preview left · 4 saves left this month";

beforeEach(() => jest.mocked(AppState.addEventListener).mockClear());

test("the usage is refreshed at start", async () => {
  const { services } = await createSignedInDevice();
  services.http.setRoute("GET /me", () => ({ body: USED_PROFILE }));

  await renderApp(services);

  expect(await screen.findByText(USED_TEXT)).toBeOnTheScreen();
});

test("the usage is refreshed on reconnection", async () => {
  const { services } = await createSignedInDevice();
  services.network.setOnline(false);
  await renderApp(services);
  services.http.setRoute("GET /me", () => ({ body: USED_PROFILE }));

  await act(async () => services.network.setOnline(true));

  expect(await screen.findByText(USED_TEXT)).toBeOnTheScreen();
});

test("the usage is refreshed on foregrounding", async () => {
  const { services } = await createSignedInDevice();
  await renderApp(services);
  services.http.setRoute("GET /me", () => ({ body: USED_PROFILE }));

  await act(async () => {
    jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener("active"));
  });

  expect(await screen.findByText(USED_TEXT)).toBeOnTheScreen();
});

test("a reached limit shows the limit message and disables Measure", async () => {
  const { services } = await createSignedInDevice(buildProfile({ previews: 5, saves: 5 }));

  await renderApp(services);

  expect(await screen.findByText(LIMIT_MESSAGE)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Measure" })).toBeDisabled();
});

test("a limit from an earlier month is lifted without a connection", async () => {
  const profile = buildProfile({ previews: 7 });
  profile.usage.month = "2020-01";
  const { services } = await createSignedInDevice(profile);
  services.network.setOnline(false);

  await renderApp(services);

  expect(await screen.findByText("7 previews left · 5 saves left this month")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Measure" })).toBeEnabled();
});

test("Pro shows no banner", async () => {
  const { services } = await createSignedInDevice(buildProfile({ tier: "pro" }));

  await renderApp(services);

  await screen.findByText(/No patients yet/);
  expect(screen.queryByText(/previews left/)).toBeNull();
});
