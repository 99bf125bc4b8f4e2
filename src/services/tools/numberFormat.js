// In Hermes, Intl.NumberFormat takes only doubles, and on iOS it has no formatToParts. So a locale's
// conventions are read from formatted samples, and then applied to exact decimal strings.

// Arabic-Indic, Persian, Devanagari, Bengali, Thai and Burmese.
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966, 0x9e6, 0xe50, 0x1040];
const THOUSANDS_PATTERN = /\B(?=(\d{3})+$)/g;
const LAKH_PATTERN = /\B(?=(\d{2})*\d{3}$)/g;
const NO_BREAK_SPACE = '\u00a0';

export const ARABIC_DECIMAL_SEPARATOR = '\u066b';
export const ARABIC_GROUP_SEPARATOR = '\u066c';
export const MINUS_SIGN = '\u2212';

const conventionsByLanguageTag = new Map();

export function convertToLatinDigits(text) {
  return text.replace(/[\u0660-\u1049]/g, character => {
    const offsets = ZERO_CODE_POINTS.map(
      zero => character.charCodeAt(0) - zero,
    );
    return offsets.find(offset => offset >= 0 && offset <= 9) ?? character;
  });
}

function readConventions(languageTag) {
  const formatSample = (value, options) =>
    convertToLatinDigits(
      new Intl.NumberFormat(languageTag, options).format(value),
    )
      .replaceAll(ARABIC_DECIMAL_SEPARATOR, '.')
      .replaceAll(ARABIC_GROUP_SEPARATOR, ',');
  const numberSample = formatSample(1234567.8);
  const moneySample = formatSample(1, { style: 'currency', currency: 'EUR' });
  return {
    decimalSeparator: numberSample.includes('7,8') ? ',' : '.',
    groupSeparator: /4(\D)5/.exec(numberSample)?.[1] ?? '',
    groupPattern: /2\D3/.test(numberSample) ? LAKH_PATTERN : THOUSANDS_PATTERN,
    isSymbolLast: /1.*€/.test(moneySample),
  };
}

export function getNumberConventions(languageTag) {
  if (!conventionsByLanguageTag.has(languageTag)) {
    conventionsByLanguageTag.set(languageTag, readConventions(languageTag));
  }
  return conventionsByLanguageTag.get(languageTag);
}

export function groupDigits(digits, separator, pattern = THOUSANDS_PATTERN) {
  return digits.replace(pattern, separator);
}

/** Formats a Big in Latin digits. Without `decimalCount`, every decimal of `value` is shown. */
export function formatNumber(value, languageTag, decimalCount) {
  const { decimalSeparator, groupSeparator, groupPattern } =
    getNumberConventions(languageTag);
  const [integer, fraction] = value.abs().toFixed(decimalCount).split('.');
  return (
    (value.lt(0) ? MINUS_SIGN : '') +
    groupDigits(integer, groupSeparator, groupPattern) +
    (fraction ? decimalSeparator + fraction : '')
  );
}

/** Formats a Big with the currency's `symbol` on the side that the locale uses. */
export function formatMoney(value, languageTag, { symbol, decimalCount }) {
  const number = formatNumber(value, languageTag, decimalCount);
  if (getNumberConventions(languageTag).isSymbolLast) {
    return number + NO_BREAK_SPACE + symbol;
  }
  return /\p{Sc}$/u.test(symbol)
    ? symbol + number
    : symbol + NO_BREAK_SPACE + number;
}
