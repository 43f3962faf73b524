/** `npm run dev`: the API, a worker, a mail sink, Metro and the browser preview. */
import { once } from "node:events";
import logins from "./logins.json";
import { createServerEnvironment, prepareBackend, startBackend } from "./stack/backend";
import { startMailSink, type Mail } from "./stack/mail-sink";
import { PYTHON, resolvePath, VITE, VITE_CONFIG } from "./stack/paths";
import { ProcessGroup, runCommand } from "./stack/processes";

const DEFAULT_DATABASE_URL = "postgresql:///vertecor_dev";
const API_PORT = 8000;
const METRO_PORT = 8081;
const PREVIEW_PORT = 5173;
const SAMPLES_PATH = resolvePath("out/sample-patients.json");

function printMail({ to, subject, text }: Mail): void {
  console.log(`\n[mail] To: ${to.join(", ")}\n[mail] Subject: ${subject}\n\n${text}`);
}

async function startServices(processes: ProcessGroup, smtpPort: number): Promise<void> {
  const settings = {
    databaseUrl: process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL,
    mediaDirectory: process.env.MEDIA_DIRECTORY ?? resolvePath("out/dev-media"),
    smtpPort,
  };
  const env = createServerEnvironment(settings);
  await prepareBackend(settings);
  await runCommand({ file: PYTHON, args: [resolvePath("dev/seed.py")], env });
  const [apiUrl] = await Promise.all([
    startBackend(processes, env, API_PORT),
    runCommand({ file: PYTHON, args: [resolvePath("dev/sample_patients.py"), SAMPLES_PATH], env }),
  ]);

  processes.startProcess("metro", {
    file: resolvePath("node_modules/.bin/react-native"),
    args: ["start", "--port", String(METRO_PORT), "--no-interactive"],
  });
  processes.startProcess("preview", {
    file: VITE,
    args: ["--config", VITE_CONFIG, "--port", String(PREVIEW_PORT), "--logLevel", "warn"],
    env: { API_URL: apiUrl, VITE_SAMPLE_PATIENTS_URL: `/@fs${SAMPLES_PATH}` },
  });
  const previewUrl = `http://127.0.0.1:${PREVIEW_PORT}`;
  const metroUrl = `http://localhost:${METRO_PORT}`;
  await Promise.all([processes.waitForUrl(previewUrl), processes.waitForUrl(`${metroUrl}/status`)]);

  console.log(`\nPreview  ${previewUrl}\nAPI      ${apiUrl}\nMetro    ${metroUrl}`);
  console.log("\nTest logins:");
  console.table(logins);
  console.log("Sample radiographs are in dev/samples. Press Ctrl-C to stop.\n");
}

async function runUntilStopped(processes: ProcessGroup, smtpPort: number): Promise<never> {
  await startServices(processes, smtpPort);
  await once(processes.exitSignal, "abort");
  throw processes.exitSignal.reason;
}

async function main(): Promise<void> {
  const processes = new ProcessGroup(console.log);
  const mailSink = await startMailSink(printMail);
  const interruption = new Promise((resolve) => {
    process.on("SIGINT", resolve).on("SIGTERM", resolve).on("SIGHUP", resolve);
  });
  try {
    await Promise.race([interruption, runUntilStopped(processes, mailSink.port)]);
  } catch (error) {
    console.error((error as Error).message);
    process.exitCode = 1;
  }
  await processes.stopProcesses();
  process.exit();
}

void main();
