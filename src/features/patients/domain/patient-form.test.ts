import { patientFormSchema, toFormValues } from "./patient-form";

function parseForm(overrides: object) {
  return patientFormSchema.safeParse({ ...toFormValues({ name: "Biscuit" }), ...overrides });
}

test("normalizes spaces, a decimal comma and blank fields", () => {
  const { data } = parseForm({ name: "  Sir \t Biscuit\n", recordNo: "  ", weightKg: " 8,4 " });

  expect(data).toMatchObject({ name: "Sir Biscuit", recordNo: null, breed: null, weightKg: 8.4 });
});

test.each([
  ["name", "n".repeat(60)],
  ["name", "🐕".repeat(60)],
  ["recordNo", "1".repeat(40)],
  ["breed", "b".repeat(80)],
  ["weightKg", "0.5"],
  ["weightKg", "120"],
])("accepts %s at its limit (%#)", (field, value) => {
  expect(parseForm({ [field]: value }).error).toBeUndefined();
});

test.each([
  ["name", "   "],
  ["name", "n".repeat(61)],
  ["name", "Bis\u0000cuit"],
  ["name", "Biscuit\ud83d"],
  ["recordNo", "1".repeat(41)],
  ["breed", "b".repeat(81)],
  ["birthDate", "2999-01-01"],
  ["weightKg", "0.49"],
  ["weightKg", "120,1"],
  ["weightKg", "heavy"],
])("refuses an invalid %s (%#)", (field, value) => {
  const issues = parseForm({ [field]: value }).error?.issues;

  expect(issues?.map((issue) => issue.path)).toEqual([[field]]);
});
