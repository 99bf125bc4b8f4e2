import Big from 'big.js';

import { formatMoney, formatNumber } from './numberFormat';

describe('formatNumber', () => {
  it.each([
    ['en-US', '1,234,567.50'],
    ['tr-TR', '1.234.567,50'],
    ['fr-FR', '1\u202f234\u202f567,50'],
    ['hi-IN', '12,34,567.50'],
    ['ar-EG', '1,234,567.50'],
  ])('follows the separators of %s', (languageTag, expected) => {
    expect(formatNumber(new Big('1234567.5'), languageTag, 2)).toBe(expected);
  });

  it('keeps digits beyond the precision of a double', () => {
    expect(formatNumber(new Big('12345678901234567890.12'), 'en-US')).toBe(
      '12,345,678,901,234,567,890.12',
    );
  });

  it('omits the sign of negative zero', () => {
    expect(formatNumber(new Big('-0'), 'en-US')).toBe('0');
  });
});

describe('formatMoney', () => {
  it.each([
    ['€', 'en-US', '€7.36'],
    ['€', 'tr-TR', '€7,36'],
    ['€', 'de-DE', '7,36\u00a0€'],
    ['CHF', 'en-US', 'CHF\u00a07.36'],
  ])('positions %s as %s does', (symbol, languageTag, expected) => {
    expect(
      formatMoney(new Big('7.36'), languageTag, { symbol, decimalCount: 2 }),
    ).toBe(expected);
  });
});
