/**
 * Returns a function that gives the `{ left, right, top, bottom }` of any box in the coordinates of `reference`:
 * the origin is its centre, and x runs along its text. A box is rotated by `angle` degrees about its centre.
 */
export function createProjection(reference) {
  const cosine = Math.cos(convertToRadians(reference.angle));
  const sine = Math.sin(convertToRadians(reference.angle));
  const originX = reference.x + reference.width / 2;
  const originY = reference.y + reference.height / 2;
  return box => {
    const offsetX = box.x + box.width / 2 - originX;
    const offsetY = box.y + box.height / 2 - originY;
    const x = offsetX * cosine + offsetY * sine;
    const y = offsetY * cosine - offsetX * sine;
    const rotation = convertToRadians(box.angle - reference.angle);
    const parallel = Math.abs(Math.cos(rotation));
    const perpendicular = Math.abs(Math.sin(rotation));
    const halfWidth = (box.width * parallel + box.height * perpendicular) / 2;
    const halfHeight = (box.height * parallel + box.width * perpendicular) / 2;
    return {
      left: x - halfWidth,
      right: x + halfWidth,
      top: y - halfHeight,
      bottom: y + halfHeight,
    };
  };
}

/** Returns the upright `{ left, right, top, bottom }` that encloses a box, in image pixels. */
export const getImageBounds = createProjection({
  x: 0,
  y: 0,
  width: 0,
  height: 0,
  angle: 0,
});

/** Converts a rectangle in the coordinates of `reference` to a box with the same angle. */
export function convertToBox({ left, top, width, height }, reference) {
  const radians = convertToRadians(reference.angle);
  const x = left + width / 2;
  const y = top + height / 2;
  const offsetX = x * Math.cos(radians) - y * Math.sin(radians);
  const offsetY = x * Math.sin(radians) + y * Math.cos(radians);
  return {
    x: reference.x + (reference.width - width) / 2 + offsetX,
    y: reference.y + (reference.height - height) / 2 + offsetY,
    width,
    height,
    angle: reference.angle,
  };
}

/** Returns where the axes of `box` meet the edges of `image`, in the coordinates of `box`. */
export function findImageEdges(box, image) {
  const x = box.x + box.width / 2;
  const y = box.y + box.height / 2;

  function measureDistance(degrees) {
    const cosine = Math.cos(convertToRadians(box.angle + degrees));
    const sine = Math.sin(convertToRadians(box.angle + degrees));
    return Math.min(
      Math.max(1, cosine > 0 ? image.width - x : x) / Math.abs(cosine),
      Math.max(1, sine > 0 ? image.height - y : y) / Math.abs(sine),
    );
  }

  return {
    right: measureDistance(0),
    bottom: measureDistance(90),
    left: -measureDistance(180),
    top: -measureDistance(270),
  };
}

function convertToRadians(degrees) {
  return (degrees * Math.PI) / 180;
}
