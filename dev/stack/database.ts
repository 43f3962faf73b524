import { PYTHON, resolvePath } from "./paths";
import { runCommand } from "./processes";

function runDatabaseCommand(...args: string[]): Promise<string> {
  return runCommand({ file: PYTHON, args: [resolvePath("dev/database.py"), ...args] });
}

export async function createDatabaseIfMissing(url: string): Promise<void> {
  await runDatabaseCommand("create", url);
}

export async function dropDatabase(url: string): Promise<void> {
  await runDatabaseCommand("drop", url);
}

/** Runs and commits one `statement` with `%s` placeholders, and returns its rows. */
export async function queryDatabase<Row>(
  url: string,
  statement: string,
  parameters: unknown[],
): Promise<Row[]> {
  const options = [`--statement=${statement}`, `--parameters=${JSON.stringify(parameters)}`];
  return JSON.parse(await runDatabaseCommand("query", url, ...options)) as Row[];
}
