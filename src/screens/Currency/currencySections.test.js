import { CURRENCIES_BY_CODE } from '../../constants/currencies';
import { listCurrencySections, searchCurrencies } from './currencySections';

const ALL_CODES = Object.keys(CURRENCIES_BY_CODE);

it.each([
  ['lira', 'TRY'],
  ['LİRA', 'TRY'],
  ['tl', 'TRY'],
  ['euro', 'EUR'],
  ['euros', 'EUR'],
  ['dolar', 'USD'],
  ['dollar', 'USD'],
  ['dollars', 'USD'],
  ['kanada dolari', 'CAD'],
  ['canada', 'CAD'],
  ['sterlin', 'GBP'],
  ['£', 'GBP'],
  [' mad ', 'MAD'],
  ['norwegain', 'NOK'],
])('ranks first for %j the code %s', (query, expected) => {
  expect(searchCurrencies(ALL_CODES, query)[0]).toBe(expected);
});

it('finds nothing for an unrelated word', () => {
  expect(searchCurrencies(ALL_CODES, 'doubloon')).toEqual([]);
});

it('lists recent codes, the other popular codes, then all codes by name', () => {
  const sections = listCurrencySections({
    codes: ['EUR', 'GBP', 'SEK', 'TRY'],
    recentCodes: ['EUR', 'SEK', 'EUR'],
    interfaceLanguage: 'en',
  });

  expect(sections).toEqual([
    { key: 'recent', data: ['EUR', 'SEK'] },
    { key: 'popular', data: ['TRY', 'GBP'] },
    { key: 'all', data: ['GBP', 'EUR', 'SEK', 'TRY'] },
  ]);
});
