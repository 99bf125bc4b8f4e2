import { StyleSheet, View } from 'react-native';

import { useStyles } from '../hooks/useStyles';
import { radii, spacing } from '../theme/tokens';
import { Text } from './common';

const BADGE_SIZE = 36;
const TEXT_VARIANTS_BY_LENGTH = { 1: 'heading', 2: 'label' };

/** The symbol of a currency or a unit. It is a circle, which widens for a long `symbol`. */
export function SymbolBadge({ symbol, isOnTint = false }) {
  const styles = useStyles(createStyles);
  return (
    <View aria-hidden style={[styles.badge, isOnTint && styles.onTint]}>
      <Text
        variant={TEXT_VARIANTS_BY_LENGTH[symbol.length] ?? 'badge'}
        color="primary"
        allowFontScaling={false}
      >
        {symbol}
      </Text>
    </View>
  );
}

const createStyles = colors =>
  StyleSheet.create({
    badge: {
      alignItems: 'center',
      justifyContent: 'center',
      minWidth: BADGE_SIZE,
      height: BADGE_SIZE,
      paddingHorizontal: spacing.xs,
      backgroundColor: colors.primarySurface,
      borderRadius: radii.round,
    },
    onTint: {
      backgroundColor: colors.surface,
      borderColor: colors.primaryBorder,
      borderWidth: 1,
    },
  });
