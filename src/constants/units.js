/**
 * The units of each category. A value in the category's base unit is `(value + offset) × factor`.
 * Every factor is exact by definition. The first two units are the category's default pair.
 */
export const UNITS_BY_CATEGORY = {
  // The base is the Rankine scale, in which all three factors are finite decimals.
  temperature: {
    celsius: { factor: '1.8', offset: '273.15' },
    fahrenheit: { factor: '1', offset: '459.67' },
    kelvin: { factor: '1.8' },
  },
  weight: {
    kilogram: { factor: '1' },
    pound: { factor: '0.45359237' },
    gram: { factor: '0.001' },
    ounce: { factor: '0.028349523125' },
    stone: { factor: '6.35029318' },
    tonne: { factor: '1000' },
  },
  distance: {
    kilometre: { factor: '1000' },
    mile: { factor: '1609.344' },
    metre: { factor: '1' },
    yard: { factor: '0.9144' },
    foot: { factor: '0.3048' },
    centimetre: { factor: '0.01' },
    inch: { factor: '0.0254' },
    nauticalMile: { factor: '1852' },
  },
  volume: {
    litre: { factor: '1' },
    usGallon: { factor: '3.785411784' },
    ukGallon: { factor: '4.54609' },
    millilitre: { factor: '0.001' },
    usPint: { factor: '0.473176473' },
    ukPint: { factor: '0.56826125' },
    usFluidOunce: { factor: '0.0295735295625' },
    ukFluidOunce: { factor: '0.0284130625' },
    usCup: { factor: '0.2365882365' },
  },
  area: {
    squareMetre: { factor: '1' },
    squareFoot: { factor: '0.09290304' },
    donum: { factor: '1000' },
    acre: { factor: '4046.8564224' },
    hectare: { factor: '10000' },
    squareKilometre: { factor: '1000000' },
    squareMile: { factor: '2589988.110336' },
  },
  speed: {
    kilometrePerHour: { factor: '1' },
    milePerHour: { factor: '1.609344' },
    metrePerSecond: { factor: '3.6' },
    knot: { factor: '1.852' },
  },
};

export const UNIT_CATEGORIES = Object.keys(UNITS_BY_CATEGORY);
