import type { Block } from "./pagination";

/*
 * All lengths are CSS pixels. A4 is 794 by 1123; the header, body and footer add up to a little
 * less, so that rounding in a renderer never adds an empty page.
 */
export const PAGE_WIDTH = 794;
export const PAGE_MARGIN = 48;
export const CONTENT_WIDTH = PAGE_WIDTH - 2 * PAGE_MARGIN;
export const HEADER_HEIGHT = 76;
export const BODY_HEIGHT = 956;
export const FOOTER_HEIGHT = 72;
export const HEADING_HEIGHT = 48;

/** `title` is markup. */
export function buildHeading(title: string): Block {
  return { html: `<h2>${title}</h2>`, height: HEADING_HEIGHT };
}
