import { useState } from 'react';

import { useServices } from '../../context/ServicesContext';

// The notice for an action that completes without granting Premium.
const FREE_RESULT_CODES = {
  purchase: 'purchase_pending',
  restore: 'nothing_to_restore',
};

/** `pendingAction` is `purchase`, `restore` or null. `noticeCode` explains why the last one did not grant Premium. */
export function useStoreTransaction() {
  const { subscription } = useServices();
  const [pendingAction, setPendingAction] = useState(null);
  const [noticeCode, setNoticeCode] = useState(null);

  async function runTransaction(action, callStore) {
    setPendingAction(action);
    setNoticeCode(null);
    try {
      const { isPremium } = await callStore();
      setNoticeCode(isPremium ? null : FREE_RESULT_CODES[action]);
    } catch (error) {
      setNoticeCode(error.code ?? 'unknown');
    }
    setPendingAction(null);
  }

  return {
    pendingAction,
    noticeCode,
    purchasePlan: id =>
      runTransaction('purchase', () => subscription.purchasePlan(id)),
    restorePurchases: () =>
      runTransaction('restore', subscription.restorePurchases),
  };
}
