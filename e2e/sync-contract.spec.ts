import { expect, test } from "@playwright/test";
import { readFileSync } from "node:fs";
import { defineSyncContract } from "../test/sync/contract";
import { createClinic, getStack, SMALL_HEART_SAMPLE, type TestClinic } from "./support";
import { analyzeSample } from "./support/sample-analysis";
import { createJsonClient, createSavedJobs } from "./support/sync";

let clinic: TestClinic;

test.beforeAll(async () => {
  clinic = await createClinic({ tier: "pro" });
});

async function requestStatus(path: string, options: RequestInit = {}) {
  const headers = { Authorization: `Bearer ${clinic.admin.token}` };
  return (await fetch(getStack().apiUrl + path, { ...options, headers })).status;
}

test.describe("sync contract", () => {
  defineSyncContract({ test, expect }, async () => ({
    routes: createJsonClient(clinic.admin).routes,
    userId: clinic.admin.profile.userId,
    async createSavedJob() {
      const [jobId] = await createSavedJobs(clinic.admin, 1);
      const { result } = await analyzeSample(SMALL_HEART_SAMPLE);
      return { jobId: jobId!, size: { width: result.imageWidth!, height: result.imageHeight! } };
    },
    uploadImage(imageId) {
      const body = new FormData();
      body.append("image", new Blob([readFileSync(SMALL_HEART_SAMPLE)]), "radiograph.jpg");
      return requestStatus(`/images/${imageId}`, { method: "PUT", body });
    },
    downloadImage: (imageId, variant) => requestStatus(`/images/${imageId}?variant=${variant}`),
  }));
});
