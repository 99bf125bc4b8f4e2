import { Image, StyleSheet } from 'react-native';

const BLUR_RADIUS = 24;

/** Fills its parent with a blurred copy of a photo whose proportions differ from the parent's. */
export function PhotoBackdrop({ source }) {
  return (
    <Image source={source} blurRadius={BLUR_RADIUS} style={styles.backdrop} />
  );
}

const styles = StyleSheet.create({
  backdrop: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    opacity: 0.3,
  },
});
