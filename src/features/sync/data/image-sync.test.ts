import { buildErrorResponse } from "../../../../test/fakes/http";
import { createFakeSyncServer } from "../../../../test/fakes/sync-server";
import { createSyncDevice, type SyncDevice } from "../../../../test/sync/sync-device";
import { StorageFullError } from "../../../core/errors";
import { DOWNLOADS_PER_ROUND } from "./image-sync";

/** Two devices that have the same two studies. Only the first has their image files. */
async function createClinic() {
  const server = createFakeSyncServer();
  const [first, second] = [await createSyncDevice(server), await createSyncDevice(server)];
  const patient = await first.createPatient("Alfie");
  await first.createStudy(patient.id);
  await first.createStudy(patient.id);
  await first.syncRecords();
  await second.syncRecords();
  return { first, second, patient };
}

async function createClinicWithUploads() {
  const clinic = await createClinic();
  await clinic.first.syncImages();
  await clinic.second.syncRecords();
  return clinic;
}

function listImageRequests({ services }: SyncDevice) {
  return services.http.requests.filter(({ path }) => path.startsWith("/images/"));
}

test("uploads only each original, once", async () => {
  const { first } = await createClinicWithUploads();

  await first.syncAll();

  expect(listImageRequests(first)).toMatchObject(
    Array(2).fill({ method: "PUT", body: { image: "original" } }),
  );
});

test("downloads every thumbnail before any larger file", async () => {
  const { second } = await createClinicWithUploads();

  await second.syncImages();

  const variants = listImageRequests(second).map(({ query }) => query.get("variant"));
  expect(variants).toEqual([
    "thumbnail",
    "thumbnail",
    "overlay",
    "overlay",
    "original",
    "original",
  ]);
});

test("notifies the store's subscribers about downloaded files", async () => {
  const { second } = await createClinicWithUploads();
  const fileCounts: number[] = [];
  second.account.records.subscribe(() => fileCounts.push(second.services.files.contents.size));

  await second.syncImages();

  expect(fileCounts).toEqual([4, 6]);
});

test("deletes a file that arrives after its patient's deletion", async () => {
  const { second, patient } = await createClinicWithUploads();
  second.setInterceptor(async (_, serveRequest) => {
    await second.account.patients.deletePatient(patient.id);
    return serveRequest();
  });

  await second.syncImages();

  expect(await second.services.files.listFiles()).toEqual([]);
});

test("resumes downloads after the phone was full", async () => {
  const { second } = await createClinicWithUploads();
  jest
    .spyOn(second.services.fileTransfer, "downloadFile")
    .mockRejectedValueOnce(new StorageFullError());

  await expect(second.syncImages()).rejects.toThrow(StorageFullError);
  await second.syncImages();

  expect(await second.services.files.listFiles()).toHaveLength(6);
});

test("keeps an image waiting, and still downloads, while the server's disk is full", async () => {
  const { second, patient } = await createClinicWithUploads();
  await second.createStudy(patient.id);
  second.setInterceptor(({ method }, serveRequest) =>
    method === "PUT" ? buildErrorResponse(507, "storage_full", "No room.") : serveRequest(),
  );

  await expect(second.syncAll()).rejects.toThrow("No room.");

  expect(await second.readSummary()).toMatchObject({ waitingCount: 1, refusals: [] });
  expect(await second.services.files.listFiles()).toHaveLength(9);
});

test("lists a refused image, and uploads the next one", async () => {
  const { first } = await createClinic();
  first.setInterceptor(() => {
    first.setInterceptor();
    return buildErrorResponse(422, "image_truncated", "The file is damaged.");
  });

  await first.syncImages();
  await first.syncImages();

  expect(listImageRequests(first)).toHaveLength(2);
  expect(await first.readSummary()).toMatchObject({
    waitingCount: 1,
    refusals: [{ subject: "Alfie, image of 7 Mar 2025", reason: "The file is damaged." }],
  });
});

test("uploads the next image after a server error on one", async () => {
  const { first } = await createClinic();
  first.setInterceptor(() => {
    first.setInterceptor();
    return buildErrorResponse(500, "server_error", "Server error.");
  });

  await expect(first.syncImages()).rejects.toThrow("Server error.");

  expect(await first.readSummary()).toMatchObject({ waitingCount: 1, refusals: [] });
});

test("uploads a new image before a long download ends", async () => {
  const { first, second, patient } = await createClinic();
  for (let index = 0; index < DOWNLOADS_PER_ROUND / 2; index++) {
    await first.createStudy(patient.id);
  }
  await first.syncAll();
  second.setInterceptor(async ({ path }, serveRequest) => {
    if (path.startsWith("/images/")) {
      second.setInterceptor();
      await second.createStudy(patient.id);
      await second.syncRecords();
    }
    return serveRequest();
  });

  await second.syncAll();

  const methods = listImageRequests(second).map(({ method }) => method);
  expect(methods.indexOf("PUT")).toBe(DOWNLOADS_PER_ROUND);
});
