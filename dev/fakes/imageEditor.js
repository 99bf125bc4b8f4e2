// SKELETON
export function createFakeImageEditor() {
  return {};
}
