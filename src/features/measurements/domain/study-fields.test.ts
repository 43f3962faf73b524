import { noteSchema } from "./study-fields";

test.each([
  ["Murmur\u0000 3/6\u001b", "Murmur 3/6"],
  ["Coughing \ud83d", "Coughing"],
  ["\u0000", null],
])("drops the invisible characters of the note %j", (note, expectedNote) => {
  expect(noteSchema.parse(note)).toBe(expectedNote);
});

test("keeps the line breaks, tabs and emoji of a note", () => {
  const note = "Murmur\t3/6\nSedated 🐕";

  expect(noteSchema.parse(note)).toBe(note);
});
