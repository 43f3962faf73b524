import { v4 as createUuid } from "uuid";
import { createApiClient } from "../../src/core/api/api-client";
import { createFakeServices } from "../fakes/services";
import { createFakeSyncServer } from "../fakes/sync-server";
import { defineSyncContract } from "./contract";

defineSyncContract({ test, expect }, async () => {
  const services = createFakeServices();
  const server = createFakeSyncServer();
  server.addRoutes(services.http);
  const { fileTransfer, apiUrl } = services;
  const request = { headers: {}, signal: new AbortController().signal };
  const name = "image.jpg";
  services.files.contents.set(name, "original");

  return {
    routes: createApiClient(services).routes,
    userId: createUuid(),
    async createSavedJob() {
      const jobId = createUuid();
      server.records.savedJobIds.add(jobId);
      return { jobId, size: { width: 2000, height: 1600 } };
    },
    async uploadImage(imageId) {
      const url = `${apiUrl}/images/${imageId}`;
      const file = { fieldName: "image", name };
      return (await fileTransfer.sendForm({ ...request, method: "PUT", url, file })).status;
    },
    async downloadImage(imageId, variant) {
      const url = `${apiUrl}/images/${imageId}?variant=${variant}`;
      return (await fileTransfer.downloadFile({ ...request, url, name })).status;
    },
  };
});
