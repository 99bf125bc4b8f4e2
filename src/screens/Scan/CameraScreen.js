// SKELETON
export function CameraScreen() {
  return null;
}
