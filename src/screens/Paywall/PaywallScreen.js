// SKELETON
export function PaywallScreen() {
  return null;
}
