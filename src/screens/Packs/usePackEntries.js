import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useServices } from '../../context/ServicesContext';
import { useIsOnline } from '../../hooks/useDeviceStatus';
import { useLanguagePair } from '../../hooks/useLanguagePair';
import { getCatalogQuery } from '../../services/packs/catalog';
import { listPackEntries } from './packEntries';

/** Returns the entries of the screen's two sections, and the state of the request for the server's list. */
export function usePackEntries() {
  const { i18n } = useTranslation();
  const { apiClient, packs } = useServices();
  const { source, target } = useLanguagePair();
  const catalogQuery = useQuery({
    ...getCatalogQuery(apiClient),
    enabled: useIsOnline(),
  });
  const entries = listPackEntries({
    catalog: catalogQuery.data ?? [],
    installedPacks: useStore(packs.installed.store, state => state.packs),
    downloads: useStore(packs.downloadStore, state => state.downloads),
    preferredLanguages: [source, target],
    interfaceLanguage: i18n.language,
  });
  return {
    catalogQuery,
    deviceEntries: entries.filter(entry => entry.state !== 'notInstalled'),
    availableEntries: entries.filter(entry => entry.state === 'notInstalled'),
  };
}
