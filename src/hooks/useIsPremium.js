import { useStore } from 'zustand';

import { useServices } from '../context/ServicesContext';

export function useIsPremium() {
  return useStore(useServices().subscription.store, state => state.isPremium);
}
