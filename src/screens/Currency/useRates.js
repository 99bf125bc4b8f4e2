import { useEffect, useReducer } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useServices } from '../../context/ServicesContext';
import { isSnapshotExpired } from '../../services/tools/rates';
import { showErrorToast, showToast } from '../../utils/toast';

const AGE_CHECK_INTERVAL_MS = 60_000;

/** Returns the cached `snapshot`, which may be null, and the state of its refresh. */
export function useRates() {
  const { t } = useTranslation();
  const { rates, deviceStatus } = useServices();
  const { snapshot } = useStore(rates.store);
  const { isRefreshing, error } = useStore(rates.refreshStatus);
  const { isOnline } = useStore(deviceStatus);
  const [, forceRender] = useReducer(renderCount => renderCount + 1, 0);

  useEffect(() => {
    rates.refreshRatesIfDue();
    // The snapshot can expire while the screen is open.
    const timer = setInterval(forceRender, AGE_CHECK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [rates]);

  // A refresh often leaves the screen unchanged, so a toast reports its outcome.
  async function refreshRates() {
    await rates.refreshRates();
    if (rates.refreshStatus.getState().error) {
      showErrorToast(t('tools.currency.refreshFailed'));
    } else {
      showToast(t('tools.currency.refreshed'));
    }
  }

  return {
    snapshot,
    isOnline,
    isRefreshing,
    isStale:
      !snapshot ||
      !isOnline ||
      error !== null ||
      isSnapshotExpired(snapshot, Date.now()),
    refreshRates,
  };
}
