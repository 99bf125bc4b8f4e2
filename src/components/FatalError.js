import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState } from './common';

export function FatalError({ onRetry }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={TriangleAlert}
      tone="error"
      title={t('errors.fatal.title')}
      message={t('errors.fatal.message')}
    >
      <Button label={t('common.retry')} onPress={onRetry} />
    </EmptyState>
  );
}
