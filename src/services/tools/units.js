import { UNITS_BY_CATEGORY } from '../../constants/units';

const SIGNIFICANT_DIGITS = 6;
const MIN_DECIMAL_COUNT = 2;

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

/** Rounds to `SIGNIFICANT_DIGITS` or to `MIN_DECIMAL_COUNT`, whichever keeps more digits. */
export function roundMeasurement(value) {
  return value.round(
    Math.max(MIN_DECIMAL_COUNT, SIGNIFICANT_DIGITS - 1 - value.e),
  );
}
