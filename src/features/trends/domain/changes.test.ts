import { buildAnalysis } from "../../../../test/builders";
import { buildStudy } from "../../../../test/studies";
import { computeChanges, formatChanges } from "./changes";

test("computes the changes of a worked example", () => {
  const changes = computeChanges(
    [
      buildStudy({ studyDate: "2026-03-07", vhs: 11.4 }),
      buildStudy({ studyDate: "2025-09-07", vhs: 10.9 }),
      buildStudy({ studyDate: "2023-03-07", vhs: 11.6 }),
    ],
    "vhs",
  );

  // 181 days are 5.947 months, and 0.5 / 5.947 = 0.084.
  expect(formatChanges(changes!)).toEqual([
    { label: "Since last", value: "+0.5", detail: "from 7 Sep 2025" },
    { label: "Since first", value: "−0.2", detail: "from 7 Mar 2023" },
    { label: "Per month", value: "+0.08", detail: "from 7 Sep 2025" },
  ]);
});

test.each([
  ["2025-01-01", false],
  ["2025-03-01", false],
  ["2025-03-02", true],
])("from 2025-01-01 to %s, a rate exists: %s", (studyDate, hasRate) => {
  const studies = [buildStudy({ studyDate }), buildStudy({ studyDate: "2025-01-01" })];

  expect(computeChanges(studies, "vhs")!.perMonth !== null).toBe(hasRate);
});

test("starts the rate at the most recent study that is at least 60 days earlier", () => {
  const studies = ["2025-06-01", "2025-05-20", "2025-02-01", "2024-01-01"].map((studyDate) =>
    buildStudy({ studyDate }),
  );

  expect(computeChanges(studies, "vhs")!.perMonth!.date).toBe("2025-02-01");
});

test.each([{ confidence: 0.59 }, { viewOk: false }])("ignores a result with %j", (overrides) => {
  const studies = [
    buildStudy({ studyDate: "2025-06-01", vhs: 10.6 }),
    buildStudy({ studyDate: "2024-06-01", vhs: 10 }),
  ];
  const warned = buildStudy({
    studyDate: "2026-01-01",
    vhs: 13,
    analysis: buildAnalysis(overrides),
  });

  expect(computeChanges([warned, ...studies], "vhs")).toEqual(computeChanges(studies, "vhs"));
});

test("returns null when only one study has the score", () => {
  expect(computeChanges([buildStudy({ vlas: null }), buildStudy()], "vlas")).toBeNull();
});
