import Big from 'big.js';

import { CURRENCIES_BY_CODE } from '../../constants/currencies';
import {
  convertCurrency,
  getDefaultCurrencyPair,
  getUnitRate,
  listReferenceAmounts,
} from './currency';

const rates = {
  USD: 1,
  EUR: 0.92,
  TRY: 32.5,
  JPY: 150,
  KWD: 0.3071,
  PAB: 1,
  IRR: 1_050_000,
};

describe('convertCurrency', () => {
  it.each([
    ['converts through the dollar', '100', 'EUR', 'TRY', '3532.61'],
    ['rounds an exact half up', '1.005', 'USD', 'PAB', '1.01'],
    [
      'rounds a zero-decimal currency to a whole number',
      '100',
      'EUR',
      'JPY',
      '16304',
    ],
    [
      'rounds a three-decimal currency to two decimals',
      '10',
      'USD',
      'KWD',
      '3.07',
    ],
    [
      'keeps every digit of a huge result',
      '999999999999.99',
      'USD',
      'IRR',
      '1049999999999989500',
    ],
  ])('%s', (_name, amount, from, to, expected) => {
    expect(
      convertCurrency(new Big(amount), { from, to, rates }).toFixed(),
    ).toBe(expected);
  });

  it('adds the card fee', () => {
    const result = convertCurrency(new Big(100), {
      from: 'EUR',
      to: 'TRY',
      rates,
      feePercent: 2,
    });

    expect(result.toFixed()).toBe('3603.26');
  });
});

it('keeps six significant digits of a tiny unit rate', () => {
  expect(getUnitRate({ from: 'IRR', to: 'TRY', rates }).toFixed()).toBe(
    '0.0000309524',
  );
});

it.each([
  [0.92, [5, 10, 20, 50, 100, 500]],
  [32.5, [50, 100, 200, 500, 1000, 5000]],
])('scales the reference amounts to a rate of %d', (rate, expected) => {
  expect(listReferenceAmounts(rate).map(Number)).toEqual(expected);
});

it.each([
  ['GBP', 'GBP'],
  ['TRY', 'EUR'],
  [undefined, 'USD'],
])(
  'defaults a device in %s to converting %s into lira',
  (deviceCurrencyCode, from) => {
    expect(getDefaultCurrencyPair(deviceCurrencyCode)).toEqual({
      from,
      to: 'TRY',
    });
  },
);

describe('currency data', () => {
  it('covers more than 160 codes', () => {
    expect(Object.keys(CURRENCIES_BY_CODE).length).toBeGreaterThan(160);
  });

  it('names every code in both languages', () => {
    const unnamedEntries = Object.entries(CURRENCIES_BY_CODE).filter(
      ([code, { name, turkishName }]) => name === code || turkishName === code,
    );

    expect(unnamedEntries).toEqual([]);
  });
});
