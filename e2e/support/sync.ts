import { expect, type Page } from "@playwright/test";
import { randomUUID } from "node:crypto";
import { createApiClient, type ApiClient } from "../../src/core/api/api-client";
import type { FileTransfer } from "../../src/core/services/network";
import { openSettings } from "./account-screens";
import type { TestAccount } from "./clinics";
import { tapButton } from "./locators";
import { runSql } from "./server";
import { getStack } from "./stack";

/** Confirms the toggle's dialog, and stays on Settings. */
export async function toggleSync(page: Page, state: "on" | "off"): Promise<void> {
  await openSettings(page);
  await page.getByRole("switch", { name: "Cloud sync" }).click();
  await tapButton(page, `Turn ${state} sync`);
  await page.getByRole("dialog").waitFor({ state: "detached" });
}

export async function openPatients(page: Page): Promise<void> {
  await page.getByRole("tab", { name: "Patients" }).click();
}

/** Turns sync on, waits for the first run, and returns to Patients. */
export async function startSyncing(page: Page): Promise<void> {
  await toggleSync(page, "on");
  await expect(page.getByText("Up to date")).toBeVisible();
  await openPatients(page);
}

/** The app's own API client, for JSON routes only. */
export function createJsonClient({ token }: TestAccount): ApiClient {
  const rejectTransfer = (): Promise<never> => Promise.reject(new Error("Not a JSON route"));
  const fileTransfer: FileTransfer = { sendForm: rejectTransfer, downloadFile: rejectTransfer };
  return createApiClient(
    { apiUrl: getStack().apiUrl, fetch, fileTransfer },
    { token, onRejected: () => undefined },
  );
}

/** Inserts `jobCount` finished jobs whose saves were counted, and returns their ids. */
export async function createSavedJobs(
  { profile }: TestAccount,
  jobCount: number,
): Promise<string[]> {
  const prefix = randomUUID().slice(0, -12);
  await runSql(
    `INSERT INTO analysis_jobs (id, user_id, clinic_id, idempotency_key, image_digest, run_id,
       state, error, started_at, is_counted, was_measured, saved_at)
     SELECT id::uuid, %s, %s, id, '', gen_random_uuid(), 'failed', 'result_expired', now(), true, true, now()
     FROM (SELECT %s || lpad(n::text, 12, '0') AS id FROM generate_series(0, %s::int - 1) n) ids`,
    [profile.userId, profile.clinic.id, prefix, jobCount],
  );
  return Array.from({ length: jobCount }, (_, index) => prefix + String(index).padStart(12, "0"));
}
