// SKELETON
export function createDailyNotifications() {
  return {};
}
