import dayjs from 'dayjs';
import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';

import { fetchRates } from '../../api/rates';
import { LIRA } from '../../constants/currencies';
import { AppError } from '../../utils/AppError';
import { CURRENCY_CODE_SCHEMA } from './currency';

const REFRESH_INTERVAL_MS = 60 * 60 * 1000;
const STALE_AFTER_HOURS = 24;

const SNAPSHOT_SCHEMA = v.object({
  base: v.literal('USD'),
  rates: v.pipe(
    v.record(
      CURRENCY_CODE_SCHEMA,
      v.pipe(v.number(), v.finite(), v.gtValue(0)),
    ),
    v.check(rates => LIRA in rates),
    v.transform(rates => ({ ...rates, USD: 1 })),
  ),
  fetchedAt: v.pipe(v.string(), v.isoTimestamp()),
});

export function isSnapshotExpired(snapshot, now) {
  return dayjs(now).diff(snapshot.fetchedAt, 'hour', true) > STALE_AFTER_HOURS;
}

/**
 * Keeps exchange rates on the device, and refreshes them in the background.
 *
 * `store` holds the persisted `{ snapshot, downloadedAt }`, and `refreshStatus` holds `{ isRefreshing, error }`.
 */
export async function loadRates({ loadStore, apiClient, deviceStatus }) {
  const store = await loadStore('rates', {
    snapshot: v.fallback(v.nullable(SNAPSHOT_SCHEMA), null),
    downloadedAt: v.fallback(v.number(), 0),
  });
  const refreshStatus = createStore(() => ({
    isRefreshing: false,
    error: null,
  }));

  /** Never rejects: a failure leaves the snapshot unchanged and sets `error` in `refreshStatus`. */
  async function refreshRates() {
    if (refreshStatus.getState().isRefreshing) {
      return;
    }
    refreshStatus.setState({ isRefreshing: true });
    try {
      const snapshot = parseSnapshot(await fetchRates(apiClient));
      store.setState({ snapshot, downloadedAt: Date.now() });
      refreshStatus.setState({ isRefreshing: false, error: null });
    } catch (error) {
      refreshStatus.setState({ isRefreshing: false, error });
    }
  }

  function refreshRatesIfDue() {
    const { isOnline, isForeground } = deviceStatus.getState();
    const { snapshot, downloadedAt } = store.getState();
    // The age is negative after the device's clock has been set back.
    const isOld = Math.abs(Date.now() - downloadedAt) > REFRESH_INTERVAL_MS;
    const isDue = !snapshot || isOld || refreshStatus.getState().error;
    if (isOnline && isForeground && isDue) {
      refreshRates();
    }
  }

  refreshRatesIfDue();
  deviceStatus.subscribe(refreshRatesIfDue);
  return { store, refreshStatus, refreshRates, refreshRatesIfDue };
}

function parseSnapshot(response) {
  const result = v.safeParse(SNAPSHOT_SCHEMA, response);
  if (!result.success) {
    throw new AppError('rates_unavailable');
  }
  return result.output;
}
