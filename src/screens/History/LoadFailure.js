import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState } from '../../components/common';

export function LoadFailure({ query }) {
  const { t } = useTranslation();

  return (
    <EmptyState
      icon={CircleAlert}
      tone="error"
      title={t('history.loadFailed.title')}
      message={t('history.loadFailed.message')}
    >
      <Button label={t('common.retry')} onPress={() => query.refetch()} />
    </EmptyState>
  );
}
