// SKELETON
export function TipScreen() {
  return null;
}
