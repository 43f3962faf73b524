import { screen, userEvent } from "@testing-library/react-native";
import {
  findHeading,
  openCapture,
  createMeasuringDevice,
  restartApp,
} from "../../../../test/capture-flow";
import { createSignedInDevice } from "../../../../test/devices";
import { pressButton, renderApp } from "../../../../test/render-app";

async function openTips() {
  const { services } = await createSignedInDevice();
  await renderApp(services);
  await pressButton("Measure");
  await findHeading("Capture tips");
  return services;
}

test("shows the tips and the scope note once a session", async () => {
  await openTips();
  expect(screen.getByText("Dogs, right-lateral thorax only")).toBeOnTheScreen();
  await pressButton("Continue");
  await pressButton("Back");

  await pressButton("Measure");

  expect(await findHeading("Capture")).toBeOnTheScreen();
});

test("shows the tips again in the next session", async () => {
  const services = await openTips();
  await pressButton("Continue");

  await restartApp(services);
  await pressButton("Measure");

  expect(await findHeading("Capture tips")).toBeOnTheScreen();
});

test("skips dismissed tips in the next session", async () => {
  const services = await openTips();
  await userEvent.press(screen.getByRole("checkbox"));
  await screen.findByRole("checkbox", { checked: true });

  await restartApp(services);
  await pressButton("Measure");

  expect(await findHeading("Capture")).toBeOnTheScreen();
});

test("opens dismissed tips from Capture and returns to it", async () => {
  await openCapture((await createMeasuringDevice()).services);

  await pressButton("Tips");
  await pressButton("Done");

  expect(await findHeading("Capture")).toBeOnTheScreen();
});
