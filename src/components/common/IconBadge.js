import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { tones } from '../../theme/palettes';
import { radii } from '../../theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';

/** A decorative tile that holds an `icon`, or a short `text` such as a language code. */
export function IconBadge({
  icon,
  text,
  tone = 'primary',
  size = 38,
  isRound = false,
  style,
}) {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];
  return (
    <View
      aria-hidden
      style={[
        styles.badge,
        isRound && styles.round,
        { width: size, height: size, backgroundColor: colors[background] },
        style,
      ]}
    >
      {icon ? (
        <Icon icon={icon} color={foreground} size={Math.round(size / 2)} />
      ) : (
        <Text variant="badge" color={foreground} allowFontScaling={false}>
          {text}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.badge,
  },
  round: { borderRadius: radii.round },
});
