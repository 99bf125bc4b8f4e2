// SKELETON
export function SavedConversationScreen() {
  return null;
}
