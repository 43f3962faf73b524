import { paginateSections } from "./pagination";

function buildBlock(html: string, height: number) {
  return { html, height };
}

test("repeats a section's heading on each of its pages", () => {
  const blocks = ["a", "b", "c"].map((html) => buildBlock(html, 45));

  expect(paginateSections([{ heading: buildBlock("H", 10), blocks }], 100)).toEqual(["Hab", "Hc"]);
});

test("keeps a heading with its first block", () => {
  const sections = [
    { blocks: [buildBlock("a", 60)] },
    { heading: buildBlock("H", 10), blocks: [buildBlock("b", 35)] },
  ];

  expect(paginateSections(sections, 100)).toEqual(["a", "Hb"]);
});

test("omits the heading of a section without blocks", () => {
  const sections = [
    { blocks: [buildBlock("a", 60)] },
    { heading: buildBlock("H", 10), blocks: [] },
  ];

  expect(paginateSections(sections, 100)).toEqual(["a"]);
});
