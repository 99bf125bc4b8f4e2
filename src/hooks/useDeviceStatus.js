import { useStore } from 'zustand';

import { useServices } from '../context/ServicesContext';

export function useIsOnline() {
  return useStore(useServices().deviceStatus, status => status.isOnline);
}

export function useIsForeground() {
  return useStore(useServices().deviceStatus, status => status.isForeground);
}
