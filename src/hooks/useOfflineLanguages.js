import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useServices } from '../context/ServicesContext';
import { listOfflineLanguages } from '../services/packs/catalog';

/** Returns the codes of the languages that the installed packs translate between, with or without Premium. */
export function useOfflineLanguages() {
  const selectLanguages = useShallow(state =>
    listOfflineLanguages(state.packs),
  );
  return useStore(useServices().packs.installed.store, selectLanguages);
}
