import { execFile, spawn, type ChildProcess } from "node:child_process";
import { once } from "node:events";
import { createInterface } from "node:readline";
import { setTimeout as sleep } from "node:timers/promises";
import { ROOT_DIRECTORY } from "./paths";

const START_TIMEOUT_MS = 180_000;
const STOP_TIMEOUT_MS = 10_000;
const POLL_INTERVAL_MS = 200;
const RETAINED_LINE_COUNT = 30;

export type Environment = Record<string, string>;

export interface Command {
  file: string;
  args: string[];
  env?: Environment;
}

/** Resolves to the command's standard output, or rejects with its standard error as the message. */
export function runCommand({ file, args, env }: Command): Promise<string> {
  const options = { cwd: ROOT_DIRECTORY, env: { ...process.env, ...env } };
  return new Promise((resolve, reject) => {
    execFile(file, args, options, (error, stdout, stderr) =>
      error ? reject(new Error(stderr.trim() || error.message)) : resolve(stdout),
    );
  });
}

async function stopProcess(child: ChildProcess): Promise<void> {
  if (child.exitCode !== null || child.signalCode !== null) {
    return;
  }
  const killTimer = setTimeout(() => child.kill("SIGKILL"), STOP_TIMEOUT_MS);
  child.kill("SIGTERM");
  await once(child, "exit");
  clearTimeout(killTimer);
}

/** Long-running child processes that stop together. */
export class ProcessGroup {
  private readonly children: ChildProcess[] = [];
  private readonly failure = new AbortController();
  private isStopping = false;

  constructor(private readonly writeLine: (line: string) => void) {}

  /** Aborts when any process exits. Its reason is an Error with that process's last output. */
  get exitSignal(): AbortSignal {
    return this.failure.signal;
  }

  startProcess(name: string, { file, args, env }: Command): void {
    // After Ctrl-C the start-up sequence continues, and nothing would stop a later process.
    if (this.isStopping) {
      throw new Error(`Cannot start ${name}: the process group is stopping`);
    }
    const child = spawn(file, args, {
      cwd: ROOT_DIRECTORY,
      env: { ...process.env, ...env },
      stdio: ["ignore", "pipe", "pipe"],
    });
    let lastLines: string[] = [];
    for (const input of [child.stdout, child.stderr]) {
      createInterface({ input }).on("line", (line) => {
        lastLines = [...lastLines, line].slice(-RETAINED_LINE_COUNT);
        this.writeLine(`[${name}] ${line}`);
      });
    }
    child.on("close", (code, signal) => {
      const message = [`${name} exited with ${code ?? signal}`, ...lastLines].join("\n");
      this.failure.abort(new Error(message));
    });
    this.children.push(child);
  }

  /** Resolves when `url` answers with a 2xx status. Rejects if any process exits first. */
  async waitForUrl(url: string): Promise<void> {
    const timeout = AbortSignal.timeout(START_TIMEOUT_MS);
    while (!timeout.aborted) {
      const response = await fetch(url, { signal: timeout }).catch(() => null);
      this.exitSignal.throwIfAborted();
      if (response?.ok) {
        return;
      }
      await sleep(POLL_INTERVAL_MS);
    }
    throw new Error(`${url} did not answer within ${START_TIMEOUT_MS} ms`);
  }

  async stopProcesses(): Promise<void> {
    this.isStopping = true;
    await Promise.all(this.children.map(stopProcess));
  }
}
