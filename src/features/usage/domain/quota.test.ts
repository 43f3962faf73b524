import { buildProfile } from "../../../../test/builders";
import { computeQuota, getUtcMonth } from "./quota";

function buildUsage(options: Parameters<typeof buildProfile>[0]) {
  return { ...buildProfile(options).usage, month: "2026-12" };
}

test.each([
  { previews: 6, saves: 4, expected: false },
  { previews: 7, saves: 0, expected: true },
  { previews: 5, saves: 5, expected: true },
])(
  "isLimitReached is $expected at $previews previews and $saves saves",
  ({ expected, ...counts }) => {
    expect(computeQuota(buildUsage(counts), "2026-12").isLimitReached).toBe(expected);
  },
);

test("Pro has no limit", () => {
  const quota = computeQuota(buildUsage({ tier: "pro", previews: 90 }), "2026-12");

  expect(quota).toMatchObject({ isLimitReached: false, previews: { used: 90, remaining: null } });
});

test("remaining is not negative after a downgrade from Pro", () => {
  expect(computeQuota(buildUsage({ previews: 90 }), "2026-12").previews.remaining).toBe(0);
});

test("usage cached in an earlier month counts as zero", () => {
  expect(computeQuota(buildUsage({ previews: 7, saves: 5 }), "2027-01")).toMatchObject({
    isLimitReached: false,
    previews: { remaining: 7 },
    saves: { remaining: 5 },
    resetDate: "1 Feb 2027",
  });
});

test("a device clock behind the server keeps the server's month", () => {
  expect(computeQuota(buildUsage({ previews: 7 }), "2026-11")).toMatchObject({
    isLimitReached: true,
    resetDate: "1 Jan 2027",
  });
});

test("the month follows UTC, not the local time zone", () => {
  expect(getUtcMonth(new Date("2026-12-31T20:00:00-05:00"))).toBe("2027-01");
});
