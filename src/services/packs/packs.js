import { AppError } from '../../utils/AppError';
import { findPack, getCatalogQuery } from './catalog';
import { loadDownloadQueue } from './downloadQueue';
import { loadInstalledPacks } from './installedPacks';

/** The installed packs and the downloads, with the rules that connect them. */
export async function loadPacks(services) {
  const { apiClient, files, queryClient, subscription } = services;
  const storageQuery = {
    queryKey: ['storageSpace'],
    queryFn: () => files.getStorageSpace(),
  };
  const onFilesChange = () =>
    queryClient.invalidateQueries({ queryKey: storageQuery.queryKey });
  const installed = await loadInstalledPacks(services);
  const queue = await loadDownloadQueue({
    ...services,
    installedPacks: installed,
    onFilesChange,
  });
  const isInstalled = langPair =>
    Boolean(findPack(installed.store.getState().packs, langPair));

  async function listMissingRequirements({ requiredLangPair }) {
    if (!requiredLangPair || isInstalled(requiredLangPair)) {
      return [];
    }
    const requiredPack =
      findPack(queue.listPacks(), requiredLangPair) ??
      findPack(
        await queryClient.ensureQueryData(getCatalogQuery(apiClient)),
        requiredLangPair,
      );
    if (!requiredPack) {
      throw new AppError('language_unavailable');
    }
    return [requiredPack];
  }

  /**
   * Starts, retries or updates `pack`, after the base pack if that is missing. Resolves once they are queued.
   * Rejects with `pack_locked`, or with `insufficient_storage` and the details `{ requiredBytes, freeBytes }`.
   */
  async function startDownload(pack) {
    if (!subscription.store.getState().isPremium) {
      throw new AppError('pack_locked');
    }
    await queue.addDownloads([...(await listMissingRequirements(pack)), pack]);
  }

  /** Cancels the download of `langPair`, and those that would be unusable without it. */
  function cancelDownload(langPair) {
    for (const pack of queue.listPacks()) {
      if (
        pack.langPair === langPair ||
        (pack.requiredLangPair === langPair && !isInstalled(langPair))
      ) {
        queue.cancelDownload(pack.langPair);
      }
    }
  }

  async function deletePack(langPair) {
    cancelDownload(langPair);
    await installed.deletePack(langPair);
    onFilesChange();
  }

  return {
    installed,
    downloadStore: queue.store,
    progressStore: queue.progressStore,
    storageQuery,
    startDownload,
    cancelDownload,
    deletePack,
  };
}
