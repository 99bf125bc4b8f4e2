import { Dirs, FileSystem } from 'react-native-file-access';

export function createFiles() {
  return {
    // iOS moves this directory when the app is updated, so stored paths are relative to it.
    dataDirectory: `${Dirs.LibraryDir ?? Dirs.DocumentDir}/lisan`,
    cacheDirectory: Dirs.CacheDir,
    getFileUri: path => `file://${path}`,
    checkExists: path => FileSystem.exists(path),
    readText: path => FileSystem.readFile(path),
    writeText: (path, text) => FileSystem.writeFile(path, text),
    movePath: (sourcePath, targetPath) => FileSystem.mv(sourcePath, targetPath),
    computeSha256: path => FileSystem.hash(path, 'SHA-256'),
    // Fails on an existing file. Android creates only the subdirectories that have their own entry in the archive.
    extractArchive: (archivePath, targetDirectory) =>
      FileSystem.unzip(archivePath, targetDirectory),
    getFileSize,
    appendFile,
    downloadFile,

    /** Creates `path` and its parents, unless it exists. */
    async createDirectory(path) {
      if (!(await FileSystem.exists(path))) {
        await FileSystem.mkdir(path);
      }
    },

    /** Deletes a file or a directory tree, if it exists. */
    async deletePath(path) {
      if (await FileSystem.exists(path)) {
        await FileSystem.unlink(path);
      }
    },

    /** Returns the names of the entries in `path`, or none if it does not exist. */
    async listDirectory(path) {
      return (await FileSystem.exists(path)) ? FileSystem.ls(path) : [];
    },

    async getStorageSpace() {
      const space = await FileSystem.df();
      return {
        freeBytes: space.internal_free,
        totalBytes: space.internal_total,
      };
    },
  };
}

/** Returns the size in bytes, or 0 if `path` does not exist. */
async function getFileSize(path) {
  return (await FileSystem.exists(path))
    ? (await FileSystem.stat(path)).size
    : 0;
}

/** Appends the content of `sourcePath` to `targetPath`, which is created if absent. */
async function appendFile(sourcePath, targetPath) {
  const expectedSize =
    (await getFileSize(targetPath)) + (await getFileSize(sourcePath));
  await FileSystem.concatFiles(sourcePath, targetPath);
  // On iOS, concatFiles ignores write errors such as a full disk.
  const actualSize = await getFileSize(targetPath);
  if (actualSize !== expectedSize) {
    throw new Error(
      `${targetPath} has ${actualSize} bytes after the append, expected ${expectedSize}`,
    );
  }
}

/**
 * Writes the response body to `path`, whatever its status, and resolves to `{ status, getHeader }`.
 * `onProgress` receives the number of bytes read. The library sets no timeout on Android.
 */
function downloadFile({ url, headers, path, signal, onProgress }) {
  return new Promise((resolve, reject) => {
    const request = FileSystem.fetchManaged(url, { headers, path }, byteCount =>
      // Android ignores a cancellation that precedes the start of the request, so it is repeated.
      signal.aborted ? request.cancel() : onProgress(byteCount),
    );
    request.result.then(resolve, reject);
    signal.addEventListener('abort', () => {
      request.cancel();
      reject(new Error(`the download of ${url} was aborted`));
    });
  });
}
