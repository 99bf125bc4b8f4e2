// SKELETON
export function loadRates() {
  return {};
}
