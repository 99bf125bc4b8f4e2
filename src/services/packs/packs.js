// SKELETON
export function loadPacks() {
  return {};
}
