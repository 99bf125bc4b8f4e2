// SKELETON
export function NotificationsStepScreen() {
  return null;
}
