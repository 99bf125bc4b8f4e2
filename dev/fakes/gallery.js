// SKELETON
export function createFakeGallery() {
  return {};
}
