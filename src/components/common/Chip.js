import { StyleSheet } from 'react-native';

import { useStyles } from '../../hooks/useStyles';
import { radii, spacing } from '../../theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** One option of a choice. */
export function Chip({ label, icon, isSelected, style, ...props }) {
  const styles = useStyles(createStyles);
  const color = isSelected ? 'onPrimary' : 'text';
  return (
    <Touchable
      role="radio"
      label={label}
      aria-checked={isSelected}
      style={[styles.chip, isSelected && styles.selected, style]}
      {...props}
    >
      {icon && <Icon icon={icon} color={color} size={16} />}
      <Text variant="label" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

const createStyles = colors =>
  StyleSheet.create({
    chip: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 6,
      paddingHorizontal: spacing.md,
      backgroundColor: colors.surface,
      borderColor: colors.border,
      borderRadius: radii.field,
      borderWidth: 1,
    },
    selected: { backgroundColor: colors.primary, borderColor: colors.primary },
  });
