import {
  buildAutoMeasurement,
  buildIdleCapture,
  buildPatientDetails,
} from "../../../../test/builders";
import { createSignedInDevice } from "../../../../test/devices";
import { getImageFileName } from "../../../core/database/image-files";
import { createDraftRepository } from "./draft-repository";

const CAPTURE = buildIdleCapture();

async function createStoredDraft() {
  const { services, account } = await createSignedInDevice();
  const drafts = createDraftRepository(services, account);
  await drafts.createDraft(CAPTURE, "file:///tmp/cropped.jpg");
  const listDraftKeys = async () =>
    (await services.keyValueStore.getAllKeys()).filter((key) => key.includes("capture-drafts"));
  return { services, account, drafts, listDraftKeys };
}

test("stores a running capture as idle", async () => {
  const { drafts } = await createStoredDraft();
  const phase = { name: "running", attemptId: 1, progress: { stage: "measuring" } } as const;

  await drafts.updateDraft({ ...CAPTURE, jobId: "job", phase });

  expect(await drafts.listDrafts()).toEqual([CAPTURE]);
});

test("finishes a discard that stopped after deleting the original", async () => {
  const { services, account, drafts, listDraftKeys } = await createStoredDraft();
  services.files.contents.clear();
  services.files.contents.set(getImageFileName(account.accountKey, CAPTURE.id, "overlay"), "");

  expect(await drafts.listDrafts()).toEqual([]);
  expect(await services.files.listFiles()).toEqual([]);
  expect(await listDraftKeys()).toEqual([]);
});

test("finishes a save that stopped before deleting the draft, and keeps the files", async () => {
  const { services, account, drafts, listDraftKeys } = await createStoredDraft();
  const patient = await account.patients.createPatient(buildPatientDetails());
  await account.measurements.createMeasurement(
    buildAutoMeasurement(patient.id, { id: CAPTURE.id }),
  );

  expect(await drafts.listDrafts()).toEqual([]);
  expect(await services.files.listFiles()).toHaveLength(1);
  expect(await listDraftKeys()).toEqual([]);
});

test("an invalid draft does not hide the others", async () => {
  const { services, account, drafts } = await createStoredDraft();
  const warning = jest.spyOn(console, "warn").mockImplementation(() => undefined);
  await drafts.createDraft({ ...CAPTURE, id: "invalid" }, "file:///tmp/cropped.jpg");
  await services.keyValueStore.setItem(`${account.accountKey}/capture-drafts/invalid`, "{");

  expect(await drafts.listDrafts()).toEqual([CAPTURE]);
  warning.mockRestore();
});

test("lists no draft of another account", async () => {
  const { services, account } = await createStoredDraft();

  const otherDrafts = createDraftRepository(services, { ...account, accountKey: "other" });

  expect(await otherDrafts.listDrafts()).toEqual([]);
});
