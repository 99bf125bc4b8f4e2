// SKELETON
export function createScanner() {
  return {};
}
