import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Banner, Button } from '../../components/common';
import { NotificationsDeniedBanner } from '../../components/NotificationsDeniedBanner';
import { useServices } from '../../context/ServicesContext';
import { usePermission } from '../../hooks/usePermission';
import { useSetting } from '../../hooks/useSetting';
import { spacing } from '../../theme/tokens';
import { SwitchRow } from './SwitchRow';

export function NotificationsRow() {
  const { t } = useTranslation();
  const { hasFailed } = useStore(useServices().dailyNotifications.store);
  const [isOn, setIsOn] = useSetting('notificationsOn');
  const { status, requestPermission } = usePermission('notifications');
  const isBlocked = isOn && status !== null && status !== 'granted';

  // The setting is saved even after a denial, so that a grant in the system settings takes effect on return.
  async function changeSetting(value) {
    if (value) {
      await requestPermission();
    }
    setIsOn(value);
  }

  return (
    <>
      <SwitchRow
        icon={Bell}
        title={t('notifications.name')}
        value={isOn && !isBlocked}
        onValueChange={changeSetting}
      />
      {isBlocked && (
        <View style={styles.notice}>
          <NotificationsDeniedBanner>
            <Button
              variant="secondary"
              isCompact
              label={t('notifications.skip')}
              onPress={() => setIsOn(false)}
            />
          </NotificationsDeniedBanner>
        </View>
      )}
      {hasFailed && (
        <View style={styles.notice}>
          <Banner
            title={t('notifications.failed.title')}
            message={t('notifications.failed.message')}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.sm, paddingBottom: spacing.sm },
});
