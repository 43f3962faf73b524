import { randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";
import type { Schemas } from "../../src/core/api/types";
import type { ImageVariant } from "../../src/core/database/image-files";
import type { StudyImage } from "../../src/features/measurements/domain/measurement";
import { createClinic } from "./clinics";
import { callApi, sendRequest } from "./server";

export interface SampleAnalysis {
  result: Schemas["AnalysisStatus"];
  imageUris: Record<ImageVariant, string>;
}

const analysisByFile = new Map<string, SampleAnalysis>();

function toDataUri(jpeg: Buffer): string {
  return `data:image/jpeg;base64,${jpeg.toString("base64")}`;
}

async function downloadImage(path: string, token: string): Promise<string> {
  const response = await sendRequest("GET", path, { token });
  return toDataUri(Buffer.from(await response.arrayBuffer()));
}

/** Uses a clinic of its own, so that no test account's usage changes. */
async function runAnalysis(file: string): Promise<SampleAnalysis> {
  const { token } = (await createClinic({ tier: "pro" })).admin;
  const original = readFileSync(file);
  const form = new FormData();
  form.append("image", new Blob([original]), "radiograph.jpg");
  const headers = { "Idempotency-Key": randomUUID() };
  const response = await sendRequest("POST", "/analysis", { token, headers, body: form });
  const { jobId } = (await response.json()) as Schemas["AnalysisCreated"];

  let result: SampleAnalysis["result"];
  do {
    result = await callApi("GET", `/analysis/${jobId}?wait=30`, { token });
    if (result.state === "failed") {
      throw new Error(`The analysis of ${file} failed: ${result.error}, reason ${result.reason}`);
    }
  } while (result.state !== "done");

  const imageUris = {
    original: toDataUri(original),
    overlay: await downloadImage(result.overlayUrl!, token),
    thumbnail: await downloadImage(result.thumbnailUrl!, token),
  };
  return { result, imageUris };
}

export function buildSampleImage(result: SampleAnalysis["result"]): StudyImage {
  return {
    id: randomUUID(),
    width: result.imageWidth!,
    height: result.imageHeight!,
    landmarks: result.landmarks!,
    spineLengths: result.spineLengths!,
  };
}

/** Returns the engine's result for the JPEG `file`, measured once per worker. */
export async function analyzeSample(file: string): Promise<SampleAnalysis> {
  const analysis = analysisByFile.get(file) ?? (await runAnalysis(file));
  analysisByFile.set(file, analysis);
  return analysis;
}
