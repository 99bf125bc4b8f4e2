import uuid from 'react-native-uuid';
import { createStore } from 'zustand/vanilla';

import { downloadArchiveRange } from '../../api/packs';
import { AppError } from '../../utils/AppError';
import { waitForDelay } from '../../utils/cancellation';

const CHUNK_SIZE_BYTES = 1_000_000;
const RETRY_DELAYS_SECONDS = [1, 2, 4, 8];

/**
 * The archives that are being downloaded. A partial archive's size is its resume offset, so no progress is persisted.
 *
 * `progressStore` maps an archive's SHA-256 to the number of bytes received.
 */
export function createArchives({ files, apiUrl, installId, deviceStatus }) {
  const rootDirectory = `${files.dataDirectory}/packs/downloads`;
  const getDirectory = sha256 => `${rootDirectory}/${sha256}`;
  const getArchivePath = pack => `${getDirectory(pack.sha256)}/archive.zip`;
  const progressStore = createStore(() => ({}));
  const getMissingBytes = pack =>
    pack.sizeBytes - (progressStore.getState()[pack.sha256] ?? 0);

  async function readOffset(pack) {
    const offset = await files.getFileSize(getArchivePath(pack));
    progressStore.setState({ [pack.sha256]: offset });
    return offset;
  }

  /** Throws `insufficient_storage` unless the rest of the archives of `packs` and their extracted files fit. */
  function checkStorage(packs, freeBytes) {
    const requiredBytes = packs.reduce(
      (sum, pack) => sum + getMissingBytes(pack) + pack.installedSizeBytes,
      0,
    );
    if (requiredBytes > freeBytes) {
      throw new AppError('insufficient_storage', { requiredBytes, freeBytes });
    }
  }

  async function appendChunk(pack, start, signal) {
    checkStorage([pack], (await files.getStorageSpace()).freeBytes);
    // An aborted request can still write its file, so no two requests share a path.
    const path = `${getDirectory(pack.sha256)}/${uuid.v4()}.chunk`;
    try {
      await downloadArchiveRange({ files, apiUrl, installId }, pack, {
        start,
        end: Math.min(start + CHUNK_SIZE_BYTES, pack.sizeBytes),
        path,
        signal,
        onProgress: byteCount =>
          progressStore.setState({ [pack.sha256]: start + byteCount }),
      });
      await files.appendFile(path, getArchivePath(pack));
    } finally {
      await files.deletePath(path);
    }
  }

  async function runWithRetries(task, signal) {
    for (const delaySeconds of RETRY_DELAYS_SECONDS) {
      try {
        return await task();
      } catch (error) {
        if (error.code !== 'network' || !deviceStatus.getState().isOnline) {
          throw error;
        }
        await waitForDelay(
          (error.details.retryAfterSeconds ?? delaySeconds) * 1000,
          signal,
        );
      }
    }
    return task();
  }

  /** Downloads the missing chunks of the archive, verifies it, and returns its path. */
  async function downloadArchive(pack, signal) {
    await files.createDirectory(getDirectory(pack.sha256));
    for (
      let offset = await readOffset(pack);
      offset < pack.sizeBytes;
      offset = await readOffset(pack)
    ) {
      await runWithRetries(() => appendChunk(pack, offset, signal), signal);
    }
    if ((await files.computeSha256(getArchivePath(pack))) !== pack.sha256) {
      throw new AppError('pack_corrupt');
    }
    return getArchivePath(pack);
  }

  async function deleteArchive(sha256) {
    progressStore.setState({ [sha256]: 0 });
    await files.deletePath(getDirectory(sha256));
  }

  async function deleteArchivesExcept(packs) {
    const hashes = await files.listDirectory(rootDirectory);
    const unusedHashes = hashes.filter(
      sha256 => !packs.some(pack => pack.sha256 === sha256),
    );
    // The next call repeats a deletion that failed.
    await Promise.allSettled(unusedHashes.map(deleteArchive));
  }

  return {
    progressStore,
    isComplete: pack => getMissingBytes(pack) <= 0,
    readOffset,
    checkStorage,
    downloadArchive,
    deleteArchivesExcept,
  };
}
