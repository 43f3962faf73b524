import { INITIAL_ZOOM, MAX_ZOOM_SCALE, panZoom, scaleZoom } from "./zoom";

const AREA = { viewport: { width: 400, height: 800 }, content: { width: 400, height: 300 } };

test("scaleZoom keeps the content under the focus in position", () => {
  // The focus is 100 points right of the centre, so that content moves to 200 and back by 100.
  expect(scaleZoom(INITIAL_ZOOM, 2, { x: 300, y: 400 }, AREA).x).toBe(-100);
});

test("scaleZoom stops at the maximum scale", () => {
  expect(scaleZoom(INITIAL_ZOOM, 100, { x: 0, y: 0 }, AREA).scale).toBe(MAX_ZOOM_SCALE);
});

test("scaleZoom recentres at scale 1", () => {
  const zoom = scaleZoom({ scale: 4, x: 300, y: -100 }, 0.2, { x: 0, y: 0 }, AREA);

  expect(zoom).toEqual({ scale: 1, x: expect.closeTo(0), y: expect.closeTo(0) });
});

test("panZoom stops at the content's edges", () => {
  const zoom = panZoom({ scale: 4, x: 0, y: 0 }, { x: 5000, y: -5000 }, AREA);

  expect(zoom).toEqual({ scale: 4, x: 600, y: -200 });
});
