// SKELETON
export function StorageSection() {
  return null;
}
