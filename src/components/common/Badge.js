import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { tones } from '../../theme/palettes';
import { radii, spacing } from '../../theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';

/** A small status pill. */
export function Badge({ label, icon, tone = 'neutral' }) {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      {icon && <Icon icon={icon} color={foreground} size={12} />}
      <Text variant="badge" color={foreground} maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.round,
  },
});
