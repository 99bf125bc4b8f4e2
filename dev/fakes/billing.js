// SKELETON
export const BILLING_CONTROLS = {};
export function createFakeBilling() {
  return {};
}
