import currencyData from './currencyData.json';

export const LIRA = 'TRY';

export const CURRENCIES_BY_CODE = currencyData;

export const POPULAR_CURRENCY_CODES = [
  LIRA,
  'EUR',
  'USD',
  'GBP',
  'RUB',
  'CHF',
  'SAR',
  'AED',
  'PLN',
  'CAD',
  'AUD',
  'JPY',
  'CNY',
];

/** The codes whose minor unit is 0 in ISO 4217. */
export const ZERO_DECIMAL_CURRENCY_CODES = [
  'BIF',
  'CLP',
  'DJF',
  'GNF',
  'ISK',
  'JPY',
  'KMF',
  'KRW',
  'PYG',
  'RWF',
  'UGX',
  'UYI',
  'VND',
  'VUV',
  'XAF',
  'XOF',
  'XPF',
];
