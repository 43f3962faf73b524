import type { Environment } from "../../dev/stack/processes";

/** The services that `global-setup.ts` started for this run. */
export interface Stack {
  apiUrl: string;
  previewUrl: string;
  previewDirectory: string;
  databaseUrl: string;
  mediaDirectory: string;
  /** One JSON line per received mail. */
  mailFile: string;
  serverEnvironment: Environment;
}

/** Hands `stack` to the test workers, which inherit the environment. */
export function publishStack(stack: Stack): void {
  process.env.E2E_STACK = JSON.stringify(stack);
}

export function getStack(): Stack {
  return JSON.parse(process.env.E2E_STACK!) as Stack;
}
