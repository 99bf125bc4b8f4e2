import { useTranslation } from 'react-i18next';

import { useConfirmation } from '../context/ConfirmationContext';
import { useServices } from '../context/ServicesContext';
import { showErrorToast, showToast } from '../utils/toast';

/** Deletions from History. Each asks for confirmation, and resolves to whether it was carried out. */
export function useHistoryDeletion() {
  const { t } = useTranslation();
  const { history, conversations } = useServices();
  const requestConfirmation = useConfirmation();

  async function runDeletion({ deleteData, successMessage, ...confirmation }) {
    if (!(await requestConfirmation(confirmation))) {
      return false;
    }
    try {
      await deleteData();
    } catch {
      showErrorToast(t('history.deleteFailed'));
      return false;
    }
    showToast(successMessage);
    return true;
  }

  return {
    deleteItem: ({ kind, id }) =>
      runDeletion({
        title: t(`history.confirmDelete.${kind}`),
        message: t('history.confirmDelete.message'),
        confirmLabel: t('common.delete'),
        successMessage: t('history.deleted'),
        deleteData: () =>
          kind === 'session'
            ? conversations.deleteSession(id)
            : history.deleteEntry(id),
      }),
    clearHistory: () =>
      runDeletion({
        title: t('history.confirmClear.title'),
        message: t('history.confirmClear.message'),
        confirmLabel: t('history.clearAll'),
        successMessage: t('history.cleared'),
        deleteData: history.clearHistory,
      }),
  };
}
