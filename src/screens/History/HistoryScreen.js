// SKELETON
export function HistoryScreen() {
  return null;
}
