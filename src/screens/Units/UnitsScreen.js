// SKELETON
export function UnitsScreen() {
  return null;
}
