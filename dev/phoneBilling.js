// SKELETON
export function createPhoneBilling() {
  return {};
}
