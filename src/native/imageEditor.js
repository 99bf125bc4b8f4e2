// SKELETON
export function createImageEditor() {
  return {};
}
