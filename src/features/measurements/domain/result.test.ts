import {
  buildAnalysis,
  buildAutoMeasurement,
  buildManualMeasurement,
} from "../../../../test/builders";
import { formatConfidence, formatResultLine, getWarning } from "./result";
import { formatScoreChange } from "./scores";

test.each([
  [{ confidence: 0.6 }, undefined],
  [{ confidence: 0.599 }, "Low confidence"],
  [{ confidence: 0.3, reason: "glare" as const }, "Glare hides part of the image"],
  [{ confidence: 0.95, viewOk: false }, "View not recognized"],
])("getWarning of %j has the title %s", (overrides, expected) => {
  expect(getWarning(buildAnalysis(overrides))?.title).toBe(expected);
});

test.each([
  [{ confidence: 1 }, "High (99%)"],
  [{ confidence: 0.6 }, "Medium (60%)"],
  [{ confidence: 0.599 }, "Low (59%)"],
  [{ confidence: 0.95, viewOk: false }, "Low"],
])("formatConfidence of %j is %s", (overrides, expected) => {
  expect(formatConfidence(buildAnalysis(overrides))).toBe(expected);
});

test.each([
  [10.8 - 10.4, "+0.4"],
  [-0.3, "−0.3"],
  [-0.01, "0.0"],
])("formatScoreChange of %d is %s", (change, expected) => {
  expect(formatScoreChange(change)).toBe(expected);
});

describe("formatResultLine", () => {
  test("includes the warning", () => {
    const analysis = buildAnalysis({ confidence: 0.4, reason: "blur" });
    const result = buildAutoMeasurement("patient", { analysis });

    expect(formatResultLine(result, "2025-03-07", { name: "Biscuit", recordNo: "A-17" })).toBe(
      "7 Mar 2025, Biscuit, A-17: VHS 10.0, VLAS 2.0. Vertecor model test-model, confidence low (40%). Warning: the image is blurred. Measurement only, not a diagnosis.",
    );
  });

  test("omits the missing score of a manual entry", () => {
    const result = buildManualMeasurement("patient", { vlas: null });

    expect(formatResultLine(result, "2025-03-07", null)).toBe(
      "7 Mar 2025: VHS 10.0. Manual entry. Measurement only, not a diagnosis.",
    );
  });
});
