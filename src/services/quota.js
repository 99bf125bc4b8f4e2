import dayjs from 'dayjs';
import * as v from 'valibot';

import { DAILY_FREE_LIMITS } from '../config/limits';
import { AppError } from '../utils/AppError';

const USAGE_FIELDS = {
  translations: 'translationsUsed',
  scans: 'imageScansUsed',
};

export function getLocalDate() {
  return dayjs().format('YYYY-MM-DD');
}

/** Returns the free `{ translations, scans }` that are left on `date`. */
export function getRemainingQuota(usage, date) {
  const { translationsUsed, imageScansUsed } = getUsageOnDate(usage, date);
  return {
    translations: Math.max(
      0,
      DAILY_FREE_LIMITS.translations - translationsUsed,
    ),
    scans: Math.max(0, DAILY_FREE_LIMITS.scans - imageScansUsed),
  };
}

function getUsageOnDate(usage, date) {
  return usage.date === date
    ? usage
    : { date, translationsUsed: 0, imageScansUsed: 0 };
}

/** The free tier's daily limits. A `kind` is `translations` or `scans`. */
export async function loadQuota({ loadStore, subscription }) {
  const count = v.fallback(v.pipe(v.number(), v.integer(), v.minValue(0)), 0);
  const store = await loadStore('usage', {
    date: v.fallback(v.string(), ''),
    translationsUsed: count,
    imageScansUsed: count,
  });
  const reservations = new Set();

  function countReservations(kind) {
    return [...reservations].filter(
      reservation => reservation.kind === kind && !reservation.signal?.aborted,
    ).length;
  }

  function chargeUsage(kind) {
    const usage = getUsageOnDate(store.getState(), getLocalDate());
    store.setState({
      ...usage,
      [USAGE_FIELDS[kind]]: usage[USAGE_FIELDS[kind]] + 1,
    });
  }

  /**
   * Runs `operation` and charges one unit if it succeeds. The unit is reserved meanwhile, so concurrent
   * operations cannot exceed the limit. `operation` must reject once `signal` has aborted.
   */
  async function runMetered({ kind, signal }, operation) {
    if (subscription.store.getState().isPremium) {
      return operation();
    }
    if (
      getRemainingQuota(store.getState(), getLocalDate())[kind] <=
      countReservations(kind)
    ) {
      throw new AppError('quota_exceeded', { kind });
    }
    const reservation = { kind, signal };
    reservations.add(reservation);
    try {
      const result = await operation();
      chargeUsage(kind);
      return result;
    } finally {
      reservations.delete(reservation);
    }
  }

  return { store, runMetered };
}
