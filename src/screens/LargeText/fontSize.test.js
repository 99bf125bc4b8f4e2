import { computeLargeFontSize } from './fontSize';

it.each([
  ['a short word at the maximum size', 'Su', 64],
  ['a long word on one line', 'alabilir misiniz rezervasyonumuzu', 33],
  ['a long text at the minimum size', 'çok uzun '.repeat(200), 26],
])('sets %s', (_name, text, expectedSize) => {
  expect(computeLargeFontSize(text, { width: 342, height: 422 })).toBe(
    expectedSize,
  );
});
