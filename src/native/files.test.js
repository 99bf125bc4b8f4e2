import { FileSystem } from 'react-native-file-access';

import { createFiles } from './files';

jest.mock('react-native-file-access', () => ({
  Dirs: { DocumentDir: '/files', CacheDir: '/cache' },
  FileSystem: Object.fromEntries(
    [
      'concatFiles',
      'df',
      'exists',
      'fetchManaged',
      'hash',
      'ls',
      'mkdir',
      'stat',
      'unlink',
    ].map(name => [name, jest.fn()]),
  ),
}));

const files = createFiles();
let sizesByPath;

beforeEach(() => {
  jest.resetAllMocks();
  sizesByPath = {};
  FileSystem.exists.mockImplementation(async path => path in sizesByPath);
  FileSystem.stat.mockImplementation(async path => ({
    size: sizesByPath[path],
  }));
});

it('keeps its data in the document directory on Android, which has no library directory', () => {
  expect(files.dataDirectory).toBe('/files/lisan');
});

it('does not create an existing directory, which Android rejects', async () => {
  sizesByPath['/packs'] = 0;

  await files.createDirectory('/packs');

  expect(FileSystem.mkdir).not.toHaveBeenCalled();
});

it('does not delete a missing path, which both platforms reject', async () => {
  await files.deletePath('/missing');

  expect(FileSystem.unlink).not.toHaveBeenCalled();
});

it('lists no entries for a missing directory', async () => {
  expect(await files.listDirectory('/missing')).toEqual([]);
});

it('reports size 0 for a missing file', async () => {
  expect(await files.getFileSize('/missing')).toBe(0);
});

it('reports the space of the internal storage', async () => {
  FileSystem.df.mockResolvedValue({
    internal_free: 1,
    internal_total: 2,
    external_free: 3,
    external_total: 4,
  });

  expect(await files.getStorageSpace()).toEqual({
    freeBytes: 1,
    totalBytes: 2,
  });
});

it('hashes with SHA-256', async () => {
  await files.computeSha256('/archive');

  expect(FileSystem.hash).toHaveBeenCalledWith('/archive', 'SHA-256');
});

describe('appendFile', () => {
  beforeEach(() => {
    sizesByPath = { '/chunk': 10, '/archive': 20 };
  });

  it('appends the source to the target', async () => {
    FileSystem.concatFiles.mockImplementation(
      async (source, target) => (sizesByPath[target] += sizesByPath[source]),
    );

    await files.appendFile('/chunk', '/archive');

    expect(sizesByPath).toEqual({ '/chunk': 10, '/archive': 30 });
  });

  it('rejects when iOS reports bytes that it did not write', async () => {
    FileSystem.concatFiles.mockResolvedValue(10);

    await expect(files.appendFile('/chunk', '/archive')).rejects.toThrow(
      'has 20 bytes after the append, expected 30',
    );
  });
});

describe('downloadFile', () => {
  function startDownload(result) {
    const cancel = jest.fn();
    const controller = new AbortController();
    FileSystem.fetchManaged.mockReturnValue({ cancel, result });
    const download = files.downloadFile({
      url: 'http://127.0.0.1/a.zip',
      headers: { Range: 'bytes=0-9' },
      path: '/chunk',
      signal: controller.signal,
      onProgress: jest.fn(),
    });
    return {
      download,
      cancel,
      controller,
      emitProgress: FileSystem.fetchManaged.mock.calls[0][2],
    };
  }

  it('passes the headers and the target path', async () => {
    await startDownload(Promise.resolve({ status: 206 })).download;

    expect(FileSystem.fetchManaged).toHaveBeenCalledWith(
      'http://127.0.0.1/a.zip',
      { headers: { Range: 'bytes=0-9' }, path: '/chunk' },
      expect.any(Function),
    );
  });

  it('rejects on abort without waiting for the library', async () => {
    const { download, controller } = startDownload(new Promise(() => {}));

    controller.abort();

    await expect(download).rejects.toThrow('was aborted');
  });

  it('cancels again when an aborted request still receives bytes', async () => {
    const { download, cancel, controller, emitProgress } = startDownload(
      new Promise(() => {}),
    );
    controller.abort();
    await Promise.allSettled([download]);

    emitProgress(5, 10, false);

    expect(cancel).toHaveBeenCalledTimes(2);
  });
});
