import { createStore } from 'zustand/vanilla';

/** Returns a store of `{ isOnline, isForeground }` that follows the device. */
export function createDeviceStatus({ device }) {
  const store = createStore(() => ({ isOnline: true, isForeground: true }));
  device.watchConnectivity(isOnline => store.setState({ isOnline }));
  device.watchForeground(isForeground => store.setState({ isForeground }));
  return store;
}

/** Calls `listener` whenever the app returns to the foreground. Returns a function that unsubscribes. */
export function subscribeToForeground(deviceStatus, listener) {
  return deviceStatus.subscribe((status, previousStatus) => {
    if (status.isForeground && !previousStatus.isForeground) {
      listener();
    }
  });
}
