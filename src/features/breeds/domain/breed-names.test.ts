import aliases from "./breed-aliases.json";
import { findBreed, suggestBreeds } from "./breed-names";

describe("findBreed", () => {
  test.each([
    ["C.K.C.S.", "Cavalier King Charles Spaniel"],
    ["  cavalier ", "Cavalier King Charles Spaniel"],
    ["King Charles Spaniel", "King Charles Spaniel"],
    ["Frenchie", "French Bulldog"],
    ["shih-tzu", "Shih Tzu"],
    ["lowchen", "Löwchen"],
  ])("maps %j to %j", (text, expected) => {
    expect(findBreed(text)).toBe(expected);
  });

  test.each(["Cavalier x", "Pug mix", "Beagle/Pug", "Pug-Beagle", "Cavapoo", "Mixed breed", ""])(
    "returns null for %j",
    (text) => {
      expect(findBreed(text)).toBeNull();
    },
  );

  test("maps every name and alias to its own breed", () => {
    for (const [name, breedAliases] of Object.entries(aliases.breeds)) {
      expect(new Set([name, ...breedAliases].map(findBreed))).toEqual(new Set([name]));
    }
  });
});

describe("suggestBreeds", () => {
  test("puts an exact alias before other matches", () => {
    expect(suggestBreeds("husky", 1)).toEqual(["Siberian Husky"]);
  });

  test("matches the start of each word in any order", () => {
    expect(suggestBreeds("schn mini", 4)).toEqual(["Miniature Schnauzer"]);
  });

  test("includes named crosses", () => {
    expect(suggestBreeds("cockap", 4)).toEqual(["Cockapoo"]);
  });

  test("returns nothing for blank text", () => {
    expect(suggestBreeds(" ", 4)).toEqual([]);
  });
});
