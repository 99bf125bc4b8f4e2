// SKELETON
export const CAMERA_CONTROLS = {};
export function createFakeCamera() {
  return {};
}
