// SKELETON
export function createFakeNotifications() {
  return {};
}
