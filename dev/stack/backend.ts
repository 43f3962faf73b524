import { existsSync, mkdirSync } from "node:fs";
import { createDatabaseIfMissing } from "./database";
import { SERVER_CLI } from "./paths";
import { runCommand, type Environment, type ProcessGroup } from "./processes";

export interface BackendSettings {
  databaseUrl: string;
  mediaDirectory: string;
  smtpPort: number;
}

export function createServerEnvironment(settings: BackendSettings): Environment {
  return {
    DATABASE_URL: settings.databaseUrl,
    MEDIA_DIRECTORY: settings.mediaDirectory,
    SMTP_HOST: "127.0.0.1",
    SMTP_PORT: String(settings.smtpPort),
    SMTP_SECURITY: "none",
    MAIL_FROM: "vertecor@example.com",
    PYTHONUNBUFFERED: "1",
  };
}

/** Creates the database and the media directory if they are missing, and applies migrations. */
export async function prepareBackend(settings: BackendSettings): Promise<void> {
  if (!existsSync(SERVER_CLI)) {
    throw new Error("The server's packages are not installed. Run: poetry -P server install");
  }
  await createDatabaseIfMissing(settings.databaseUrl).catch((error: Error) => {
    throw new Error(`Cannot reach the PostgreSQL database: ${error.message}`);
  });
  mkdirSync(settings.mediaDirectory, { recursive: true });
  await runCommand({ file: SERVER_CLI, args: ["migrate"], env: createServerEnvironment(settings) });
}

/** Starts the API on `port` and a worker, and resolves to the API's URL when it answers. */
export async function startBackend(
  processes: ProcessGroup,
  env: Environment,
  port: number,
): Promise<string> {
  const serveArgs = ["serve", "--host", "127.0.0.1", "--port", String(port)];
  processes.startProcess("api", { file: SERVER_CLI, args: serveArgs, env });
  processes.startProcess("worker", { file: SERVER_CLI, args: ["worker"], env });
  const apiUrl = `http://127.0.0.1:${port}`;
  await processes.waitForUrl(`${apiUrl}/health`);
  return apiUrl;
}
