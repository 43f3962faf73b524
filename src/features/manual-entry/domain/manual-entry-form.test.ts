import { manualEntrySchema } from "./manual-entry-form";

function parseEntry(vhs: string, vlas: string) {
  return manualEntrySchema.safeParse({ studyDate: "2025-03-07", vhs, vlas, note: "" });
}

test.each([
  ["6", "", 6, null],
  ["14,0", "4.0", 14, 4],
  ["", "1", null, 1],
  ["10.25", "2,04", 10.3, 2],
])("parses VHS %j and VLAS %j", (vhsText, vlasText, vhs, vlas) => {
  expect(parseEntry(vhsText, vlasText).data).toMatchObject({ vhs, vlas });
});

test.each([
  ["5.9", "", "Enter a VHS from 6.0 to 14.0."],
  ["14.04", "2", "Enter a VHS from 6.0 to 14.0."],
  ["ten", "", "Enter a VHS from 6.0 to 14.0."],
  ["", "0,9", "Enter a VLAS from 1.0 to 4.0."],
  ["10", "4.1", "Enter a VLAS from 1.0 to 4.0."],
  [" ", "", "Enter VHS, VLAS or both."],
])("refuses VHS %j with VLAS %j", (vhs, vlas, expectedMessage) => {
  const issues = parseEntry(vhs, vlas).error?.issues;

  expect(issues?.map((issue) => issue.message)).toEqual([expectedMessage]);
});
