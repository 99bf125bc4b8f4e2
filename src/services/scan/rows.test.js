import { createBlock } from '../../../dev/testing/scans';
import { findLiraPrices, isTranslated, joinBlockTexts } from './rows';

it.each([
  ['1.250 TL', [1250]],
  ['1 250 TL', [1250]],
  ['₺1 250', [1250]],
  ['₺1.250,50', [1250.5]],
  ['12.50₺', [12.5]],
  ['250,- TL', [250]],
  ['Çay 30 tl', [30]],
  ['Menü 2 250 TL', [250]],
  ['Menü 2 ₺30', [30]],
  ['₺120 ₺180', [120, 180]],
  ['Az 120 ₺ Tam 180 ₺', [120, 180]],
  ['Giriş 50 lira', [50]],
  ['€12', []],
  ['250 gr', []],
  ['120', []],
])('finds the lira amounts in %s', (text, expected) => {
  expect(findLiraPrices(text).map(price => price.amount.toNumber())).toEqual(
    expected,
  );
});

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
