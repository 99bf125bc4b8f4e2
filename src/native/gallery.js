// SKELETON
export function createGallery() {
  return {};
}
