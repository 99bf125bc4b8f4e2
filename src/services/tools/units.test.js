import Big from 'big.js';
import fc from 'fast-check';

import { UNIT_CATEGORIES } from '../../constants/units';
import strings from '../../i18n/en/tools.json';
import {
  convertUnit,
  formatConversion,
  listUnits,
  validateMeasurement,
} from './units';

describe('convertUnit', () => {
  it.each([
    ['100', 'celsius', '212', 'fahrenheit', 'temperature'],
    ['0', 'celsius', '273.15', 'kelvin', 'temperature'],
    ['1', 'pound', '453.59237', 'gram', 'weight'],
    ['1', 'stone', '224', 'ounce', 'weight'],
    ['16', 'ounce', '1', 'pound', 'weight'],
    ['1', 'tonne', '1000', 'kilogram', 'weight'],
    ['1', 'mile', '1.609344', 'kilometre', 'distance'],
    ['1760', 'yard', '1', 'mile', 'distance'],
    ['1', 'foot', '12', 'inch', 'distance'],
    ['1', 'inch', '2.54', 'centimetre', 'distance'],
    ['1', 'nauticalMile', '1852', 'metre', 'distance'],
    ['1', 'usGallon', '3.785411784', 'litre', 'volume'],
    ['1', 'usGallon', '128', 'usFluidOunce', 'volume'],
    ['1', 'usGallon', '8', 'usPint', 'volume'],
    ['1', 'usPint', '2', 'usCup', 'volume'],
    ['1', 'ukGallon', '4546.09', 'millilitre', 'volume'],
    ['1', 'ukGallon', '8', 'ukPint', 'volume'],
    ['1', 'ukPint', '20', 'ukFluidOunce', 'volume'],
    ['1', 'donum', '1000', 'squareMetre', 'area'],
    ['1', 'acre', '43560', 'squareFoot', 'area'],
    ['1', 'squareMile', '640', 'acre', 'area'],
    ['1', 'squareKilometre', '100', 'hectare', 'area'],
    ['10', 'metrePerSecond', '36', 'kilometrePerHour', 'speed'],
    ['1', 'milePerHour', '0.44704', 'metrePerSecond', 'speed'],
    ['1', 'knot', '1.852', 'kilometrePerHour', 'speed'],
  ])(
    'converts %s %s to exactly %s %s',
    (value, from, expected, to, category) => {
      expect(
        convertUnit(new Big(value), { category, from, to }).toFixed(),
      ).toBe(expected);
    },
  );

  it('returns any value from a round trip through any unit', () => {
    const values = fc.integer().map(digits => new Big(digits).div(1000));
    const conversions = fc.constantFrom(...UNIT_CATEGORIES).chain(category => {
      const units = fc.constantFrom(...listUnits(category));
      return fc.record({
        category: fc.constant(category),
        from: units,
        to: units,
      });
    });
    fc.assert(
      fc.property(values, conversions, (value, { category, from, to }) => {
        const converted = convertUnit(value, { category, from, to });
        const restored = convertUnit(converted, {
          category,
          from: to,
          to: from,
        });

        expect(restored.minus(value).abs().toNumber()).toBeLessThan(1e-12);
      }),
      { seed: 1923, numRuns: 2000 },
    );
  });
});

it.each([
  ['26.2', 'mile', '42.1648', 'kilometre', 'distance'],
  ['1000', 'mile', '1,609,344', 'metre', 'distance'],
  ['1', 'squareFoot', '0.0000000358701', 'squareMile', 'area'],
  ['36.6', 'celsius', '97.88', 'fahrenheit', 'temperature'],
  ['32', 'fahrenheit', '0', 'celsius', 'temperature'],
  ['10000', 'celsius', '10,273.15', 'kelvin', 'temperature'],
])('formats %s %s as %s %s', (value, from, expected, to, category) => {
  expect(
    formatConversion(new Big(value), { category, from, to }, 'en-US'),
  ).toBe(expected);
});

describe.each([
  ['celsius', '-273.15'],
  ['fahrenheit', '-459.67'],
  ['kelvin', '0'],
])('a temperature in %s', (unit, absoluteZero) => {
  it('may be absolute zero', () => {
    expect(
      validateMeasurement(new Big(absoluteZero), 'temperature', unit),
    ).toBeNull();
  });

  it('may not be below absolute zero', () => {
    expect(
      validateMeasurement(
        new Big(absoluteZero).minus('0.001'),
        'temperature',
        unit,
      ),
    ).toBe('belowAbsoluteZero');
  });
});

it('rejects a negative weight', () => {
  expect(validateMeasurement(new Big(-1), 'weight', 'gram')).toBe('negative');
});

it.each(['names', 'symbols'])('has %s for every unit', key => {
  expect(Object.keys(strings.units[key])).toEqual(
    UNIT_CATEGORIES.flatMap(listUnits),
  );
});
