import { useTranslation } from 'react-i18next';

import { useServices } from '../context/ServicesContext';
import { showErrorToast, showToast } from '../utils/toast';

export function useTextActions() {
  const { t } = useTranslation();
  const { clipboard, sharing } = useServices();
  return {
    copyText(text) {
      clipboard.writeText(text);
      showToast(t('common.copied'));
    },
    shareText(text) {
      sharing
        .shareText(text)
        .catch(() => showErrorToast(t('common.shareFailed')));
    },
  };
}
