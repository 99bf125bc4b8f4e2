import { useEffect, useMemo } from 'react';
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
 * A change of `isZoomedIn` zooms about the centre, and a pinch reports its outcome to `onZoomChange`.
 */
export function useZoom({
  width,
  height,
  contentHeight,
  focusTop,
  focusBottom,
  isZoomedIn,
  onZoomChange,
}) {
  const sizes = useMemo(
    () => ({ width, height, contentHeight }),
    [width, height, contentHeight],
  );
  const transform = useSharedValue(
    revealRange({ x: 0, y: 0, zoom: 1 }, [focusTop, focusBottom], sizes),
  );
  const minZoom = Math.min(1, height / contentHeight);

  useEffect(() => {
    transform.set(
      withTiming(
        revealRange(transform.get(), [focusTop, focusBottom], sizes),
        TIMING,
      ),
    );
  }, [transform, focusTop, focusBottom, sizes]);

  useEffect(() => {
    const wasZoomedIn = transform.get().zoom > 1;
    if (isZoomedIn !== wasZoomedIn) {
      const target = {
        zoom: isZoomedIn ? BUTTON_ZOOM : 1,
        x: sizes.width / 2,
        y: sizes.height / 2,
      };
      transform.set(
        withTiming(zoomAroundPoint(transform.get(), target, sizes), TIMING),
      );
    }
  }, [transform, isZoomedIn, sizes]);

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
      scheduleOnRN(onZoomChange, transform.get().zoom > 1);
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

  return {
    gesture: useSimultaneousGestures(pinchGesture, panGesture),
    contentStyle,
  };
}
