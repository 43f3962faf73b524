import { readFileSync } from "node:fs";
import path from "node:path";
import { resolvePath } from "../../dev/stack/paths";
import { MIN_SHORT_SIDE } from "../../src/features/capture/domain/framing";

interface Label {
  id: string;
  width: number;
  height: number;
  vhs?: number;
  vlas?: number;
}

function readLines(file: string): string[] {
  return readFileSync(file, "utf8").trim().split(/\r?\n/);
}

/** Returns the first labelled `mendeley-*` image of the test split that the app accepts. */
export function findLabelledTestImage(dataDirectory: string) {
  const labels = readLines(resolvePath("server/training/labels/labels.jsonl")).map(
    (line) => JSON.parse(line) as Label,
  );
  // No field of a `mendeley-*` row is quoted.
  const [header, ...rows] = readLines(path.join(dataDirectory, "index.csv")).map((line) =>
    line.split(","),
  );
  for (const row of rows) {
    const { id, file, split } = Object.fromEntries(
      header!.map((name, index) => [name, row[index]]),
    );
    const label = labels.find((each) => each.id === id);
    const isCandidate = id?.startsWith("mendeley-") && split === "test";
    if (isCandidate && label?.vhs && Math.min(label.width, label.height) >= MIN_SHORT_SIDE) {
      return { file: path.join(dataDirectory, file!), vhs: label.vhs, vlas: label.vlas! };
    }
  }
  throw new Error(`${dataDirectory} has no labelled mendeley test image`);
}
