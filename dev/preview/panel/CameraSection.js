// SKELETON
export function CameraSection() {
  return null;
}
