import Big from 'big.js';
import fc from 'fast-check';

import { calculateTip, validateBill } from './tip';

function calculateTipAsStrings({ bill, percent = 0, ...options }) {
  return JSON.parse(
    JSON.stringify(
      calculateTip({
        bill: new Big(bill),
        percent,
        peopleCount: 3,
        ...options,
      }),
    ),
  );
}

describe('calculateTip', () => {
  it('splits a total that divides evenly', () => {
    expect(calculateTipAsStrings({ bill: 300, percent: 15 })).toEqual({
      tip: '45',
      total: '345',
      share: '115',
      unevenShare: null,
    });
  });

  it('rounds half a minor unit of the tip up', () => {
    expect(calculateTipAsStrings({ bill: '10.05', percent: 10 }).tip).toBe(
      '1.01',
    );
  });

  it('has one person pay more when the share rounds down', () => {
    expect(calculateTipAsStrings({ bill: 100 })).toMatchObject({
      share: '33.33',
      unevenShare: { amount: '33.34', peopleCount: 1 },
    });
  });

  it('has one person pay less when the share rounds up', () => {
    expect(calculateTipAsStrings({ bill: 200 })).toMatchObject({
      share: '66.67',
      unevenShare: { amount: '66.66', peopleCount: 1 },
    });
  });

  it('adds the round-up to the tip', () => {
    expect(
      calculateTipAsStrings({ bill: 100, percent: 10, roundsUp: true }),
    ).toEqual({ tip: '11', total: '111', share: '37', unevenShare: null });
  });

  it('does not round up a whole share', () => {
    expect(
      calculateTipAsStrings({ bill: 300, percent: 15, roundsUp: true }).share,
    ).toBe('115');
  });

  it('gives shares that add up to the total', () => {
    const inputs = fc.record({
      bill: fc
        .integer({ min: 1, max: 1e8 })
        .map(minorUnits => new Big(minorUnits).div(100)),
      percent: fc.nat(100),
      peopleCount: fc.integer({ min: 1, max: 50 }),
      roundsUp: fc.boolean(),
    });
    fc.assert(
      fc.property(inputs, input => {
        const { total, share, unevenShare } = calculateTip(input);
        const shares = Array(input.peopleCount)
          .fill(share)
          .fill(unevenShare?.amount, 0, unevenShare?.peopleCount ?? 0);

        expect(shares.reduce((sum, amount) => sum.plus(amount)).toFixed()).toBe(
          total.toFixed(),
        );
      }),
      { seed: 1923, numRuns: 500 },
    );
  });
});

it.each([
  ['0', 'billNotPositive'],
  ['0.01', null],
  ['1000000', null],
  ['1000000.01', 'billTooLarge'],
])('gives a bill of %s the error %s', (bill, expected) => {
  expect(validateBill(new Big(bill))).toBe(expected);
});
