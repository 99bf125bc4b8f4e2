import { convertToBox, createProjection, findImageEdges } from './geometry';
import { isTranslated } from './rows';
import { fitText } from './textFit';

// Fractions of the height of a printed line.
const FONT_SIZE_RATIO = 0.66;
const ALIGNMENT_TOLERANCE = 0.35;
const LINE_HEIGHT_TOLERANCE = 0.2;
// The boxes of adjacent lines overlap slightly.
const ROW_OVERLAP_TOLERANCE = 0.25;
// A fraction of the image's width: about 15 points on a phone.
const READABLE_FONT_SIZE_RATIO = 0.039;
// Fractions of the gap to a neighbour that a label may occupy.
const GAP_SHARES = { besideFinal: 0.92, besidePending: 0.48, vertical: 0.36 };
// A label keeps its column's left edge unless that shrinks its text below this fraction.
const MIN_ALIGNED_FONT_SCALE = 0.7;
const MIN_PARAGRAPH_LINE_COUNT = 3;

/**
 * Returns a `{ box, fontSize, isCentered }` in image pixels for each block, or null for one that stays uncovered.
 * A label covers its original. If its text would be small there, it extends into the free space around it.
 */
export function layOutLabels(blocks, image) {
  const lineHeights = blocks.map(
    ({ box, lineCount }) => box.height / lineCount,
  );
  const sortedLineHeights = [...lineHeights].sort(
    (first, second) => first - second,
  );
  const obstacles = blocks.map(block => ({
    box: block.box,
    isPending: isTranslated(block),
  }));

  return blocks.map((block, index) => {
    if (!obstacles[index].isPending) {
      return null;
    }
    const projectBox = createProjection(block.box);
    const neighbors = obstacles
      .filter((_, obstacleIndex) => obstacleIndex !== index)
      .map(({ box, isPending }) => ({ bounds: projectBox(box), isPending }));
    const lineHeight = findTypicalLineHeight(
      lineHeights[index],
      sortedLineHeights,
    );
    const label = layOutLabel(block, { neighbors, lineHeight, image });
    obstacles[index] = { box: label.box, isPending: false };
    return label;
  });
}

/** Lines in one printed size differ in height with their letters. Their median gives them one font size. */
function findTypicalLineHeight(lineHeight, sortedLineHeights) {
  const similarHeights = sortedLineHeights.filter(
    height =>
      Math.abs(height - lineHeight) <= lineHeight * LINE_HEIGHT_TOLERANCE,
  );
  return similarHeights[Math.floor(similarHeights.length / 2)];
}

function layOutLabel(block, context) {
  const { box, translatedText } = block;
  const printedFontSize = context.lineHeight * FONT_SIZE_RATIO;
  const readableFontSize = Math.min(
    printedFontSize,
    context.image.width * READABLE_FONT_SIZE_RATIO,
  );
  const isCentered = !isLeftAligned(block, context);

  const { fontSize } = fitText(translatedText, box, printedFontSize);
  if (fontSize >= readableFontSize) {
    return { box, fontSize, isCentered };
  }

  const space = findFreeSpace(box, context);
  const fitFrom = leftEdge =>
    fitText(
      translatedText,
      { width: space.right - leftEdge, height: space.bottom - space.top },
      readableFontSize,
    );
  const alignedFit = fitFrom(isCentered ? space.left : -box.width / 2);
  const fit =
    alignedFit.fontSize >= readableFontSize * MIN_ALIGNED_FONT_SCALE
      ? alignedFit
      : fitFrom(space.left);
  const width = Math.max(box.width, fit.width);
  const height = Math.max(box.height, fit.height);
  const left = clampValue(
    -(isCentered ? width : box.width) / 2,
    space.left,
    space.right - width,
  );
  const top = clampValue(-height / 2, space.top, space.bottom - height);
  return {
    box: convertToBox({ left, top, width, height }, box),
    fontSize: fit.fontSize,
    isCentered,
  };
}

function isLeftAligned({ box, lineCount }, { neighbors, lineHeight }) {
  const tolerance = lineHeight * ALIGNMENT_TOLERANCE;
  return (
    lineCount >= MIN_PARAGRAPH_LINE_COUNT ||
    neighbors.some(
      ({ bounds }) =>
        Math.abs(bounds.left + box.width / 2) < tolerance &&
        Math.abs(bounds.right - box.width / 2) > tolerance,
    )
  );
}

/** Returns the `{ left, right, top, bottom }` that a label may occupy, in the coordinates of `box`. */
function findFreeSpace(box, { neighbors, lineHeight, image }) {
  const halfWidth = box.width / 2;
  const halfHeight = box.height / 2;
  const rowExtent = halfHeight - lineHeight * ROW_OVERLAP_TOLERANCE;
  const isOnRow = ({ top, bottom }) => top < rowExtent && bottom > -rowExtent;
  const edges = findImageEdges(box, image);

  let left = -extendEdge(halfWidth, -edges.left, GAP_SHARES.besideFinal);
  let right = extendEdge(halfWidth, edges.right, GAP_SHARES.besideFinal);
  for (const { bounds, isPending } of neighbors.filter(neighbor =>
    isOnRow(neighbor.bounds),
  )) {
    const share = isPending ? GAP_SHARES.besidePending : GAP_SHARES.besideFinal;
    if (bounds.left + bounds.right > 0) {
      right = Math.min(right, extendEdge(halfWidth, bounds.left, share));
    } else {
      left = Math.max(left, -extendEdge(halfWidth, -bounds.right, share));
    }
  }

  const isInColumn = bounds =>
    !isOnRow(bounds) && bounds.left < right && bounds.right > left;
  let top = -extendEdge(halfHeight, -edges.top, GAP_SHARES.vertical);
  let bottom = extendEdge(halfHeight, edges.bottom, GAP_SHARES.vertical);
  for (const { bounds } of neighbors.filter(neighbor =>
    isInColumn(neighbor.bounds),
  )) {
    if (bounds.top > 0) {
      bottom = Math.min(
        bottom,
        extendEdge(halfHeight, bounds.top, GAP_SHARES.vertical),
      );
    } else {
      top = Math.max(
        top,
        -extendEdge(halfHeight, -bounds.bottom, GAP_SHARES.vertical),
      );
    }
  }
  return { left, right, top, bottom };
}

/** Moves `edge` outwards by `share` of its gap to `limit`. Both are distances from the centre. */
function extendEdge(edge, limit, share) {
  return edge + Math.max(0, limit - edge) * share;
}

function clampValue(value, min, max) {
  return Math.max(min, Math.min(max, value));
}
