import dayjs from 'dayjs';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, IconButton, ListRow, Spinner } from '../../components/common';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useLanguageTag } from '../../hooks/useLanguageTag';
import { getUnitRate } from '../../services/tools/currency';
import { formatNumber } from '../../services/tools/numberFormat';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/tokens';

const MAX_RELATIVE_DAY_COUNT = 6;

/** The unit rate of `conversion` and the age of the rates. `missingCode` is a code of the pair that has no rate. */
export function RateRow({ conversion, missingCode, rates }) {
  const { t, i18n } = useTranslation();
  const languageTag = useLanguageTag();
  const isNarrow = useIsNarrow();
  const title = missingCode
    ? t('tools.currency.noRate', { code: missingCode })
    : `1 ${conversion.from} = ${formatNumber(getUnitRate(conversion), languageTag)} ${conversion.to}`;
  const badge = rates.isStale && (
    <Badge tone="warning" label={t('tools.currency.stale')} />
  );
  return (
    <View style={styles.row}>
      <ListRow
        title={title}
        subtitle={formatUpdateTime(rates.snapshot.fetchedAt, i18n)}
        trailing={
          <View style={styles.trailing}>
            {!isNarrow && badge}
            {rates.isRefreshing ? (
              <Spinner style={styles.spinner} />
            ) : (
              <IconButton
                icon={RefreshCw}
                color="primary"
                label={t('tools.currency.refresh')}
                onPress={rates.refreshRates}
              />
            )}
          </View>
        }
      >
        {isNarrow && badge && <View style={styles.badgeLine}>{badge}</View>}
      </ListRow>
    </View>
  );
}

function formatUpdateTime(fetchedAt, { t, language }) {
  const updateTime = dayjs(fetchedAt).locale(language);
  const dayCount = dayjs()
    .startOf('day')
    .diff(updateTime.startOf('day'), 'day');
  const day =
    dayCount >= 0 && dayCount <= MAX_RELATIVE_DAY_COUNT
      ? t('tools.currency.daysAgo', { count: dayCount })
      : updateTime.format('D MMM YYYY');
  return t('tools.currency.updated', { day, time: updateTime.format('HH:mm') });
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.xs },
  trailing: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -spacing.sm,
  },
  spinner: { width: MIN_TOUCH_SIZE },
  badgeLine: { alignItems: 'flex-start', paddingVertical: spacing.xs },
});
