import Big from 'big.js';
import * as v from 'valibot';

import {
  CURRENCIES_BY_CODE,
  LIRA,
  ZERO_DECIMAL_CURRENCY_CODES,
} from '../../constants/currencies';
import { TURKISH } from '../../constants/languages';

const UNIT_RATE_SIGNIFICANT_DIGITS = 6;
const REFERENCE_AMOUNTS = [5, 10, 20, 50, 100, 500];

export const CURRENCY_CODE_SCHEMA = v.pipe(v.string(), v.regex(/^[A-Z]{3}$/));

/** Describes any `code`. One that the currency data lacks serves as its own name and symbol. */
export function getCurrency(code) {
  return {
    code,
    name: code,
    turkishName: code,
    symbol: code,
    decimalCount: ZERO_DECIMAL_CURRENCY_CODES.includes(code) ? 0 : 2,
    ...CURRENCIES_BY_CODE[code],
  };
}

export function getCurrencyName(code, interfaceLanguage) {
  const { name, turkishName } = getCurrency(code);
  return interfaceLanguage === TURKISH ? turkishName : name;
}

/** Converts a Big, and rounds half up once, to the decimals of `to`. `rates` must hold both codes. */
export function convertCurrency(amount, { from, to, rates, feePercent = 0 }) {
  return amount
    .times(rates[to])
    .times(new Big(feePercent).plus(100))
    .div(new Big(rates[from]).times(100))
    .round(getCurrency(to).decimalCount, Big.roundHalfUp);
}

export function getUnitRate({ from, to, rates }) {
  return new Big(rates[to]).div(rates[from]).prec(UNIT_RATE_SIGNIFICANT_DIGITS);
}

/** Returns round prices of everyday size, for a currency that has `rate` units to the dollar. */
export function listReferenceAmounts(rate) {
  const scale = new Big(10).pow(Math.max(0, Math.floor(Math.log10(rate))));
  return REFERENCE_AMOUNTS.map(amount => scale.times(amount));
}

export function getDefaultCurrencyPair(deviceCurrencyCode = 'USD') {
  return {
    from: deviceCurrencyCode === LIRA ? 'EUR' : deviceCurrencyCode,
    to: LIRA,
  };
}

/** Returns the user's own currency. `currencyPair` is null until the user has chosen one. */
export function getHomeCurrencyCode(currencyPair, deviceCurrencyCode) {
  if (!currencyPair) {
    return deviceCurrencyCode;
  }
  return currencyPair.from === LIRA ? currencyPair.to : currencyPair.from;
}
