// SKELETON
export function SpeechSection() {
  return null;
}
