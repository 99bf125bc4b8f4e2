import Fuse from 'fuse.js';

import { POPULAR_CURRENCY_CODES } from '../../constants/currencies';
import { getCurrency, getCurrencyName } from '../../services/tools/currency';
import { foldText } from '../../utils/text';

// Names and places that people search for, and that the official names lack.
const SEARCH_ALIASES = {
  AED: 'UAE BAE Dubai',
  CHF: 'Switzerland',
  CNY: 'China renminbi RMB',
  EUR: 'avro Europe Avrupa',
  GBP: 'sterling UK United Kingdom Britain England İngiltere',
  PLN: 'Poland',
  RUB: 'rouble Rusya',
  TRY: 'TL Turkey Türkiye',
  USD: 'USA United States American Amerikan',
};

function getSearchText(code) {
  const { name, turkishName, symbol } = getCurrency(code);
  return foldText(
    [code, symbol, name, turkishName, SEARCH_ALIASES[code]].join(' '),
  );
}

function listPopularCodes(codes) {
  return POPULAR_CURRENCY_CODES.filter(code => codes.includes(code));
}

/**
 * Returns the `codes` that have a word starting with each word of `query`: the exact code first, then the
 * popular ones. If there is none, `query` is taken as misspelt.
 */
export function searchCurrencies(codes, query) {
  const foldedQuery = foldText(query);
  const exactCodes = codes.filter(code => foldText(code) === foldedQuery);
  const rankedCodes = [
    ...new Set([...exactCodes, ...listPopularCodes(codes), ...codes]),
  ];
  const searchTexts = rankedCodes.map(getSearchText);
  const matches = rankedCodes.filter((_code, index) =>
    foldedQuery
      .split(' ')
      .every(word => ` ${searchTexts[index]}`.includes(` ${word}`)),
  );
  if (matches.length > 0) {
    return matches;
  }
  return new Fuse(searchTexts, {
    threshold: 0.25,
    ignoreLocation: true,
    ignoreFieldNorm: true,
  })
    .search(foldedQuery)
    .map(result => rankedCodes[result.refIndex]);
}

export function listCurrencySections({
  codes,
  recentCodes,
  interfaceLanguage,
}) {
  const { compare } = new Intl.Collator(interfaceLanguage);
  const getName = code => getCurrencyName(code, interfaceLanguage);
  return [
    { key: 'recent', data: [...new Set(recentCodes)] },
    {
      key: 'popular',
      data: listPopularCodes(codes).filter(code => !recentCodes.includes(code)),
    },
    {
      key: 'all',
      data: [...codes].sort((first, second) =>
        compare(getName(first), getName(second)),
      ),
    },
  ].filter(section => section.data.length > 0);
}
