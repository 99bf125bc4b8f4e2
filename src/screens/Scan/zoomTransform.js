import { clamp } from 'react-native-reanimated';

import { spacing } from '../../theme/tokens';

// A transform is `{ x, y, zoom }`: the content's top-left corner in the viewport, and its scale.
// `sizes` is `{ width, height, contentHeight }`. At zoom 1 the content is as wide as the viewport.
// A worklet is not hoisted, so each one is defined before its callers.

const FOCUS_MARGIN = spacing.xxl;

function constrainOffset(offset, contentLength, viewportLength) {
  'worklet';
  const freeLength = viewportLength - contentLength;
  return freeLength > 0 ? freeLength / 2 : clamp(offset, freeLength, 0);
}

/** Centres the content on an axis where it is smaller than the viewport, and leaves no gap otherwise. */
export function constrainTransform({ x, y, zoom }, sizes) {
  'worklet';
  return {
    x: constrainOffset(x, sizes.width * zoom, sizes.width),
    y: constrainOffset(y, sizes.contentHeight * zoom, sizes.height),
    zoom,
  };
}

/** Changes to `zoom` while the content under the viewport's point `x`, `y` stays there. */
export function zoomAroundPoint(transform, { zoom, x, y }, sizes) {
  'worklet';
  const factor = zoom / transform.zoom;
  return constrainTransform(
    {
      x: x - (x - transform.x) * factor,
      y: y - (y - transform.y) * factor,
      zoom,
    },
    sizes,
  );
}

/** Moves the content as little as possible to show the range from `top` to `bottom`, or as much of it as fits. */
export function revealRange({ x, y, zoom }, [top, bottom], sizes) {
  const limits = [
    FOCUS_MARGIN - top * zoom,
    sizes.height - FOCUS_MARGIN - bottom * zoom,
  ];
  return constrainTransform(
    { x, y: clamp(y, Math.min(...limits), Math.max(...limits)), zoom },
    sizes,
  );
}
