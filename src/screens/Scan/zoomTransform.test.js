import {
  constrainTransform,
  revealRange,
  zoomAroundPoint,
} from './zoomTransform';

const SIZES = { width: 400, height: 300, contentHeight: 600 };
const INITIAL_TRANSFORM = { x: 0, y: 0, zoom: 1 };

it('keeps the point under a pinch in position', () => {
  expect(
    zoomAroundPoint(INITIAL_TRANSFORM, { zoom: 3, x: 100, y: 50 }, SIZES),
  ).toEqual({ x: -200, y: -100, zoom: 3 });
});

it('stops a pan at the edges of the content', () => {
  expect(constrainTransform({ x: 80, y: -2000, zoom: 2 }, SIZES)).toEqual({
    x: 0,
    y: -900,
    zoom: 2,
  });
});

it('centres content that is narrower than the viewport', () => {
  expect(constrainTransform({ x: 0, y: 0, zoom: 0.5 }, SIZES).x).toBe(100);
});

it('moves a range below the viewport into view', () => {
  expect(revealRange(INITIAL_TRANSFORM, [400, 420], SIZES).y).toBe(-152);
});

it('does not move for a visible range', () => {
  expect(revealRange(INITIAL_TRANSFORM, [100, 120], SIZES).y).toBe(0);
});
