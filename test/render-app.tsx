import { fireEvent, render, screen, userEvent, waitFor } from "@testing-library/react-native";
import { App } from "../src/app";
import type { Services } from "../src/core/services/services";

/** Renders the whole app with the real navigator and waits for its first screen. */
export async function renderApp(services: Services) {
  render(<App services={services} />);
  await waitFor(() => expect(screen.getAllByRole("heading")).not.toHaveLength(0));
}

export async function pressButton(name: string | RegExp) {
  await userEvent.press(await screen.findByRole("button", { name }));
}

export async function fillField(label: string, text: string) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}

export async function openSettings() {
  await userEvent.press(await screen.findByRole("tab", { name: "Settings" }));
  await screen.findByRole("heading", { name: "Settings" });
}

/** Chooses `date` (`YYYY-MM-DD`) in the open date picker. */
export async function pickDate(date: string) {
  fireEvent.changeText(await screen.findByLabelText("Date picker"), date);
}
