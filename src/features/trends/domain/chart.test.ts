import { addDays } from "date-fns/addDays";
import fc from "fast-check";
import { buildAnalysis } from "../../../../test/builders";
import { buildStudy } from "../../../../test/studies";
import { toCalendarDate } from "../../../core/calendar-date";
import type { Measurement } from "../../measurements/domain/measurement";
import { listDateTicks } from "./axes";
import { buildChart } from "./chart";
import { buildTouchColumns } from "./touch-columns";

const FRAME = { width: 330, height: 164, fontSize: 12 };
const MIN_COLUMN_WIDTH = 44;

function buildVhsChart(studies: Measurement[]) {
  return buildChart(studies, "vhs", { low: 8.7, high: 10.7 }, FRAME);
}

function buildStudies(dates: string[]) {
  return dates.map((studyDate) => buildStudy({ studyDate }));
}

const arbitraryStudies = fc
  .array(fc.tuple(fc.nat(6000), fc.integer({ min: 60, max: 140 })), { minLength: 1, maxLength: 40 })
  .map((entries) =>
    entries
      .sort(([firstDay], [secondDay]) => secondDay - firstDay)
      .map(([day, tenths]) =>
        buildStudy({
          studyDate: toCalendarDate(addDays(new Date(2008, 0), day)),
          vhs: tenths / 10,
        }),
      ),
  );

test("spaces points in proportion to the days between them", () => {
  const { points } = buildVhsChart(buildStudies(["2025-02-10", "2025-01-11", "2025-01-01"]));
  const [first, second, third] = points.map(({ x }) => x);

  expect((third - second) / (second - first)).toBeCloseTo(3);
});

test("draws the line through all points except a warned one", () => {
  const { paths, points } = buildVhsChart([
    buildStudy({ studyDate: "2025-03-01" }),
    buildStudy({ studyDate: "2025-02-01", vhs: 13, analysis: buildAnalysis({ viewOk: false }) }),
    buildStudy({ studyDate: "2025-01-01" }),
  ]);
  const [first, , last] = points;

  expect(paths.map(({ d }) => d)).toContain(`M${first.x},${first.y} L${last.x},${last.y}`);
});

test("keeps every point and label inside the frame", () => {
  fc.assert(
    fc.property(arbitraryStudies, (studies) => {
      const { points, labels } = buildVhsChart(studies);
      return [...points, ...labels].every(
        ({ x, y }) => x > 0 && x < FRAME.width && y > 0 && y < FRAME.height,
      );
    }),
  );
});

test("puts every point in one touch column of the minimum width or more", () => {
  fc.assert(
    fc.property(arbitraryStudies, (studies) => {
      const { points } = buildVhsChart(studies);
      const columns = buildTouchColumns(points, FRAME.width, MIN_COLUMN_WIDTH);

      for (const { study, x } of points) {
        const column = columns.find(({ left, right }) => left <= x && x < right)!;
        expect(column.studies).toContain(study);
        expect(column.right - column.left).toBeGreaterThan(MIN_COLUMN_WIDTH - 1e-6);
      }
    }),
  );
});

test("gives the latest study its own touch column before older ones", () => {
  const studies = buildStudies([
    "2026-03-07",
    "2025-09-07",
    "2025-04-20",
    "2024-10-02",
    "2023-03-07",
  ]);

  const columns = buildTouchColumns(buildVhsChart(studies).points, FRAME.width, MIN_COLUMN_WIDTH);

  expect(columns.at(-1)!.studies).toEqual([studies[0]]);
});

test.each([
  ["2025-03-07", "2025-03-07", ["7 Mar 2025"]],
  ["2025-03-07", "2025-04-02", ["7 Mar 2025", "2 Apr 2025"]],
  ["2025-03-07", "2025-12-02", ["May 2025", "Jul 2025", "Sep 2025", "Nov 2025"]],
  ["2023-03-07", "2026-03-07", ["2024", "2025", "2026"]],
])("labels the time axis from %s to %s", (first, last, expectedLabels) => {
  expect(listDateTicks(first, last, 4).map(({ label }) => label)).toEqual(expectedLabels);
});
