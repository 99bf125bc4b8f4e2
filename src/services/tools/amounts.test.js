import Big from 'big.js';
import fc from 'fast-check';

import { normalizeAmountText, parseAmount, toggleSign } from './amounts';
import { formatNumber } from './numberFormat';

const PROPERTY_OPTIONS = { seed: 1923, numRuns: 500 };
const languageTags = fc.constantFrom(
  'en-US',
  'tr-TR',
  'de-DE',
  'de-CH',
  'fr-FR',
  'es-ES',
  'sv-SE',
  'hi-IN',
  'ar-EG',
  'fa-IR',
  'bn-BD',
);
const amounts = fc
  .integer({ min: -1e13, max: 1e13 })
  .chain(digits =>
    fc.constantFrom(...[1, 100, 1000].map(scale => new Big(digits).div(scale))),
  );

describe('parseAmount', () => {
  describe.each(['en-US', 'tr-TR'])('in %s', languageTag => {
    it.each([
      ['12,5', '12.5'],
      ['12.5', '12.5'],
      ['12,', '12'],
      [',5', '0.5'],
      ['0.125', '0.125'],
      ['0,125', '0.125'],
      ['1250,500', '1250.5'],
      ['1.250,50 TL', '1250.5'],
      ['1,250.50', '1250.5'],
      ['1.250 TL', '1250'],
      ['1.250tl.', '1250'],
      ['₺1.250', '1250'],
      ['TL.50', '50'],
      ['Rs. 500', '500'],
      ['$.50', '0.5'],
      ['1.250 LİRA', '1250'],
      ['1,250 TL', '1.25'],
      ['12.50 TL', '12.5'],
      ['1.250,- €', '1250'],
      ['1.250.000', '1250000'],
      ['1,250,000', '1250000'],
      ['12,50,000', '1250000'],
      ['1\u202f250,50\u00a0€', '1250.5'],
      ['CHF 1’250.50', '1250.5'],
      ['$19.99 USD', '19.99'],
      ['\ufeff 42\r\n', '42'],
      ['١٢٫٥', '12.5'],
      ['١٫٢٥٠', '1.25'],
      ['\u200f١٬٢٥٠', '1250'],
      ['۱۲۵', '125'],
      ['１２．５', '12.5'],
      ['-40', '-40'],
      ['−40', '-40'],
      ['-€5', '-5'],
      ['-0', '0'],
    ])('reads %j as %s', (text, expected) => {
      expect(parseAmount(text, languageTag).valueOf()).toBe(expected);
    });
  });

  it.each([
    ['1.250', 'en-US', '1.25'],
    ['1.250', 'tr-TR', '1250'],
    ['1,250', 'en-US', '1250'],
    ['1,250', 'de-DE', '1.25'],
  ])('reads a bare %s in %s as %s', (text, languageTag, expected) => {
    expect(parseAmount(text, languageTag).toFixed()).toBe(expected);
  });

  it.each([
    '',
    '.',
    '-',
    'TL',
    'abc',
    '--5',
    '1e5',
    '5k',
    '2 bin TL',
    '10²',
    '1½',
    '12 50',
    '10-20',
    '1.2.3',
    '1.250.50',
    '1,25.50',
    '09.01.2027',
    '9'.repeat(65),
  ])('rejects %j', text => {
    expect(parseAmount(text, 'en-US')).toBeNull();
  });

  it.each([
    [
      'Intl',
      (amount, languageTag) => amount.toNumber().toLocaleString(languageTag),
    ],
    ['formatNumber', formatNumber],
  ])(
    'reads any amount that %s formats for the locale',
    (_name, formatAmount) => {
      fc.assert(
        fc.property(amounts, languageTags, (amount, languageTag) => {
          expect(
            parseAmount(
              formatAmount(amount, languageTag),
              languageTag,
            ).toFixed(),
          ).toBe(amount.toFixed());
        }),
        PROPERTY_OPTIONS,
      );
    },
  );

  it('reads any Turkish price alike in every locale', () => {
    fc.assert(
      fc.property(fc.nat(99_999), languageTags, (price, languageTag) => {
        expect(
          parseAmount(
            `${price.toLocaleString('tr-TR')} TL`,
            languageTag,
          ).toNumber(),
        ).toBe(price);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('normalizeAmountText', () => {
  it.each([
    ['12,', 'en-US', '12'],
    ['12.5', 'tr-TR', '12,5'],
    [',', 'tr-TR', ''],
    ['12.50', 'en-US', '12.50'],
    ['1,250', 'en-US', '1250'],
    ['1.250,50 TL', 'en-US', '1250.50'],
    ['١٫٢٥٠', 'ar-EG', '1.250'],
  ])('rewrites %s in %s as %j', (text, languageTag, expected) => {
    expect(normalizeAmountText(text, languageTag)).toBe(expected);
  });

  it('never changes the value of a valid paste', () => {
    fc.assert(
      fc.property(
        fc.stringMatching(/^[-₺€]?[\d., ]{1,9}( TL)?$/),
        languageTags,
        (text, languageTag) => {
          const expected = parseAmount(text, languageTag);
          fc.pre(expected !== null);

          expect(
            parseAmount(normalizeAmountText(text, languageTag), languageTag),
          ).toEqual(expected);
        },
      ),
      PROPERTY_OPTIONS,
    );
  });

  it('keeps invalid text for the user to correct', () => {
    expect(normalizeAmountText('2 bin TL', 'tr-TR')).toBe('2 bin TL');
  });
});

describe('toggleSign', () => {
  it.each([
    ['40', '−40'],
    ['−40', '40'],
    ['', '−'],
    ['-', ''],
  ])('turns %j into %j', (text, expected) => {
    expect(toggleSign(text)).toBe(expected);
  });
});
