import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/common';
import { useLiraConversion } from '../../hooks/useLiraConversion';
import { useStyles } from '../../hooks/useStyles';
import { radii, spacing } from '../../theme/tokens';

/** Returns the prices of `row` as texts such as `260 ₺ ≈ €7.36`. An amount without a conversion stays as printed. */
export function usePriceTexts(row) {
  const convertLira = useLiraConversion();
  return row.prices.map(({ text, liraAmount }) => {
    const convertedText = liraAmount && convertLira(liraAmount);
    return convertedText ? `${text} ≈ ${convertedText}` : text;
  });
}

export function PriceBadges({ texts, style }) {
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.badges, style]}>
      {texts.map((text, index) => (
        <View key={index} style={styles.badge}>
          <Text variant="label" color="success">
            {text}
          </Text>
        </View>
      ))}
    </View>
  );
}

const createStyles = colors =>
  StyleSheet.create({
    badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
    badge: {
      flexShrink: 1,
      paddingHorizontal: spacing.sm,
      paddingVertical: spacing.xs,
      backgroundColor: colors.successSurface,
      borderRadius: radii.badge,
    },
  });
