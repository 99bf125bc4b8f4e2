import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useHasLargeText } from '../hooks/useHasLargeText';
import { spacing } from '../theme/tokens';
import { Icon, Text, Touchable } from './common';
import { SymbolBadge } from './SymbolBadge';

/** Shows the currency or unit on one `side` of a conversion, `from` or `to`, and opens its list. */
export function SelectorButton({ side, symbol, title, subtitle, ...props }) {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  return (
    <Touchable
      label={`${t(`tools.sides.${side}`)}: ${subtitle ?? title}`}
      style={styles.button}
      {...props}
    >
      <SymbolBadge symbol={symbol} isOnTint={side === 'to'} />
      <Text variant="heading" style={!subtitle && styles.shrink}>
        {title}
      </Text>
      {Boolean(subtitle) && !hasLargeText && (
        <Text
          variant="caption"
          color="textSecondary"
          numberOfLines={2}
          style={styles.shrink}
        >
          {subtitle}
        </Text>
      )}
      <Icon icon={ChevronDown} size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: spacing.sm,
  },
  shrink: { flexShrink: 1 },
});
