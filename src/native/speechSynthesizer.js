// SKELETON
export function createSpeechSynthesizer() {
  return {};
}
