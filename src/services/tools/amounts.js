import Big from 'big.js';

import { CURRENCIES_BY_CODE } from '../../constants/currencies';
import { foldText } from '../../utils/text';
import {
  ARABIC_DECIMAL_SEPARATOR,
  ARABIC_GROUP_SEPARATOR,
  convertToLatinDigits,
  getNumberConventions,
  MINUS_SIGN,
} from './numberFormat';

export const MAX_AMOUNT_TEXT_LENGTH = 64;

const LIRA_MARKERS = ['tl', '₺', 'lira', 'turk lirasi'];
const CURRENCY_WORDS = [
  'euro',
  'euros',
  'avro',
  'dollar',
  'dollars',
  'dolar',
  'us$',
  'ca$',
  'a$',
];
// Other text, and a symbol of one letter, may change the value: `2 bin TL`, `5k`.
const CURRENCY_MARKERS = new Set([
  ...LIRA_MARKERS,
  ...CURRENCY_WORDS,
  ...Object.entries(CURRENCIES_BY_CODE)
    .flatMap(([code, { symbol }]) => [foldText(code), foldText(symbol)])
    .filter(marker => !/^[a-z]$/.test(marker)),
]);

// Sign, marker, sign, number, marker.
const AMOUNT_PATTERN = /^(-?)([^\d.,-]*)(-?)([\d., ]+)([^\d.,-]*)\.?$/;
// `1,250,000`, or the Indian `12,50,000`.
const GROUPED_INTEGER_PATTERN =
  /^[1-9]\d{0,2}([., ])\d{3}(\1\d{3})*$|^[1-9]\d?(,\d{2})+,\d{3}$/;

/**
 * Reads an amount as people type or paste it. Returns a Big, or null if `text` is not exactly one amount.
 *
 * Only a form like `1.250` is ambiguous. Turkish rules decide it if it is marked as lira, otherwise `languageTag`.
 */
export function parseAmount(text, languageTag) {
  const parts = splitAmount(text, languageTag);
  if (!parts || !(parts.integer || parts.fraction)) {
    return null;
  }
  const value = new Big(`0${parts.integer}.${parts.fraction ?? ''}0`);
  return parts.isNegative && value.gt(0) ? value.neg() : value;
}

/**
 * Rewrites a complete `text` as ungrouped digits with the locale's decimal separator, a form that is unambiguous.
 * It does not apply during typing, where `1,2` may still become `1,250`. Invalid text is returned unchanged.
 */
export function normalizeAmountText(text, languageTag) {
  const parts = splitAmount(text, languageTag);
  if (!parts) {
    return text;
  }
  const { decimalSeparator } = getNumberConventions(languageTag);
  return (
    (parts.isNegative ? MINUS_SIGN : '') +
    parts.integer +
    (parts.fraction ? decimalSeparator + parts.fraction : '')
  );
}

export function removeSign(text) {
  return text.replace(/^[-\u2212]/, '');
}

export function toggleSign(text) {
  const unsignedText = removeSign(text);
  return unsignedText === text ? MINUS_SIGN + text : unsignedText;
}

/** Returns `{ isNegative, integer, fraction }` or null. `fraction` is null without a decimal separator. */
function splitAmount(text, languageTag) {
  const match =
    text.length <= MAX_AMOUNT_TEXT_LENGTH &&
    AMOUNT_PATTERN.exec(normalizeCharacters(text));
  if (!match) {
    return null;
  }
  const [, outerSign, prefix, innerSign, number, suffix] = match.map(group =>
    group.trim(),
  );
  const markers = [prefix, suffix].filter(Boolean);
  if (
    !number ||
    (outerSign && innerSign) ||
    !markers.every(marker => CURRENCY_MARKERS.has(marker))
  ) {
    return null;
  }
  const digits = splitNumber(
    number,
    getDecimalSeparator(text, markers, languageTag),
  );
  return digits && { ...digits, isNegative: Boolean(outerSign || innerSign) };
}

function normalizeCharacters(text) {
  return foldText(
    convertToLatinDigits(text)
      // Full-width forms. NFKC on the whole text would also turn `10²` into 102.
      .replace(/[\uff00-\uffef]/g, character => character.normalize('NFKC'))
      .replace(/\p{Cf}/gu, '')
      .replace(/[\u2010-\u2014\u2212]/g, '-')
      // The point of `Rs.500` ends an abbreviation.
      .replace(/([a-z])\./gi, '$1')
      // The dash of `250,-` stands for zero decimals.
      .replace(/(\d[.,])-(?!\d)/, '$1')
      .replace(/['’]/g, ' ')
      .replaceAll(ARABIC_GROUP_SEPARATOR, ' ')
      .replaceAll(ARABIC_DECIMAL_SEPARATOR, '.'),
  );
}

function getDecimalSeparator(text, markers, languageTag) {
  if (text.includes(ARABIC_DECIMAL_SEPARATOR)) {
    return '.';
  }
  return markers.some(marker => LIRA_MARKERS.includes(marker))
    ? ','
    : getNumberConventions(languageTag).decimalSeparator;
}

function splitNumber(number, decimalSeparator) {
  const hasOneDecimalSeparator = number.split(decimalSeparator).length === 2;
  if (GROUPED_INTEGER_PATTERN.test(number) && !hasOneDecimalSeparator) {
    return { integer: number.replace(/\D/g, ''), fraction: null };
  }
  const [, integer = number, separator, fraction = null] =
    /^(.*)([.,])(\d*)$/.exec(number) ?? [];
  if (fraction && integer.includes(separator)) {
    return null;
  }
  return /^\d*$/.test(integer) || GROUPED_INTEGER_PATTERN.test(integer)
    ? { integer: integer.replace(/\D/g, ''), fraction }
    : null;
}
