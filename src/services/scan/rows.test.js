import { createBlock } from '../../../dev/testing/scans';
import { isTranslated, joinBlockTexts } from './rows';

it('joins an item and the amounts on its line', () => {
  const blocks = [
    createBlock('Köfte', [0, 0, 200, 50]),
    createBlock('120', [500, 0, 80, 50]),
    createBlock('180 ₺', [700, 0, 80, 50]),
  ];

  expect(joinBlockTexts(blocks, 'text')).toBe('Köfte 120 180 ₺');
});

it('follows a tilted line to its amount', () => {
  const blocks = [
    createBlock('Köfte', [0, 0, 200, 50, 10]),
    createBlock('120 ₺', [600, 106, 200, 50, 10]),
  ];

  expect(joinBlockTexts(blocks, 'text')).toBe('Köfte 120 ₺');
});

it('keeps an amount on another line apart', () => {
  const blocks = [
    createBlock('Köfte', [0, 0, 200, 50]),
    createBlock('120 ₺', [500, 100, 80, 50]),
  ];

  expect(joinBlockTexts(blocks, 'text')).toBe('Köfte\n120 ₺');
});

it.each([
  ['Çay', 'Tea', true],
  ['İSTANBUL', 'Istanbul', false],
  ['1.250 TL', 'TRY 1,250', false],
])(
  'reports whether %s to %s is a translation',
  (text, translatedText, expected) => {
    expect(isTranslated({ text, translatedText })).toBe(expected);
  },
);
