import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AmountError, AmountField } from '../../components/AmountField';
import { ListRow, Switch, Text } from '../../components/common';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useStyles } from '../../hooks/useStyles';
import { radii, spacing, typography } from '../../theme/tokens';

/** `fieldProps` go to the percentage's field, which is shown while the fee `isEnabled`. */
export function CardFeeRow({ input, isEnabled, onToggle, ...fieldProps }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const isNarrow = useIsNarrow();
  const field = isEnabled && (
    <AmountField
      input={input}
      label={t('tools.currency.cardFeePercent')}
      fontSize={typography.longText.fontSize}
      selectTextOnFocus
      style={[styles.field, isNarrow && styles.underTitle]}
      inputStyle={styles.input}
      {...fieldProps}
    >
      <Text variant="bodyStrong" color="textSecondary">
        %
      </Text>
    </AmountField>
  );
  return (
    <View style={styles.row}>
      <ListRow
        title={t('tools.currency.cardFee')}
        subtitle={!isEnabled && t('tools.currency.cardFeeHint')}
        trailing={
          <>
            {!isNarrow && field}
            <Switch
              label={t('tools.currency.cardFee')}
              value={isEnabled}
              onValueChange={onToggle}
            />
          </>
        }
      >
        {isNarrow && field}
      </ListRow>
      {isEnabled && input.errorCode && (
        <View style={styles.error}>
          <AmountError input={input} />
        </View>
      )}
    </View>
  );
}

const createStyles = colors =>
  StyleSheet.create({
    row: { paddingVertical: spacing.xs },
    field: {
      width: 84,
      paddingRight: spacing.md,
      backgroundColor: colors.surfaceMuted,
      borderRadius: radii.field,
    },
    underTitle: { width: 120, marginTop: spacing.xs },
    input: { textAlign: 'right' },
    error: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  });
