/** Markup that is never split across pages. `height` is an upper bound, in CSS pixels. */
export interface Block {
  html: string;
  height: number;
}

/** `heading` precedes the section's blocks on every page that holds one of them. */
export interface ReportSection {
  heading?: Block;
  blocks: Block[];
}

/**
 * Upper bounds of character widths in em, for regular and bold text in the report's fonts. Any
 * other character is taken to be as wide as an emoji.
 */
const CHARACTER_WIDTHS = [
  { pattern: /[ fijlrtI.,:;'!()]/, regular: 0.42, bold: 0.5 },
  { pattern: /[mwMW@%]/, regular: 1, bold: 1.11 },
  { pattern: /[a-z0-9–-]/, regular: 0.64, bold: 0.72 },
  { pattern: /[ -~]/, regular: 0.84, bold: 0.86 },
];
const MAX_CHARACTER_WIDTH = 1.35;

export interface TextBox {
  width: number;
  fontSize: number;
  lineHeight: number;
  weight: "regular" | "bold";
}

function estimateWidth(text: string, { fontSize, weight }: TextBox): number {
  return [...text].reduce((sum, character) => {
    const widths = CHARACTER_WIDTHS.find(({ pattern }) => pattern.test(character));
    return sum + fontSize * (widths?.[weight] ?? MAX_CHARACTER_WIDTH);
  }, 0);
}

function estimateLineCount(paragraph: string, box: TextBox): number {
  let lineCount = 1;
  let lineWidth = 0;
  for (const word of paragraph.split(" ")) {
    const wordWidth = estimateWidth(`${word} `, box);
    if (lineWidth > 0 && lineWidth + wordWidth > box.width) {
      lineCount += 1;
      lineWidth = 0;
    }
    lineWidth += wordWidth;
    lineCount += Math.floor(lineWidth / box.width);
    lineWidth %= box.width;
  }
  return lineCount;
}

/** Returns a height that `text`, wrapped in `box`, does not exceed. */
export function estimateTextHeight(text: string, box: TextBox): number {
  return text
    .split("\n")
    .reduce((sum, paragraph) => sum + estimateLineCount(paragraph, box) * box.lineHeight, 0);
}

/** Returns the markup of each page. A block taller than `pageHeight` gets a page to itself. */
export function paginateSections(sections: ReportSection[], pageHeight: number): string[] {
  const pages: string[][] = [];
  let freeHeight = 0;
  for (const { heading = { html: "", height: 0 }, blocks } of sections) {
    for (const [index, block] of blocks.entries()) {
      const needsNewPage = block.height + (index === 0 ? heading.height : 0) > freeHeight;
      if (needsNewPage) {
        pages.push([]);
        freeHeight = pageHeight;
      }
      for (const { html, height } of needsNewPage || index === 0 ? [heading, block] : [block]) {
        pages.at(-1)!.push(html);
        freeHeight -= height;
      }
    }
  }
  return pages.map((blocks) => blocks.join(""));
}
