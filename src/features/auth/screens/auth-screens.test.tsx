import { fireEvent, screen } from "@testing-library/react-native";
import { buildProfile } from "../../../../test/builders";
import { createSignedInDevice } from "../../../../test/devices";
import { buildErrorResponse } from "../../../../test/fakes/http";
import { createFakeServices, type FakeServices } from "../../../../test/fakes/services";
import { fillField, pressButton, renderApp } from "../../../../test/render-app";

const SESSION_RESPONSE = { body: { token: "new-token", profile: buildProfile() } };
const INVITE = { clinicId: "TESTCLINIC", inviteCode: "ACDE3467" };
const CREDENTIALS = { email: "clinician@example.com", password: " a long password " };

async function renderFreshInstall() {
  const services = createFakeServices();
  services.http.setRoute("POST /join/validate", () => ({
    body: { clinicName: "Test clinic", role: "clinician" },
  }));
  services.http.setRoute("POST /auth/register", () => SESSION_RESPONSE);
  services.http.setRoute("POST /auth/login", () => SESSION_RESPONSE);
  services.http.setRoute("POST /auth/password-reset", () => ({}));
  await renderApp(services);
  return services;
}

function listBodies(services: FakeServices, path: string) {
  return services.http.requests.filter((request) => request.path === path).map(({ body }) => body);
}

async function submitInvite({ clinicId, inviteCode } = INVITE) {
  await fillField("Clinic ID", clinicId);
  await fillField("Invite code", inviteCode);
  await pressButton("Continue");
}

async function fillCredentials() {
  await fillField("Email", " Clinician@Example.com ");
  await fillField("Password", CREDENTIALS.password);
}

async function submitResetWithoutClinic(services: FakeServices) {
  services.http.setRoute("POST /auth/password-reset/confirm", () =>
    buildErrorResponse(403, "no_clinic", "Your password was changed."),
  );
  await fillField("Email", CREDENTIALS.email);
  await pressButton("Forgot your password?");
  await pressButton("Send code");
  await fillField("Reset code", "acde 3467");
  await fillField("New password", CREDENTIALS.password);
  await pressButton("Change password");
}

function findPatientsHeading() {
  return screen.findByRole("heading", { name: "Patients" });
}

test("registration normalizes the codes and email, and not the password", async () => {
  const services = await renderFreshInstall();

  await submitInvite({ clinicId: " testclinic ", inviteCode: "acde-3467" });
  await fillField("Your name", " Test clinician ");
  await fillCredentials();
  await pressButton("Create account");

  await findPatientsHeading();
  expect(listBodies(services, "/auth/register")).toEqual([
    { ...INVITE, ...CREDENTIALS, displayName: "Test clinician" },
  ]);
  expect(await services.tokenStore.getToken()).toBe("new-token");
});

test("malformed codes are refused without a request", async () => {
  const services = await renderFreshInstall();

  await submitInvite({ clinicId: "ABC", inviteCode: "ACDE34677" });

  expect(await screen.findByText("A clinic ID has 6 to 12 letters and digits.")).toBeOnTheScreen();
  expect(screen.getByText("An invite code has 8 letters and digits.")).toBeOnTheScreen();
  expect(services.http.requests).toEqual([]);
});

test.each([
  ["unknown_clinic", "Unknown clinic"],
  ["invite_used", "Invite already used"],
  ["invite_revoked", "Invite revoked"],
  ["rate_limited", "Too many attempts. Try again later."],
])("the join refusal %s shows the server's text", async (code, message) => {
  const services = await renderFreshInstall();
  services.http.setRoute("POST /join/validate", () => buildErrorResponse(400, code, message));

  await submitInvite();

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test("joining offline asks for a connection and keeps the input", async () => {
  const services = await renderFreshInstall();
  services.network.setOnline(false);

  await submitInvite();

  expect(await screen.findByText("Connect to the internet to join")).toBeOnTheScreen();
  expect(screen.getByLabelText("Invite code")).toHaveDisplayValue(INVITE.inviteCode);
});

test("an existing account signs in with the invite", async () => {
  const services = await renderFreshInstall();

  await submitInvite();
  await pressButton("Join with an existing account");
  await fillCredentials();
  await pressButton("Sign in and join");

  await findPatientsHeading();
  expect(listBodies(services, "/auth/login")).toEqual([{ ...CREDENTIALS, invite: INVITE }]);
});

test("pressing the return key twice signs in once", async () => {
  const services = await renderFreshInstall();
  await pressButton("Already have an account? Sign in");
  await fillCredentials();

  fireEvent(screen.getByLabelText("Password"), "submitEditing");
  fireEvent(screen.getByLabelText("Password"), "submitEditing");

  await findPatientsHeading();
  expect(listBodies(services, "/auth/login")).toEqual([CREDENTIALS]);
});

test("the password is hidden until Show password is pressed", async () => {
  await renderFreshInstall();
  await pressButton("Already have an account? Sign in");
  expect(await screen.findByLabelText("Password")).toHaveProp("secureTextEntry", true);

  await pressButton("Show password");

  expect(screen.getByLabelText("Password")).toHaveProp("secureTextEntry", false);
});

test("a 401 opens sign-in with a notice and the email filled in", async () => {
  const { services, profile } = await createSignedInDevice();
  services.http.setRoute("GET /me", () => buildErrorResponse(401, "unauthorized", "Ended"));

  await renderApp(services);

  expect(await screen.findByText("Your session has ended")).toBeOnTheScreen();
  expect(screen.getByLabelText("Email")).toHaveDisplayValue(profile.email);
  expect(await services.tokenStore.getToken()).toBeNull();
});

test("a password reset of an account without a clinic leads to Join", async () => {
  const services = await renderFreshInstall();
  await pressButton("Already have an account? Sign in");

  await submitResetWithoutClinic(services);
  await pressButton("Join a clinic");

  expect(await screen.findByRole("heading", { name: "Join your clinic" })).toBeOnTheScreen();
});

test("a password reset during a join completes the join", async () => {
  const services = await renderFreshInstall();
  await submitInvite();
  await pressButton("Join with an existing account");

  await submitResetWithoutClinic(services);

  await findPatientsHeading();
  expect(listBodies(services, "/auth/login")).toEqual([{ ...CREDENTIALS, invite: INVITE }]);
});
