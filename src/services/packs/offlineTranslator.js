// SKELETON
export function createOfflineTranslator() {
  return {};
}
