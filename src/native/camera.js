// SKELETON
export function createCamera() {
  return {};
}
