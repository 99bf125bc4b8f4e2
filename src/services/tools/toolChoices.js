// SKELETON
export function loadToolChoices() {
  return {};
}
