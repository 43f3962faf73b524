import { screen } from "@testing-library/react-native";
import { createSignedInDevice } from "../test/devices";
import { renderApp } from "../test/render-app";

test("a returning user opens Patients without a connection", async () => {
  const { services } = await createSignedInDevice();
  services.network.setOnline(false);

  await renderApp(services);

  expect(screen.getByRole("heading", { name: "Patients" })).toBeOnTheScreen();
});
