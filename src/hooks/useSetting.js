import { useCallback } from 'react';
import { useStore } from 'zustand';

import { useServices } from '../context/ServicesContext';

/** Returns `[value, setValue]` for one setting. A change is saved at once. */
export function useSetting(name) {
  const { settings } = useServices();
  const value = useStore(settings, state => state[name]);
  const setValue = useCallback(
    nextValue => settings.setState({ [name]: nextValue }),
    [settings, name],
  );
  return [value, setValue];
}
