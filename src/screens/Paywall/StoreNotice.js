import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Info from 'lucide-react-native/icons/info';
import Store from 'lucide-react-native/icons/store';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/common';

const NOTICES = {
  store_unavailable: { tone: 'warning', icon: Store },
  store_unreachable: { tone: 'error', icon: WifiOff },
  purchase_cancelled: { tone: 'warning', icon: Info },
  purchase_pending: { tone: 'warning', icon: Hourglass },
  purchase_failed: { tone: 'error', icon: CircleAlert },
  nothing_to_restore: { tone: 'warning', icon: Info },
  unknown: { tone: 'error', icon: CircleAlert },
};

export function StoreNotice({ code }) {
  const { t } = useTranslation();
  const key = code in NOTICES ? code : 'unknown';

  return (
    <Banner
      {...NOTICES[key]}
      title={t(`paywall.notices.${key}.title`)}
      message={t(`paywall.notices.${key}.message`)}
    />
  );
}
