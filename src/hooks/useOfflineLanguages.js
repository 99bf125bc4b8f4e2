// SKELETON
export function useOfflineLanguages() {
  return [];
}
