import * as z from "zod";
import type { Reason } from "../../../core/api/types";
import { REASON_ADVICE } from "../../measurements/domain/reasons";
import type { Capture, CaptureResult } from "../domain/capture";

const pointSchema = z.object({ x: z.number(), y: z.number() });
const polylineSchema = z.array(pointSchema);
const reasonSchema = z.enum(Object.keys(REASON_ADVICE) as Reason[]);

export const resultSchema: z.ZodType<CaptureResult> = z.object({
  vhs: z.number(),
  vlas: z.number(),
  analysis: z.object({
    jobId: z.string(),
    confidence: z.number(),
    viewOk: z.boolean(),
    reason: reasonSchema.nullable(),
    modelVersion: z.string(),
    longAxisVertebrae: z.number(),
    shortAxisVertebrae: z.number(),
  }),
  image: z.object({
    id: z.string(),
    width: z.number(),
    height: z.number(),
    landmarks: z.object({
      carinaVentral: pointSchema,
      apex: pointSchema,
      shortA: pointSchema,
      shortB: pointSchema,
      t4Cranial: pointSchema,
      vertebraEdges: polylineSchema,
      laCarina: pointSchema,
      laCaudal: pointSchema,
    }),
    spineLengths: z.object({
      longAxis: polylineSchema,
      shortAxis: polylineSchema,
      leftAtrium: polylineSchema,
    }),
  }),
});

/** A stored capture. An attempt does not outlive the process, so its phases are not stored. */
export const draftSchema: z.ZodType<Capture> = z.object({
  id: z.string(),
  createdAt: z.string(),
  framing: z
    .object({
      sourceWidth: z.number(),
      sourceHeight: z.number(),
      cropX: z.number(),
      cropY: z.number(),
      cropWidth: z.number(),
      cropHeight: z.number(),
    })
    .nullable(),
  details: z.object({
    patientId: z.string().nullable(),
    studyDate: z.string(),
    note: z.string().nullable(),
  }),
  jobId: z.null(),
  phase: z.discriminatedUnion("name", [
    z.object({ name: z.literal("idle") }),
    z.object({ name: z.literal("measured"), result: resultSchema }),
    z.object({ name: z.literal("unmeasurable"), reason: reasonSchema }),
  ]),
});
