import { unzipSync } from 'fflate';

import { createFakeFileDownload, FILE_DOWNLOAD_CONTROLS } from './fileDownload';

const TOTAL_STORAGE_BYTES = 64e9;

/** `storageMegabytes` is the space for the app's files, including those that it has already written. */
export const FILES_CONTROLS = {
  isStorageFull: false,
  storageMegabytes: 18_400,
  ...FILE_DOWNLOAD_CONTROLS,
};

/**
 * A file system in memory. `contents` maps paths to bytes; `onChange(path, bytes)` gets no bytes for a deletion.
 * `fetchFile` has the interface of `fetch`, and `computeDigest(bytes)` returns the bytes of a SHA-256 hash.
 */
export function createFakeFiles({
  controls,
  contents = new Map(),
  onChange,
  fetchFile,
  computeDigest,
}) {
  const fileUris = new WeakMap();
  // Only `extractArchive` needs these. For every other method, the paths of files imply their directories.
  const createdDirectories = new Set();

  function listPaths(path) {
    return [...contents.keys()].filter(
      key => key === path || key.startsWith(`${path}/`),
    );
  }

  function getFreeBytes() {
    const { isStorageFull, storageMegabytes } = controls.getState();
    const usedBytes = [...contents.values()].reduce(
      (sum, bytes) => sum + bytes.length,
      0,
    );
    return isStorageFull ? 0 : Math.max(storageMegabytes * 1e6 - usedBytes, 0);
  }

  function checkFreeSpace(path, byteCount) {
    if (controls.getState().isStorageFull || byteCount > getFreeBytes()) {
      throw new Error(`no space left on device: ${path}`);
    }
  }

  async function readBytes(path) {
    if (!contents.has(path)) {
      throw new Error(`no such file: ${path}`);
    }
    return contents.get(path);
  }

  async function writeBytes(path, bytes, addedByteCount = bytes.length) {
    checkFreeSpace(path, addedByteCount);
    contents.set(path, bytes);
    await onChange?.(path, bytes);
  }

  async function deletePath(path) {
    for (const filePath of listPaths(path)) {
      contents.delete(filePath);
      await onChange?.(filePath);
    }
  }

  async function movePath(sourcePath, targetPath) {
    for (const filePath of listPaths(sourcePath)) {
      await writeBytes(
        targetPath + filePath.slice(sourcePath.length),
        contents.get(filePath),
        0,
      );
    }
    await deletePath(sourcePath);
  }

  async function appendFile(sourcePath, targetPath) {
    const prefix = contents.get(targetPath) ?? [];
    const suffix = await readBytes(sourcePath);
    const bytes = new Uint8Array(prefix.length + suffix.length);
    bytes.set(prefix);
    bytes.set(suffix, prefix.length);
    await writeBytes(targetPath, bytes, suffix.length);
  }

  /** Like Android, neither overwrites a file nor creates its subdirectory. */
  async function extractArchive(archivePath, targetDirectory) {
    createdDirectories.add(targetDirectory);
    for (const [name, bytes] of Object.entries(
      unzipSync(await readBytes(archivePath)),
    )) {
      const path = `${targetDirectory}/${name}`;
      if (
        contents.has(path) ||
        !createdDirectories.has(path.slice(0, path.lastIndexOf('/')))
      ) {
        throw new Error(`the file exists or its directory does not: ${path}`);
      }
      await writeBytes(path, bytes);
    }
  }

  function getFileUri(path) {
    const bytes = contents.get(path);
    if (bytes && !fileUris.has(bytes)) {
      fileUris.set(bytes, URL.createObjectURL(new Blob([bytes])));
    }
    return fileUris.get(bytes);
  }

  return {
    dataDirectory: '/data',
    cacheDirectory: '/cache',
    getFileUri,
    checkExists: async path => listPaths(path).length > 0,
    getFileSize: async path => contents.get(path)?.length ?? 0,
    getStorageSpace: async () => ({
      freeBytes: getFreeBytes(),
      totalBytes: TOTAL_STORAGE_BYTES,
    }),
    listDirectory: async path => [
      ...new Set(
        listPaths(path).map(key => key.slice(path.length + 1).split('/')[0]),
      ),
    ],
    readText: async path =>
      new TextDecoder('utf-8', { ignoreBOM: true }).decode(
        await readBytes(path),
      ),
    writeText: (path, text) => writeBytes(path, new TextEncoder().encode(text)),
    movePath,
    appendFile,
    extractArchive,
    deletePath,
    downloadFile: createFakeFileDownload({ controls, fetchFile, writeBytes }),

    async createDirectory(path) {
      createdDirectories.add(path);
    },

    async computeSha256(path) {
      const digest = new Uint8Array(await computeDigest(await readBytes(path)));
      return Array.from(digest, byte =>
        byte.toString(16).padStart(2, '0'),
      ).join('');
    },

    // For other fakes only: the native adapter has no byte access.
    readBytes,
    writeBytes,
  };
}
