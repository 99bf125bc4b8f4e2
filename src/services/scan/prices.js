import { TURKISH } from '../../constants/languages';
import { findDish } from '../phrasebook';
import { parseAmount } from '../tools/amounts';

const PRICE_LANGUAGE_TAG = 'tr-TR';
// A space separates thousands only at the start of a text: `Menü 2 250 TL` costs 250 lira.
// A multiplier is part of the match, so that `₺2 bin` is not read as 2 lira.
const LIRA_PRICE_PATTERN =
  /(?:₺|\bTL) ?\d+(?:[.,]\d+| \d{3}$)*(?: ?(?:bin|milyon|milyar)\b)?|(?:^\d{1,3}(?: \d{3})+|\d+)(?:[.,]\d+)*(?:[.,]-)? ?(?:₺|TL\b|TRY\b|lira\b)(?!\d)/gi;
// No price has three decimals, so the comma of `1,250 TL` separates thousands.
const THOUSANDS_COMMA_PATTERN = /,(?=\d{3}(?!\d))/g;
// ISO 4217 codes that are also Turkish or English words: `Sos 20 TL` is a sauce.
const WORD_CODE_PATTERN = /\b(?:all|cup|gel|mad|pen|sos|top)\b/i;
const OTHER_CURRENCY_PATTERN =
  /[€$£]|(?:\b|\d)(?:eur|euro|avro|usd|dolar|gbp|chf|kr)\b|\d:-/i;
const BARE_NUMBER_PATTERN = /^\d+(?:[.,]\d+)*$/;
const FINAL_NUMBER_PATTERN = /\p{L}[\s.…:–-]+(\d+(?:[.,]\d+)*)$/u;
// A smaller number beside a dish is a quantity, or a price in another currency.
const MIN_BARE_LIRA_AMOUNT = 20;

/** Tells whether `text` is only a number, with or without a currency. */
export function isAmount(text) {
  return !WORD_CODE_PATTERN.test(text) && parsePrice(text) !== null;
}

/**
 * Adds `prices` to each of the `rows` of one photo, whose text is in `language`.
 * A price is `{ text, liraAmount }`, where `liraAmount` is a Big, or null unless the price is in lira.
 */
export function addPrices(rows, language) {
  const isLiraImplied =
    language === TURKISH &&
    !rows
      .flatMap(row => [row, ...row.amountBlocks])
      .some(block => OTHER_CURRENCY_PATTERN.test(block.text));
  return rows.map(row => {
    const prices = listPrintedPrices(row);
    const hasBarePrices =
      isLiraImplied &&
      findDish(row.glossaryId) &&
      !prices.some(price => price.liraAmount);
    return { ...row, prices: hasBarePrices ? listBarePrices(row) : prices };
  });
}

function listPrintedPrices(row) {
  return [
    ...findLiraPrices(row.text),
    ...row.amountBlocks.map(
      ({ text }) => findLiraPrices(text)[0] ?? { text, liraAmount: null },
    ),
  ];
}

/** Reads the amounts after a dish as lira. Without any, it reads the number that ends the dish's own text. */
function listBarePrices(row) {
  if (row.amountBlocks.length === 0) {
    const [, finalNumber = ''] = FINAL_NUMBER_PATTERN.exec(row.text) ?? [];
    return [parseBarePrice(finalNumber)].filter(Boolean);
  }
  return row.amountBlocks.map(
    ({ text }) => parseBarePrice(text) ?? { text, liraAmount: null },
  );
}

function findLiraPrices(text) {
  return (text.match(LIRA_PRICE_PATTERN) ?? [])
    .map(priceText => ({ text: priceText, liraAmount: parsePrice(priceText) }))
    .filter(price => price.liraAmount);
}

function parseBarePrice(text) {
  const liraAmount = BARE_NUMBER_PATTERN.test(text) ? parsePrice(text) : null;
  // The added symbol shows the user which currency was assumed.
  return liraAmount?.gte(MIN_BARE_LIRA_AMOUNT)
    ? { text: `${text} ₺`, liraAmount }
    : null;
}

function parsePrice(text) {
  return parseAmount(
    // Swedish menus write `145:-`.
    text.replace(THOUSANDS_COMMA_PATTERN, '').replace(/:-$/, ''),
    PRICE_LANGUAGE_TAG,
  );
}
