// SKELETON
export function HistoryEntryScreen() {
  return null;
}
