import getPort from "get-port";
import { randomBytes } from "node:crypto";
import { appendFileSync, mkdirSync, mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { createServerEnvironment, prepareBackend, startBackend } from "../../dev/stack/backend";
import { dropDatabase } from "../../dev/stack/database";
import { startMailSink } from "../../dev/stack/mail-sink";
import { VITE, VITE_CONFIG } from "../../dev/stack/paths";
import { ProcessGroup, runCommand, type Command } from "../../dev/stack/processes";
import { publishStack } from "./stack";

const LOOPBACK = { host: "127.0.0.1" };

/** Every test shares one client address, and creates accounts. */
const TEST_SETTINGS = {
  BCRYPT_ROUNDS: "4",
  RATE_LIMIT_FAILURES_PER_ADDRESS: "100000",
  RATE_LIMIT_RESETS_PER_ADDRESS: "100000",
};

function createScratchDatabaseUrl(): string {
  const url = new URL(process.env.TEST_DATABASE_URL ?? "postgresql:///postgres");
  url.pathname = `/vertecor_e2e_${randomBytes(6).toString("hex")}`;
  return url.href;
}

function createViteCommand(command: string, outputDirectory: string): Command {
  const args = ["--config", VITE_CONFIG, "--outDir", outputDirectory, "--logLevel", "error"];
  // Vite allows one process per command by default. Each run has its own port and output directory.
  return { file: VITE, args: [command, ...args, "--bypass-lock"] };
}

/** Starts this run's own services and returns the function that removes them. */
export default async function startStack(): Promise<() => Promise<void>> {
  const runDirectory = process.env.E2E_RUN_DIRECTORY!;
  mkdirSync(runDirectory, { recursive: true });
  const logFile = path.join(runDirectory, "services.log");
  const processes = new ProcessGroup((line) => appendFileSync(logFile, `${line}\n`));
  console.log(`Service log: ${logFile}`);

  const scratchDirectory = mkdtempSync(path.join(tmpdir(), "vertecor-e2e-"));
  const previewDirectory = path.join(scratchDirectory, "preview");
  const mediaDirectory = path.join(scratchDirectory, "media");
  const mailFile = path.join(scratchDirectory, "mail.jsonl");
  writeFileSync(mailFile, "");
  const mailSink = await startMailSink((mail) =>
    appendFileSync(mailFile, `${JSON.stringify(mail)}\n`),
  );
  const databaseUrl = createScratchDatabaseUrl();
  const settings = { databaseUrl, mediaDirectory, smtpPort: mailSink.port };

  async function stopStack(): Promise<void> {
    await processes.stopProcesses();
    await mailSink.close();
    rmSync(scratchDirectory, { recursive: true, force: true });
    await dropDatabase(databaseUrl);
  }

  try {
    await runCommand(createViteCommand("build", previewDirectory));
    await prepareBackend(settings);
    const serverEnvironment = { ...createServerEnvironment(settings), ...TEST_SETTINGS };
    const apiUrl = await startBackend(processes, serverEnvironment, await getPort(LOOPBACK));

    const previewPort = await getPort(LOOPBACK);
    const { file, args } = createViteCommand("preview", previewDirectory);
    processes.startProcess("preview", {
      file,
      args: [...args, "--port", String(previewPort)],
      env: { API_URL: apiUrl },
    });
    const previewUrl = `http://127.0.0.1:${previewPort}`;
    await processes.waitForUrl(previewUrl);

    publishStack({
      apiUrl,
      previewUrl,
      previewDirectory,
      databaseUrl,
      mediaDirectory,
      mailFile,
      serverEnvironment,
    });
  } catch (error) {
    // The start-up error is the cause; a clean-up error would hide it.
    await Promise.allSettled([stopStack()]);
    throw error;
  }
  return stopStack;
}
