// SKELETON
export function createNotifications() {
  return {};
}
