export const FILES_CONTROLS = { isStorageFull: false };

/** A file system in memory. `contents` maps paths to bytes; `onChange(path, bytes)` gets no bytes for a deletion. */
export function createFakeFiles({ controls, contents = new Map(), onChange }) {
  const fileUris = new WeakMap();

  function listPaths(path) {
    return [...contents.keys()].filter(
      key => key === path || key.startsWith(`${path}/`),
    );
  }

  async function readBytes(path) {
    if (!contents.has(path)) {
      throw new Error(`no such file: ${path}`);
    }
    return contents.get(path);
  }

  async function writeBytes(path, bytes) {
    if (controls.getState().isStorageFull) {
      throw new Error(`no space left on device: ${path}`);
    }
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
      );
    }
    await deletePath(sourcePath);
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
    readText: async path =>
      new TextDecoder('utf-8', { ignoreBOM: true }).decode(
        await readBytes(path),
      ),
    writeText: (path, text) => writeBytes(path, new TextEncoder().encode(text)),
    movePath,
    // Directories are implied by the paths of their files.
    createDirectory: async () => {},
    deletePath,
    // For other fakes only: the native adapter has no byte access.
    readBytes,
    writeBytes,
  };
}
