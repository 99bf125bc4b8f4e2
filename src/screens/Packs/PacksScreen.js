// SKELETON
export function PacksScreen() {
  return null;
}
