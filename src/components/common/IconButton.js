import { StyleSheet } from 'react-native';

import { useStyles } from '../../hooks/useStyles';
import { radii } from '../../theme/tokens';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const ICON_COLORS = {
  plain: 'textSecondary',
  outlined: 'text',
  filled: 'onPrimary',
};

/** `variant` is a key of `ICON_COLORS`. `label` is for screen readers. */
export function IconButton({
  icon,
  variant = 'plain',
  color = ICON_COLORS[variant],
  size,
  isFilled,
  style,
  ...props
}) {
  const styles = useStyles(createStyles);
  return (
    <Touchable style={[styles.button, styles[variant], style]} {...props}>
      <Icon icon={icon} color={color} size={size} isFilled={isFilled} />
    </Touchable>
  );
}

const createStyles = colors =>
  StyleSheet.create({
    button: { alignItems: 'center', borderRadius: radii.round },
    outlined: {
      backgroundColor: colors.surface,
      borderColor: colors.border,
      borderRadius: radii.field,
      borderWidth: 1,
    },
    filled: {
      backgroundColor: colors.primary,
      boxShadow: `0 4px 10px ${colors.primaryShadow}`,
    },
  });
