// SKELETON
export function createBrowserImaging() {
  return {};
}
