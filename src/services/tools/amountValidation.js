import { parseAmount } from './amounts';

const AMOUNT_LIMIT = 1e12;
// What a field holds before the first digit.
const INCOMPLETE_TEXT_PATTERN = /^[-\u2212]?\s*[.,\u066b]?$/;

/**
 * Returns the `{ value, errorCode }` of a field's `text`. Both are null until a number has been entered.
 * `validate` maps the parsed Big to an error code or null.
 */
export function readAmountText(text, languageTag, validate) {
  if (INCOMPLETE_TEXT_PATTERN.test(text)) {
    return { value: null, errorCode: null };
  }
  const value = parseAmount(text, languageTag);
  const errorCode = value
    ? (validate(value) ?? validateMagnitude(value))
    : 'notANumber';
  return { value: errorCode ? null : value, errorCode };
}

function validateMagnitude(value) {
  return value.abs().gte(AMOUNT_LIMIT) ? 'tooLarge' : null;
}

export function validateNonNegative(value) {
  return value.lt(0) ? 'negative' : null;
}

export function validatePercent(value) {
  return value.lt(0) || value.gt(100) ? 'percentOutOfRange' : null;
}
