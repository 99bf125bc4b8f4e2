// SKELETON
export function createSpeechRecognizer() {
  return {};
}
