// SKELETON
export function CurrencyPickerScreen() {
  return null;
}
