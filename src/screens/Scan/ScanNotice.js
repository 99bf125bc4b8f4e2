import Sparkles from 'lucide-react-native/icons/sparkles';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';

import { Banner, Button } from '../../components/common';
import { useIsOnline } from '../../hooks/useDeviceStatus';

/** Says in advance why a scan would not succeed. Otherwise it renders `children`. */
export function ScanNotice({ session, children }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (!isOnline) {
    return (
      <Banner
        tone="warning"
        icon={WifiOff}
        title={t('scan.offline.title')}
        message={t('scan.offline.message')}
      />
    );
  }
  if (session.isQuotaReached) {
    return (
      <Banner
        tone="warning"
        title={t('scan.quotaReached.title')}
        message={t('scan.quotaReached.message')}
      >
        <Button
          variant="secondary"
          isCompact
          icon={Sparkles}
          label={t('common.upgrade')}
          onPress={session.openPaywall}
        />
      </Banner>
    );
  }
  return children;
}
