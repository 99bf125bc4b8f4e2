import { useNavigation } from '@react-navigation/native';
import dayjs from 'dayjs';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Card, IconBadge, ListRow } from '../../components/common';
import { useServices } from '../../context/ServicesContext';
import { spacing } from '../../theme/tokens';
import { showErrorToast } from '../../utils/toast';

const STORE_SUBSCRIPTIONS_URL =
  Platform.OS === 'ios'
    ? 'https://apps.apple.com/account/subscriptions'
    : 'https://play.google.com/store/account/subscriptions';

export function SubscriptionCard() {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const { subscription, device } = useServices();
  const { isPremium, expiresAt } = useStore(subscription.store);

  function openStoreSubscriptions() {
    device
      .openUrl(STORE_SUBSCRIPTIONS_URL)
      .catch(() => showErrorToast(t('settings.subscription.openFailed')));
  }

  if (!isPremium) {
    return (
      <LinkCard
        title={t('settings.subscription.upgrade')}
        subtitle={t('settings.subscription.upgradeHint')}
        onPress={() => navigation.navigate('Paywall', { reason: 'upgrade' })}
      />
    );
  }
  const subtitle = expiresAt
    ? t('settings.subscription.activeUntil', {
        date: dayjs(expiresAt)
          .locale(i18n.language)
          .format('D\u00A0MMM\u00A0YYYY'),
      })
    : t('common.premium');
  return (
    <LinkCard
      title={t('settings.subscription.manage')}
      subtitle={subtitle}
      onPress={openStoreSubscriptions}
    />
  );
}

function LinkCard({ title, subtitle, onPress }) {
  return (
    <Card isTinted style={styles.card}>
      <ListRow
        hasChevron
        label={title}
        accessibilityHint={subtitle}
        title={title}
        subtitle={subtitle}
        leading={<IconBadge icon={Sparkles} tone="filled" isRound />}
        onPress={onPress}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 0, paddingVertical: spacing.xs },
});
