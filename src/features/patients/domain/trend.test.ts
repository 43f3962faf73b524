import { buildAnalysis } from "../../../../test/builders";
import { buildStudy } from "../../../../test/studies";
import { buildTrend } from "./trend";

test("computes no change for a result with a warning", () => {
  const warnedStudy = buildStudy({ vhs: 13, analysis: buildAnalysis({ confidence: 0.3 }) });

  expect(buildTrend([warnedStudy, buildStudy()])[0].changes).toEqual({ vhs: null, vlas: null });
});
