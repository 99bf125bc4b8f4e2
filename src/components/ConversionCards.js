import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { MIN_TOUCH_SIZE, spacing } from '../theme/tokens';
import { AmountError } from './AmountField';
import { AmountText } from './AmountText';
import { Card, SwapButton, Text } from './common';

// From the bottom of the field to the bottom of the result card, at the default text size.
const RESULT_DISTANCE = 176;

/** Returns the `keyboardOffset` that keeps the result of `ConversionCards` above the keyboard. */
export function useResultKeyboardOffset() {
  return (
    RESULT_DISTANCE *
    Math.min(Math.max(useWindowDimensions().fontScale, 1), 1.25)
  );
}

/** The field of `input` above its `result`, each under a selector. `resultName` follows the result in its announcement. */
export function ConversionCards({
  fromSelector,
  toSelector,
  input,
  field,
  result,
  resultName,
  note,
  onSwap,
}) {
  const { t } = useTranslation();
  useAnnouncement(result && `${result} ${resultName}`);
  return (
    <View>
      <Card style={styles.card}>
        {fromSelector}
        {field}
        <View style={styles.besideSwapButton}>
          <AmountError input={input} />
        </View>
      </Card>
      <SwapButton
        icon={ArrowUpDown}
        label={t('tools.swap')}
        onPress={onSwap}
        style={styles.swapButton}
      />
      <Card isTinted style={styles.card}>
        <View style={styles.besideSwapButton}>{toSelector}</View>
        <View style={styles.result}>
          <AmountText text={result} />
          {Boolean(result && note) && (
            <Text variant="caption" color="textSecondary">
              {note}
            </Text>
          )}
        </View>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingVertical: spacing.md },
  result: { paddingBottom: spacing.xs },
  besideSwapButton: { paddingRight: MIN_TOUCH_SIZE + spacing.xs },
  // The negative margins leave only the gap between the cards, which the button straddles.
  swapButton: {
    zIndex: 1,
    alignSelf: 'flex-end',
    marginRight: spacing.lg,
    marginVertical: (spacing.md - MIN_TOUCH_SIZE) / 2,
  },
});
