import { StyleSheet } from 'react-native';

import { useStyles } from '../../hooks/useStyles';
import { radii, spacing } from '../../theme/tokens';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';

const CONTENT_COLORS = {
  primary: 'onPrimary',
  secondary: 'text',
  tinted: 'primary',
  text: 'primary',
  danger: 'onError',
};

/** `variant` is a key of `CONTENT_COLORS`. A loading button ignores presses. */
export function Button({
  label,
  icon,
  variant = 'primary',
  isCompact = false,
  isLoading = false,
  onPress,
  style,
  ...props
}) {
  const styles = useStyles(createStyles);
  const color = CONTENT_COLORS[variant];
  return (
    <Touchable
      label={label}
      aria-busy={isLoading}
      onPress={isLoading ? undefined : onPress}
      style={[
        styles.button,
        isCompact ? styles.compact : styles.regular,
        styles[variant],
        style,
      ]}
      {...props}
    >
      {isLoading && <Spinner color={color} />}
      {icon && !isLoading && (
        <Icon icon={icon} color={color} size={isCompact ? 16 : 20} />
      )}
      <Text
        variant={isCompact ? 'label' : 'heading'}
        color={color}
        isCentered
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const createStyles = colors =>
  StyleSheet.create({
    button: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingVertical: spacing.xs,
    },
    regular: {
      minHeight: 52,
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      borderRadius: radii.button,
    },
    compact: {
      gap: 6,
      paddingHorizontal: spacing.md,
      borderRadius: radii.field,
    },
    primary: {
      backgroundColor: colors.primary,
      boxShadow: `0 4px 12px ${colors.primaryShadow}`,
    },
    secondary: {
      backgroundColor: colors.surface,
      borderColor: colors.border,
      borderWidth: 1,
    },
    tinted: {
      backgroundColor: colors.primarySurface,
      borderColor: colors.primaryBorder,
      borderWidth: 1,
    },
    danger: { backgroundColor: colors.error },
    label: { flexShrink: 1 },
  });
