import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AmountText } from '../../components/AmountText';
import { Card, Overline, Text } from '../../components/common';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useLanguageTag } from '../../hooks/useLanguageTag';
import { useStyles } from '../../hooks/useStyles';
import { formatNumber } from '../../services/tools/numberFormat';
import { TIP_DECIMAL_COUNT } from '../../services/tools/tip';
import { spacing, typography } from '../../theme/tokens';

const SHARE_FONT_SIZE = 48;

/** `result` comes from `calculateTip`, or is null. */
export function TipResultCard({ result }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const languageTag = useLanguageTag();
  const isNarrow = useIsNarrow();
  const formatAmount = amount =>
    amount ? formatNumber(amount, languageTag, TIP_DECIMAL_COUNT) : null;
  const share = formatAmount(result?.share);
  useAnnouncement(share && `${t('tools.tip.perPerson')}: ${share}`);
  return (
    <Card isTinted>
      <View>
        <View style={styles.heading}>
          <Overline color="primary">{t('tools.tip.perPerson')}</Overline>
          {result?.unevenShare && (
            <Text variant="caption" color="textSecondary">
              {t('tools.tip.unevenShare', {
                count: result.unevenShare.peopleCount,
                amount: formatAmount(result.unevenShare.amount),
              })}
            </Text>
          )}
        </View>
        <AmountText
          text={share}
          fontSize={isNarrow ? undefined : SHARE_FONT_SIZE}
        />
      </View>
      <View style={styles.details}>
        {['tip', 'total'].map(name => (
          <View key={name} accessible style={styles.detail}>
            <Text variant="caption" color="textSecondary">
              {t(`tools.tip.${name}`)}
            </Text>
            <AmountText
              text={formatAmount(result?.[name])}
              color="text"
              fontSize={typography.translation.fontSize}
            />
          </View>
        ))}
      </View>
    </Card>
  );
}

const createStyles = colors =>
  StyleSheet.create({
    // The note shares the label's line, so that the bill's field does not move as it comes and goes.
    heading: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      alignContent: 'center',
      justifyContent: 'space-between',
      columnGap: spacing.sm,
      minHeight: typography.caption.lineHeight,
    },
    details: {
      flexDirection: 'row',
      gap: spacing.md,
      paddingTop: spacing.md,
      borderTopColor: colors.primaryBorder,
      borderTopWidth: 1,
    },
    detail: { flex: 1 },
  });
