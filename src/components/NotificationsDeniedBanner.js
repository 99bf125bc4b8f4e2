import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';

import { useServices } from '../context/ServicesContext';
import { Banner, Button } from './common';

/** `children` are further compact buttons. */
export function NotificationsDeniedBanner({ children }) {
  const { t } = useTranslation();
  const { permissions } = useServices();

  return (
    <Banner
      tone="warning"
      icon={BellOff}
      title={t('notifications.denied.title')}
      message={t('notifications.denied.message')}
    >
      <Button
        variant="secondary"
        isCompact
        label={t('common.openSettings')}
        onPress={permissions.openSettings}
      />
      {children}
    </Banner>
  );
}
