// SKELETON
export function PhotoScreen() {
  return null;
}
