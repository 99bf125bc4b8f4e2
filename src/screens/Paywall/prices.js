const MONTH_COUNTS = { month: 1, year: 12 };

export function getMonthlyPrice(plan) {
  return plan.price / MONTH_COUNTS[plan.period];
}

/** Returns the percentage that `plan` saves against the highest monthly price of `plans`, rounded down. */
export function getSavingPercent(plan, plans) {
  const maxMonthlyPrice = Math.max(...plans.map(getMonthlyPrice));
  return Math.floor(100 * (1 - getMonthlyPrice(plan) / maxMonthlyPrice));
}
