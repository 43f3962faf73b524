import { act, screen, userEvent, within } from "@testing-library/react-native";
import { buildProfile } from "../../../../test/builders";
import { createSignedInDevice } from "../../../../test/devices";
import { buildErrorResponse } from "../../../../test/fakes/http";
import { fillField, openSettings, pressButton, renderApp } from "../../../../test/render-app";
import type { Invite } from "../domain/invite";

const ADMIN = buildProfile({ role: "admin", previews: 1 });
const COLLEAGUE = {
  ...buildProfile({ userId: "22222222-2222-4222-8222-222222222222", previews: 3, saves: 2 }),
  displayName: "Second clinician",
};

function buildInvite(overrides: Partial<Invite> = {}): Invite {
  return {
    code: "ACDE3467",
    clinicId: "TESTCLINIC",
    role: "clinician",
    status: "active",
    email: null,
    createdAt: new Date(2026, 2, 1, 12).toISOString(),
    expiresAt: new Date(2026, 2, 15, 12).toISOString(),
    usedBy: null,
    usedByName: null,
    ...overrides,
  };
}

async function renderAdminSettings(invites: Invite[] = []) {
  const { services } = await createSignedInDevice(ADMIN);
  services.http.setRoute("GET /invites", () => ({ body: invites }));
  services.http.setRoute("GET /members", () => ({ body: [ADMIN, COLLEAGUE] }));
  await renderApp(services);
  await openSettings();
  return services;
}

test("each invite shows its status, and only an active one can be revoked", async () => {
  await renderAdminSettings([
    buildInvite(),
    buildInvite({ code: "USED3467", status: "used", usedByName: "Second clinician" }),
    buildInvite({ code: "PAST3467", status: "expired", role: "admin" }),
  ]);

  await pressButton("Invite codes");

  expect(await screen.findByText("Clinician · Expires 15 Mar 2026")).toBeOnTheScreen();
  expect(screen.getByText("Clinician · Used by Second clinician")).toBeOnTheScreen();
  expect(screen.getByText("Administrator · Expired 15 Mar 2026")).toBeOnTheScreen();
  expect(screen.getAllByRole("button", { name: "Revoke" })).toHaveLength(1);
});

test.each([
  [" ", null],
  [" New@Example.com ", "new@example.com"],
])("an invite for the email input %j is sent with %j", async (input, expectedEmail) => {
  const services = await renderAdminSettings();
  const createInvite = jest.fn(() => ({ body: buildInvite() }));
  services.http.setRoute("POST /invites", createInvite);
  await pressButton("Invite codes");
  await pressButton("New invite");

  await userEvent.press(screen.getByRole("radio", { name: "Administrator" }));
  await fillField("Send to email", input);
  await pressButton("Generate code");

  await screen.findByRole("heading", { name: "Invite ready" });
  expect(createInvite).toHaveBeenCalledWith(
    expect.objectContaining({ body: { role: "admin", email: expectedEmail } }),
  );
});

test("a failed revocation stays on screen", async () => {
  const services = await renderAdminSettings([buildInvite()]);
  services.http.setRoute("POST /invites/{code}/revoke", () =>
    buildErrorResponse(410, "invite_used", "Invite already used"),
  );
  await pressButton("Invite codes");

  await pressButton("Revoke");
  await pressButton("Revoke code");

  expect(await screen.findByText("Invite already used")).toBeOnTheScreen();
});

test("a list that failed to load offline loads on retry", async () => {
  const services = await renderAdminSettings();
  services.network.setOnline(false);
  await pressButton("Invite codes");
  await screen.findByText("Could not load invite codes");

  await act(async () => services.network.setOnline(true));
  await pressButton("Try again");

  expect(await screen.findByText("No invite codes yet")).toBeOnTheScreen();
});

test("Members shows the usage of each member and of the clinic", async () => {
  await renderAdminSettings();

  await pressButton("Members");

  const card = within(await screen.findByLabelText("Second clinician"));
  expect(card.getByText("3 of 7 used")).toBeOnTheScreen();
  expect(card.getByText("2 of 5 used")).toBeOnTheScreen();
  expect(screen.getByText("2 members used 4 previews and 2 saves this month.")).toBeOnTheScreen();
});

test("an administrator cannot remove their own membership", async () => {
  await renderAdminSettings();

  await pressButton("Members");

  expect(within(await screen.findByLabelText(ADMIN.displayName)).queryByRole("button")).toBeNull();
});
