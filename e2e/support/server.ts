import { expect } from "@playwright/test";
import { readFileSync } from "node:fs";
import { queryDatabase } from "../../dev/stack/database";
import type { Mail } from "../../dev/stack/mail-sink";
import { SERVER_CLI } from "../../dev/stack/paths";
import { runCommand } from "../../dev/stack/processes";
import { getStack } from "./stack";

/** Runs the `vertecor` CLI against this run's database and returns its output. */
export function runOperatorCommand(...args: string[]): Promise<string> {
  return runCommand({ file: SERVER_CLI, args, env: getStack().serverEnvironment });
}

/** Runs one `statement` with `%s` placeholders on this run's database and returns its rows. */
export function runSql<Row>(statement: string, parameters: unknown[] = []): Promise<Row[]> {
  return queryDatabase<Row>(getStack().databaseUrl, statement, parameters);
}

interface RequestOptions {
  token?: string;
  headers?: Record<string, string>;
  body?: string | FormData;
}

/** Sends a request to the API. Rejects on an error status. */
export async function sendRequest(
  method: string,
  path: string,
  { token, headers, body }: RequestOptions,
): Promise<Response> {
  const response = await fetch(getStack().apiUrl + path, {
    method,
    headers: { ...headers, ...(token && { Authorization: `Bearer ${token}` }) },
    body,
  });
  if (!response.ok) {
    throw new Error(`${method} ${path} answered ${response.status}: ${await response.text()}`);
  }
  return response;
}

/** Sends `body` as JSON and returns the parsed response, or null when it is empty. */
export async function callApi<Body>(
  method: string,
  path: string,
  { token, body }: { token?: string; body?: unknown } = {},
): Promise<Body> {
  const headers = { "Content-Type": "application/json" };
  const response = await sendRequest(method, path, { token, headers, body: JSON.stringify(body) });
  return JSON.parse((await response.text()) || "null") as Body;
}

function listMail(recipient: string): Mail[] {
  return readFileSync(getStack().mailFile, "utf8")
    .split("\n")
    .slice(0, -1)
    .map((line) => JSON.parse(line) as Mail)
    .filter((mail) => mail.to.includes(recipient));
}

/** Waits until `recipient` has received `mailCount` messages and returns the last of them. */
export async function waitForMail(recipient: string, mailCount = 1): Promise<Mail> {
  await expect
    .poll(() => listMail(recipient).length, { message: `mail count of ${recipient}` })
    .toBeGreaterThanOrEqual(mailCount);
  return listMail(recipient)[mailCount - 1]!;
}
