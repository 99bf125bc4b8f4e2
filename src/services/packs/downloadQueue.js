import * as v from 'valibot';

import { createArchives } from './archives';
import { findPack, getCatalogQuery, PACK } from './catalog';
import { createMutex } from './mutex';

// Only `interrupted` keeps the partial archive, and resumes by itself.
const FAILURES = ['interrupted', 'corrupt', 'storage', 'unavailable'];
const DOWNLOAD = v.object({
  pack: PACK,
  failure: v.nullable(v.picklist(FAILURES)),
});

/** Downloads and installs one pack at a time. `store` holds `{ downloads }`, each a `{ pack, failure }`, in order. */
export async function loadDownloadQueue(services) {
  const {
    apiClient,
    deviceStatus,
    files,
    installedPacks,
    loadStore,
    onFilesChange,
    queryClient,
  } = services;
  const store = await loadStore('packDownloads', {
    downloads: v.fallback(v.array(DOWNLOAD), []),
  });
  const archives = createArchives(services);
  const runExclusively = createMutex();
  let activeDownload = null;

  const getDownloads = () => store.getState().downloads;
  const listPacks = () => getDownloads().map(({ pack }) => pack);
  const listPendingPacks = () =>
    getDownloads().flatMap(({ pack, failure }) => (failure ? [] : pack));
  const isInstalled = pack =>
    installedPacks.store
      .getState()
      .packs.some(({ sha256 }) => sha256 === pack.sha256);

  function updateDownload(langPair, changes) {
    store.setState({
      downloads: getDownloads().map(download =>
        download.pack.langPair === langPair
          ? { ...download, ...changes }
          : download,
      ),
    });
  }

  function removeDownload(langPair) {
    store.setState({
      downloads: getDownloads().filter(
        ({ pack }) => pack.langPair !== langPair,
      ),
    });
  }

  /** Returns the changes to the download of `pack` after the server has refused its URL. */
  async function findReplacement(pack) {
    const catalog = await queryClient
      .fetchQuery(getCatalogQuery(apiClient))
      .catch(() => null);
    const currentPack = catalog ? findPack(catalog, pack.langPair) : pack;
    if (!currentPack) {
      return { failure: 'unavailable' };
    }
    return currentPack.sha256 === pack.sha256
      ? { failure: 'interrupted' }
      : { pack: currentPack };
  }

  /** Returns the changes to the download of `pack` that follow from `error`. */
  async function resolveError(pack, error) {
    switch (error.code) {
      case 'cancelled':
        return {};
      case 'network':
        return deviceStatus.getState().isOnline
          ? { failure: 'interrupted' }
          : {};
      case 'pack_changed':
        return findReplacement(pack);
      case 'pack_corrupt':
        return { failure: 'corrupt' };
      default:
        // The remaining errors come from the file system, which has no portable code for a full disk.
        return { failure: 'storage' };
    }
  }

  async function runDownload(pack, signal) {
    try {
      // The app may have ended between the installation and the removal from the queue.
      if (!isInstalled(pack)) {
        await installedPacks.installPack(
          pack,
          await archives.downloadArchive(pack, signal),
          signal,
        );
      }
      removeDownload(pack.langPair);
    } catch (error) {
      const changes = await resolveError(pack, error);
      if (changes.failure && changes.failure !== 'interrupted') {
        await archives.deleteArchivesExcept(
          listPacks().filter(({ sha256 }) => sha256 !== pack.sha256),
        );
      }
      if (!signal.aborted) {
        updateDownload(pack.langPair, changes);
      }
    }
  }

  async function runNextDownload() {
    await archives.deleteArchivesExcept(listPacks());
    onFilesChange();
    const [pack] = listPendingPacks();
    if (
      pack &&
      (deviceStatus.getState().isOnline || archives.isComplete(pack))
    ) {
      activeDownload = {
        langPair: pack.langPair,
        controller: new AbortController(),
      };
      await runDownload(pack, activeDownload.controller.signal);
      activeDownload = null;
      scheduleNextDownload();
    }
  }

  function scheduleNextDownload() {
    runExclusively(runNextDownload);
  }

  /** Queues those of `packs` that are not pending. Rejects with `insufficient_storage` unless the whole queue fits. */
  async function addDownloads(packs) {
    const { freeBytes } = await files.getStorageSpace();
    const pendingPacks = listPendingPacks();
    const newPacks = packs.filter(
      pack => !findPack(pendingPacks, pack.langPair),
    );
    archives.checkStorage([...pendingPacks, ...newPacks], freeBytes);
    const otherDownloads = getDownloads().filter(
      ({ pack }) => !findPack(newPacks, pack.langPair),
    );
    store.setState({
      downloads: [
        ...otherDownloads,
        ...newPacks.map(pack => ({ pack, failure: null })),
      ],
    });
    scheduleNextDownload();
  }

  function cancelDownload(langPair) {
    removeDownload(langPair);
    if (activeDownload?.langPair === langPair) {
      activeDownload.controller.abort();
    }
    scheduleNextDownload();
  }

  function resumeDownloads() {
    for (const { pack } of getDownloads().filter(
      ({ failure }) => failure === 'interrupted',
    )) {
      updateDownload(pack.langPair, { failure: null });
    }
    scheduleNextDownload();
  }

  await Promise.all(listPacks().map(archives.readOffset));
  resumeDownloads();
  deviceStatus.subscribe(resumeDownloads);

  return {
    store,
    progressStore: archives.progressStore,
    listPacks,
    addDownloads,
    cancelDownload,
  };
}
