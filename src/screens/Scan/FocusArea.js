import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, useTapGesture } from 'react-native-gesture-handler';

import { useStyles } from '../../hooks/useStyles';
import { radii, spacing } from '../../theme/tokens';

const RING_SIZE = 72;

/** Fills its parent. A tap calls `onFocus({ x, y })`, and a ring marks that point until the call settles. */
export function FocusArea({ onFocus, children }) {
  const styles = useStyles(createStyles);
  const [focusPoint, setFocusPoint] = useState(null);

  const gesture = useTapGesture({
    testID: 'focus-tap',
    disableReanimated: true,
    maxDistance: spacing.md,
    onActivate: ({ x, y }) => {
      const point = { x, y };
      const hideRing = () =>
        setFocusPoint(current => (current === point ? null : current));
      setFocusPoint(point);
      // A request rejects when a newer one replaces it, and on a fixed-focus camera.
      onFocus(point).then(hideRing, hideRing);
    },
  });

  return (
    <View style={StyleSheet.absoluteFill}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.area}>
          {children}
        </View>
      </GestureDetector>
      {focusPoint && (
        <View
          style={[styles.ring, { left: focusPoint.x, top: focusPoint.y }]}
        />
      )}
    </View>
  );
}

const createStyles = colors =>
  StyleSheet.create({
    area: { flex: 1 },
    ring: {
      position: 'absolute',
      width: RING_SIZE,
      height: RING_SIZE,
      margin: -RING_SIZE / 2,
      borderColor: colors.primary,
      borderRadius: radii.round,
      borderWidth: 2,
      pointerEvents: 'none',
    },
  });
