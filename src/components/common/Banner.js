import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { tones } from '../../theme/palettes';
import { radii, spacing } from '../../theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';

/** An inline notice. `children` are compact buttons that offer the next step. */
export function Banner({
  title,
  message,
  icon = CircleAlert,
  tone = 'error',
  children,
}) {
  const { colors } = useTheme();
  const hasLargeText = useHasLargeText();
  const { foreground, background } = tones[tone];
  useAnnouncement(title);
  return (
    <View
      role="alert"
      style={[styles.banner, { backgroundColor: colors[background] }]}
    >
      {!hasLargeText && <Icon icon={icon} color={foreground} size={22} />}
      <View style={styles.content}>
        <Text variant="bodyStrong" color={foreground}>
          {title}
        </Text>
        {Boolean(message) && (
          <Text variant="caption" color={foreground}>
            {message}
          </Text>
        )}
        {Children.toArray(children).length > 0 && (
          <View style={styles.actions}>{children}</View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.button,
  },
  content: { flex: 1 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    marginTop: spacing.md,
  },
});
