import { useStore } from 'zustand';

import { useServices } from '../context/ServicesContext';
import { getRemainingQuota } from '../services/quota';
import { useIsPremium } from './useIsPremium';
import { useLocalDate } from './useLocalDate';

/** Returns today's remaining `{ translations, scans }`, or null for a premium user. */
export function useRemainingQuota() {
  const usage = useStore(useServices().quota.store);
  const date = useLocalDate();
  return useIsPremium() ? null : getRemainingQuota(usage, date);
}
