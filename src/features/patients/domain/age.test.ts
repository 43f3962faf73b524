import { formatAge } from "./age";

test.each([
  ["2025-06-16", "0 weeks"],
  ["2025-04-20", "8 weeks"],
  ["2025-03-15", "3 months"],
  ["2023-06-16", "23 months"],
  ["2023-06-15", "2 years"],
  ["2014-06-16", "10 years"],
])("on 2025-06-15, a dog born on %s is %s old", (birthDate, expected) => {
  expect(formatAge(birthDate, "2025-06-15")).toBe(expected);
});
