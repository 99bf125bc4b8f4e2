import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, EmptyState, Spinner, Text } from '../../components/common';
import { spacing } from '../../theme/tokens';

/** Replaces the converter until the first snapshot has been downloaded. */
export function RatesUnavailable({ rates }) {
  const { t } = useTranslation();
  if (rates.isRefreshing) {
    return (
      <View style={styles.loading}>
        <Spinner size="large" />
        <Text color="textSecondary" isCentered>
          {t('tools.currency.loading')}
        </Text>
      </View>
    );
  }
  return (
    <EmptyState
      icon={CloudOff}
      tone="warning"
      title={t('tools.currency.unavailable.title')}
      message={t(
        `tools.currency.unavailable.${rates.isOnline ? 'failed' : 'offline'}`,
      )}
    >
      <Button label={t('common.retry')} onPress={rates.refreshRates} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  loading: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
  },
});
