/** Returns the size, in whole pixels, at which neither side exceeds `maxDimension`. It never enlarges. */
export function computeDownscaledSize({ width, height }, maxDimension) {
  const scale = Math.min(1, maxDimension / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
