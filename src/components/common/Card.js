import { StyleSheet, View } from 'react-native';

import { useStyles } from '../../hooks/useStyles';
import { radii, spacing } from '../../theme/tokens';
import { Touchable } from './Touchable';

/** A bordered surface. With `onPress` it is a button, and needs a `label`. */
export function Card({ isTinted = false, style, ...props }) {
  const styles = useStyles(createStyles);
  const Container = props.onPress ? Touchable : View;
  return (
    <Container
      style={[styles.card, isTinted && styles.tinted, style]}
      {...props}
    />
  );
}

const createStyles = colors =>
  StyleSheet.create({
    card: {
      gap: spacing.sm,
      padding: spacing.lg,
      backgroundColor: colors.surface,
      borderColor: colors.border,
      borderRadius: radii.card,
      borderWidth: 1,
      boxShadow: `0 1px 3px ${colors.shadow}`,
    },
    tinted: {
      backgroundColor: colors.primarySurface,
      borderColor: colors.primaryBorder,
    },
  });
