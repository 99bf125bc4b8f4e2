import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AmountError, AmountField } from '../../components/AmountField';
import { Card, Overline } from '../../components/common';
import { useStyles } from '../../hooks/useStyles';
import { spacing } from '../../theme/tokens';

/** The optional `customPercent` is typed beside the `bill`, so that the result stays in view above the keyboard. */
export function BillCard({ bill, customPercent }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <Card style={styles.card}>
      <View style={styles.fields}>
        <View style={styles.bill}>
          <Overline>{t('tools.tip.bill')}</Overline>
          <AmountField
            input={bill}
            label={t('tools.tip.bill')}
            prompt={t('tools.amountPrompt')}
          />
        </View>
        {customPercent && (
          <View style={styles.percent}>
            <Overline color="primary">{t('tools.tip.percent')}</Overline>
            <AmountField
              input={customPercent}
              label={t('tools.tip.customPercent')}
              autoFocus={customPercent.text === ''}
            />
          </View>
        )}
      </View>
      <AmountError input={bill} />
      {customPercent && <AmountError input={customPercent} />}
    </Card>
  );
}

const createStyles = colors =>
  StyleSheet.create({
    card: { gap: spacing.xs, paddingBottom: spacing.md },
    fields: { flexDirection: 'row', gap: spacing.md },
    bill: { flex: 3, justifyContent: 'space-between', gap: spacing.xs },
    percent: {
      flex: 2,
      gap: spacing.xs,
      paddingLeft: spacing.lg,
      borderLeftColor: colors.border,
      borderLeftWidth: 1,
    },
  });
