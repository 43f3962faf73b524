import { describeStatistic, findBand, formatBand } from "./bands";
import { findBreed } from "./breed-names";
import { BREED_VALUES } from "./published-values";

test.each(Object.keys(BREED_VALUES))("%s is a canonical breed name", (name) => {
  expect(findBreed(name)).toBe(name);
});

test.each(["CKCS", " cavalier ", "Cavalier King Charles Spaniel"])(
  "%j gets the Cavalier mean ± 2 SD",
  (breed) => {
    expect(formatBand(findBand(breed, "vhs"))).toBe("Cavalier King Charles Spaniel, 9.0–11.2");
  },
);

test.each([null, "Cavalier x", "Cavapoo", "King Charles Spaniel", "constructor"])(
  "%j gets the all-breeds band",
  (breed) => {
    expect(formatBand(findBand(breed, "vhs"))).toBe("All breeds, 8.7–10.7");
  },
);

test("falls back for each score separately", () => {
  expect(formatBand(findBand("Dachshund", "vhs"))).toBe("Dachshund, 9.25–11.55");
  expect(formatBand(findBand("Dachshund", "vlas"))).toBe("All breeds, 1.4–2.2");
});

test("states that a calculated band is not a reference interval", () => {
  expect(describeStatistic(findBand("Beagle", "vhs"))).toBe(
    "Mean ± 2 standard deviations, calculated from the paper's mean of 10.3 and SD of 0.4 in 19 healthy dogs. It is not a reference interval.",
  );
});
