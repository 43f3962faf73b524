import { v4 as createUuid } from "uuid";
import { IMAGE_VARIANTS } from "../../src/core/database/image-files";
import {
  buildDeletionOf,
  createContractClient,
  getTimestamp,
  type ContractClient,
  type ContractTarget,
} from "./contract-client";

const DAY_MINUTES = 24 * 60;

interface TestRunner {
  test(title: string, body: () => Promise<void>): void;
  expect: typeof expect;
}

/** Returns two patients, and a manual entry that the server has under the first. */
async function createSyncedEntry(client: ContractClient) {
  const [source, destination] = [await client.createPatient(), await client.createPatient()];
  const entry = client.buildEntry(source);
  await client.pushChanges({ measurements: [entry] });
  const movedEntry = { ...entry, patientId: destination.id, updatedAt: getTimestamp(-5) };
  return { source, destination, entry, movedEntry };
}

/** The sync API's behaviour. Jest runs it on the in-memory server, and Playwright on the real one. */
export function defineSyncContract(
  { test, expect }: TestRunner,
  createTarget: () => Promise<ContractTarget>,
) {
  function testContract(title: string, body: (client: ContractClient) => Promise<void>) {
    test(title, async () => body(await createContractClient(await createTarget())));
  }

  testContract("returns pushed records unchanged, once", async (client) => {
    const patient = client.buildPatient({
      name: "Zoë <b>'1'</b>",
      birthDate: "2019-12-31",
      weightKg: 8.4,
    });
    const study = client.buildStudy(patient, await client.createSavedJob());
    const changes = { patients: [patient], measurements: [study, client.buildEntry(patient)] };
    await client.pushChanges(changes);

    const page = await client.pullChanges();

    expect(page).toMatchObject({ ...changes, deletions: [], hasMore: false });
    expect(await client.pullChanges(page.cursor)).toEqual({
      ...page,
      patients: [],
      measurements: [],
    });
  });

  testContract("sends a measurement's patient in the same page", async (client) => {
    const { source, entry } = await createSyncedEntry(client);
    const editedSource = { ...source, name: "Edited", updatedAt: getTimestamp(-5) };
    await client.pushChanges({ patients: [editedSource] });

    const firstPage = await client.pullChanges(undefined, 1);
    const secondPage = await client.pullChanges(firstPage.cursor, 1);

    expect(secondPage).toMatchObject({
      patients: [editedSource],
      measurements: [entry],
      hasMore: true,
    });
  });

  testContract("keeps the latest updatedAt and returns the winner", async (client) => {
    const patient = await client.createPatient();
    const later = { ...patient, name: "Later", updatedAt: getTimestamp(-5) };
    await client.pushChanges({ patients: [later] });

    const response = await client.pushChanges({
      patients: [{ ...patient, name: "Earlier", updatedAt: getTimestamp(-10) }],
    });

    expect(response).toMatchObject({
      results: [{ status: "superseded" }],
      records: { patients: [later] },
    });
  });

  testContract("breaks a tie the same way in either order", async (client) => {
    for (const names of [
      ["Alpha", "Beta"],
      ["Beta", "Alpha"],
    ]) {
      const patient = client.buildPatient();
      await client.pushChanges({ patients: names.map((name) => ({ ...patient, name })) });
    }

    expect((await client.pullChanges()).patients.map(({ name }) => name)).toEqual(["Beta", "Beta"]);
  });

  testContract("clamps a future updatedAt", async (client) => {
    const patient = client.buildPatient({ updatedAt: getTimestamp(DAY_MINUTES) });

    const { records } = await client.pushChanges({ patients: [patient] });

    expect(Date.parse(records.patients[0]!.updatedAt)).toBeLessThanOrEqual(Date.now());
  });

  testContract("keeps a later edit when a clamped change is repeated", async (client) => {
    const future = client.buildPatient({ updatedAt: getTimestamp(DAY_MINUTES) });
    const clamped = (await client.pushChanges({ patients: [future] })).records.patients[0]!;
    const updatedAt = new Date(Date.parse(clamped.updatedAt) + 1).toISOString();
    await client.pushChanges({ patients: [{ ...clamped, name: "Later edit", updatedAt }] });

    const response = await client.pushChanges({ patients: [future] });

    expect(response).toMatchObject({
      results: [{ status: "applied" }],
      records: { patients: [{ name: "Later edit" }] },
    });
  });

  testContract("refuses each invalid change alone", async (client) => {
    const [invalid, valid] = [client.buildPatient({ name: " " }), client.buildPatient()];

    const outcomes = await client.pushForOutcomes({
      patients: [invalid, valid],
      measurements: [
        client.buildEntry(invalid),
        client.buildEntry(valid, { vhs: 20 }),
        client.buildEntry(valid),
      ],
    });

    expect(outcomes).toEqual([
      "invalid_request",
      "applied",
      "patient_not_synced",
      "invalid_request",
      "applied",
    ]);
  });

  testContract("accepts one automatic measurement for each counted save", async (client) => {
    const [patient, job] = [await client.createPatient(), await client.createSavedJob()];
    const jobs = [{ jobId: createUuid() }, job, job];

    const outcomes = await client.pushForOutcomes({
      measurements: jobs.map((each) => client.buildStudy(patient, each)),
    });

    expect(outcomes).toEqual(["save_not_counted", "applied", "already_saved"]);
  });

  testContract("cascades a patient's deletion", async (client) => {
    const { source, entry } = await createSyncedEntry(client);

    await client.pushChanges({ deletions: [buildDeletionOf("patient", source)] });

    expect(await client.pullChanges()).toMatchObject({
      measurements: [],
      deletions: [{ id: source.id }, { id: entry.id }],
    });
  });

  testContract("answers later changes to a deleted patient with deletions", async (client) => {
    const { source, entry } = await createSyncedEntry(client);
    await client.pushChanges({ deletions: [buildDeletionOf("patient", source)] });
    const updatedAt = getTimestamp(DAY_MINUTES);

    const { results, records } = await client.pushChanges({
      patients: [{ ...source, updatedAt }],
      measurements: [{ ...entry, updatedAt }, client.buildEntry(source)],
    });

    expect(results.map(({ status }) => status)).toEqual(Array(3).fill("target_deleted"));
    expect(records.deletions).toHaveLength(3);
  });

  testContract("keeps a deletion that arrives before its record", async (client) => {
    const patient = client.buildPatient();
    await client.pushChanges({ deletions: [buildDeletionOf("patient", patient)] });

    expect(await client.pushForOutcomes({ patients: [patient] })).toEqual(["target_deleted"]);
  });

  testContract(
    "restores a study that was moved before its old patient's deletion",
    async (client) => {
      const { source, movedEntry } = await createSyncedEntry(client);
      await client.pushChanges({ deletions: [buildDeletionOf("patient", source)] });

      await client.pushChanges({ measurements: [movedEntry] });

      expect((await client.pullChanges()).measurements).toEqual([movedEntry]);
    },
  );

  testContract("never restores a study that was deleted directly", async (client) => {
    const { entry, movedEntry } = await createSyncedEntry(client);
    await client.pushChanges({ deletions: [buildDeletionOf("measurement", entry)] });

    expect(await client.pushForOutcomes({ measurements: [movedEntry] })).toEqual([
      "target_deleted",
    ]);
  });

  testContract("keeps a study that is moved to a deleted patient", async (client) => {
    const { source, destination, movedEntry } = await createSyncedEntry(client);
    await client.pushChanges({ deletions: [buildDeletionOf("patient", destination)] });

    const response = await client.pushChanges({
      measurements: [{ ...movedEntry, note: "Edited" }],
    });

    expect(response).toMatchObject({
      results: [{ status: "target_deleted" }],
      records: { patients: [source], measurements: [{ patientId: source.id, note: "Edited" }] },
    });
  });

  testContract("applies a device's cascade only under the expected patient", async (client) => {
    const { source, destination, entry, movedEntry } = await createSyncedEntry(client);
    await client.pushChanges({ measurements: [movedEntry] });

    const outcomes = await client.pushForOutcomes({
      deletions: [source, destination].map(({ id }) => buildDeletionOf("measurement", entry, id)),
    });

    expect(outcomes).toEqual(["superseded", "applied"]);
  });

  testContract("serves an image from its upload until its study's deletion", async (client) => {
    const study = client.buildStudy(await client.createPatient(), await client.createSavedJob());
    const imageId = study.imageId!;
    expect(await client.uploadImage(imageId)).toBe(404);
    await client.pushChanges({ measurements: [study] });
    const { cursor } = await client.pullChanges();
    expect(await client.downloadImage(imageId, "original")).toBe(404);

    expect(await client.uploadImage(imageId)).toBe(204);
    expect((await client.pullChanges(cursor)).measurements).toMatchObject([
      { image: { remotePath: `/images/${imageId}` } },
    ]);
    for (const variant of IMAGE_VARIANTS) {
      expect(await client.downloadImage(imageId, variant)).toBe(200);
    }

    await client.pushChanges({ deletions: [buildDeletionOf("measurement", study)] });
    expect(await client.downloadImage(imageId, "original")).toBe(404);
  });
}
