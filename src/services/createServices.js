import { QueryClient } from '@tanstack/react-query';

import { createApiClient } from '../api/client';
import { synchronizeAppLanguage } from '../i18n/createI18n';
import { createDeviceStatus } from './deviceStatus';
import { createConversations } from './history/conversations';
import { createHistory } from './history/history';
import { loadInstallId } from './installId';
import { createDailyNotifications } from './notifications/dailyNotifications';
import { createOfflineTranslator } from './packs/offlineTranslator';
import { loadPacks } from './packs/packs';
import { loadStarredPhrases } from './phrasebook';
import { loadQuota } from './quota';
import { createScanner } from './scan/scanner';
import { loadSettings } from './settings';
import { migrateDatabase } from './storage/migrations';
import { createStoreLoader } from './storage/persistedStore';
import { loadSubscription } from './subscription';
import { loadRates } from './tools/rates';
import { loadToolChoices } from './tools/toolChoices';
import { createTranslator } from './translator';

/**
 * Builds the application's services on the `adapters` of an entry point, in dependency order.
 * The result also holds the adapters. Each factory's parameter list names what it uses.
 */
export async function createServices(adapters, { i18n, showError }) {
  const services = { ...adapters, i18n, queryClient: createQueryClient() };
  const onWriteError = () => showError(i18n.t('common.changeNotSaved'));
  const onSaveError = () => showError(i18n.t('translation.notSaved'));
  const onChange = () =>
    services.queryClient.invalidateQueries({ queryKey: ['history'] });

  await migrateDatabase(adapters.database);
  services.loadStore = createStoreLoader({ ...services, onWriteError });
  services.installId = await loadInstallId(adapters.keyValueStorage);
  services.settings = await loadSettings(services);
  services.deviceStatus = createDeviceStatus(services);
  synchronizeAppLanguage(services);
  services.apiClient = createApiClient(services);
  services.subscription = await loadSubscription(services);
  services.quota = await loadQuota(services);
  services.history = createHistory({ ...services, onChange });
  services.conversations = createConversations({ ...services, onChange });
  services.packs = await loadPacks(services);
  services.offlineTranslator = createOfflineTranslator(services);
  services.translator = createTranslator({ ...services, onSaveError });
  services.scanner = createScanner(services);
  services.rates = await loadRates(services);
  services.toolChoices = await loadToolChoices(services);
  services.starredPhrases = await loadStarredPhrases(services);
  services.dailyNotifications = createDailyNotifications(services);
  return services;
}

function createQueryClient() {
  // Most queries read the device's own storage, so none waits for a connection.
  const options = { networkMode: 'always', retry: false };
  return new QueryClient({
    defaultOptions: { queries: options, mutations: options },
  });
}
