import Big from 'big.js';

export const TIP_PRESETS = [10, 15, 18, 20];
export const MIN_PEOPLE_COUNT = 1;
export const MAX_PEOPLE_COUNT = 50;
export const TIP_DECIMAL_COUNT = 2;

const MAX_BILL = 1_000_000;
const MINOR_UNIT = new Big('0.01');

/** Returns the error code for a `bill` that is out of range, or null. */
export function validateBill(bill) {
  if (bill.lte(0)) {
    return 'billNotPositive';
  }
  return bill.gt(MAX_BILL) ? 'billTooLarge' : null;
}

/**
 * Returns `{ tip, total, share, unevenShare }`. `roundsUp` raises each share to a whole number, and the tip with it.
 *
 * If `total` does not divide evenly, `unevenShare` is the `{ amount, peopleCount }` of those who pay one
 * minor unit more or less than `share`, so that all shares add up to `total`. Otherwise it is null.
 */
export function calculateTip({ bill, percent, peopleCount, roundsUp }) {
  const tip = roundMoney(bill.times(percent).div(100));
  const total = roundMoney(bill.plus(tip));
  if (roundsUp) {
    const share = total.div(peopleCount).round(0, Big.roundUp);
    const surplus = share.times(peopleCount).minus(total);
    return {
      tip: tip.plus(surplus),
      total: total.plus(surplus),
      share,
      unevenShare: null,
    };
  }
  return { tip, total, ...splitTotal(total, peopleCount) };
}

function splitTotal(total, peopleCount) {
  const share = roundMoney(total.div(peopleCount));
  const remainder = total.minus(share.times(peopleCount));
  if (remainder.eq(0)) {
    return { share, unevenShare: null };
  }
  return {
    share,
    unevenShare: {
      amount: remainder.gt(0)
        ? share.plus(MINOR_UNIT)
        : share.minus(MINOR_UNIT),
      peopleCount: remainder.abs().div(MINOR_UNIT).toNumber(),
    },
  };
}

function roundMoney(value) {
  return value.round(TIP_DECIMAL_COUNT, Big.roundHalfUp);
}
