// SKELETON
export function createUnavailableBilling() {
  return {};
}
