// SKELETON
export function CurrencyScreen() {
  return null;
}
