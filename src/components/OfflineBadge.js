import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';

import { Badge } from './common';

export function OfflineBadge() {
  const { t } = useTranslation();
  return (
    <Badge tone="success" icon={CircleCheck} label={t('common.offline')} />
  );
}
