import { UNITS_BY_CATEGORY } from '../../constants/units';
import { formatNumber } from './numberFormat';

const SIGNIFICANT_DIGITS = 6;
const MIN_DECIMAL_COUNT = 2;
const REFERENCE_VALUES = [1, 5, 10, 50, 100];
const REFERENCE_TEMPERATURES = {
  celsius: [0, 10, 20, 30, 40],
  fahrenheit: [32, 50, 70, 85, 100],
  kelvin: [0, 100, 200, 300, 400],
};

export function listUnits(category) {
  return Object.keys(UNITS_BY_CATEGORY[category]);
}

function convertToBaseUnit(value, category, unit) {
  const { factor, offset = 0 } = UNITS_BY_CATEGORY[category][unit];
  return value.plus(offset).times(factor);
}

export function convertUnit(value, { category, from, to }) {
  const { factor, offset = 0 } = UNITS_BY_CATEGORY[category][to];
  return convertToBaseUnit(value, category, from).div(factor).minus(offset);
}

/** Returns the error code for a physically impossible `value`, or null. */
export function validateMeasurement(value, category, unit) {
  if (convertToBaseUnit(value, category, unit).gte(0)) {
    return null;
  }
  return category === 'temperature' ? 'belowAbsoluteZero' : 'negative';
}

/** Converts and formats `value`, to `SIGNIFICANT_DIGITS` or to `MIN_DECIMAL_COUNT`, whichever keeps more digits. */
export function formatConversion(value, conversion, languageTag) {
  const result = convertUnit(value, conversion);
  const decimalCount = Math.max(
    MIN_DECIMAL_COUNT,
    SIGNIFICANT_DIGITS - 1 - result.e,
  );
  return formatNumber(result.round(decimalCount), languageTag);
}

export function listReferenceValues(unit) {
  return REFERENCE_TEMPERATURES[unit] ?? REFERENCE_VALUES;
}
