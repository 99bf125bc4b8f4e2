import { useStore } from 'zustand';

import { useServices } from '../context/ServicesContext';

/** Returns the device's locale, which sets the number format. It is read again when the app resumes. */
export function useLanguageTag() {
  const { device, deviceStatus } = useServices();
  return useStore(deviceStatus, () => device.getLanguageTag());
}
