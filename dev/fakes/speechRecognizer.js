// SKELETON
export const SPEECH_RECOGNIZER_CONTROLS = {};
export function createFakeSpeechRecognizer() {
  return {};
}
