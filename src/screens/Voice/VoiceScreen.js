// SKELETON
export function VoiceScreen() {
  return null;
}
