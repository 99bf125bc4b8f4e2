import { useEffect, useMemo, useState } from 'react';
import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
} from 'react-native-gesture-handler';
import {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { durations } from '../../theme/tokens';
import {
  constrainTransform,
  revealRange,
  zoomAroundPoint,
} from './zoomTransform';

/** The content is laid out at this multiple of its size and scaled down, so that it stays sharp under zoom. */
export const OVERSAMPLING = 2;

const MAX_ZOOM = 6;
const BUTTON_ZOOM = 2;
const TIMING = { duration: durations.medium };

/**
 * Pans and zooms content that is `width` by `contentHeight` in a viewport of `width` by `height`.
 * The content between `focusTop` and `focusBottom` is moved into view whenever they or the sizes change.
 */
export function useZoom({
  width,
  height,
  contentHeight,
  focusTop,
  focusBottom,
}) {
  const sizes = useMemo(
    () => ({ width, height, contentHeight }),
    [width, height, contentHeight],
  );
  const transform = useSharedValue(
    revealRange({ x: 0, y: 0, zoom: 1 }, [focusTop, focusBottom], sizes),
  );
  const [isZoomedIn, setIsZoomedIn] = useState(false);
  const minZoom = Math.min(1, height / contentHeight);

  useEffect(() => {
    transform.set(
      withTiming(
        revealRange(transform.get(), [focusTop, focusBottom], sizes),
        TIMING,
      ),
    );
  }, [transform, focusTop, focusBottom, sizes]);

  const pinchGesture = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      'worklet';
      const zoom = clamp(transform.get().zoom * scaleChange, minZoom, MAX_ZOOM);
      transform.set(
        zoomAroundPoint(transform.get(), { zoom, x: focalX, y: focalY }, sizes),
      );
    },
    onDeactivate: () => {
      'worklet';
      scheduleOnRN(setIsZoomedIn, transform.get().zoom > 1);
    },
  });
  const panGesture = usePanGesture({
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      const { x, y, zoom } = transform.get();
      transform.set(
        constrainTransform({ x: x + changeX, y: y + changeY, zoom }, sizes),
      );
    },
  });

  const contentStyle = useAnimatedStyle(() => {
    const { x, y, zoom } = transform.get();
    // A view scales about its centre, whereas x and y locate its top-left corner.
    const cornerShift = (zoom - OVERSAMPLING) / 2;
    return {
      transform: [
        { translateX: x + width * cornerShift },
        { translateY: y + contentHeight * cornerShift },
        { scale: zoom / OVERSAMPLING },
      ],
    };
  });

  function toggleZoom() {
    const target = {
      zoom: isZoomedIn ? 1 : BUTTON_ZOOM,
      x: width / 2,
      y: height / 2,
    };
    transform.set(
      withTiming(zoomAroundPoint(transform.get(), target, sizes), TIMING),
    );
    setIsZoomedIn(!isZoomedIn);
  }

  return {
    gesture: useSimultaneousGestures(pinchGesture, panGesture),
    contentStyle,
    isZoomedIn,
    toggleZoom,
  };
}
