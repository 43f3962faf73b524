import { parseDecimal } from "./decimal";

test.each([
  ["10.4", 10.4],
  ["10,4", 10.4],
  [" 10 , 4 ", 10.4],
  ["12", 12],
  ["12,", 12],
  [",5", 0.5],
])("parses %j as %d", (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});

test.each(["", ",", "1 2", "1,2.3", "-3", "1e1", "0x10", "Infinity", "ten"])(
  "returns null for %j",
  (text) => {
    expect(parseDecimal(text)).toBeNull();
  },
);
