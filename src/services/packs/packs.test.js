import { startServices } from '../../../dev/testing/createTestDevice';
import { createTestPack, startPackServices } from '../../../dev/testing/packs';

const ALL_RETRIES_MS = 15_000;

let server, device, packs, files;

beforeEach(async () => {
  jest.useRealTimers();
  ({ server, device, packs, files } = await startPackServices());
  jest.useFakeTimers();
});

function advanceTime(durationMs = 0) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

async function downloadPack(langPair, durationMs) {
  await packs.startDownload(server.getPack(langPair));
  await advanceTime(durationMs);
}

async function setControls(state) {
  device.controls.setState(state);
  await advanceTime();
}

async function restartApp() {
  server.downloads.length = 0;
  server.intercept = () => {};
  ({ packs } = await startServices(device));
  await advanceTime();
}

const listInstalled = () =>
  packs.installed.store
    .getState()
    .packs.map(pack => `${pack.langPair} v${pack.version}`);
const listFailures = () =>
  packs.downloadStore.getState().downloads.map(download => download.failure);
const listOffsets = () => server.downloads.map(download => download.start);
const listDownloadDirectories = () =>
  files.listDirectory('/data/packs/downloads');
const listInstalledDirectories = () =>
  files.listDirectory('/data/packs/installed');

describe('downloading', () => {
  it('installs the pack', async () => {
    await downloadPack('tr-en');

    expect(listInstalled()).toEqual(['tr-en v1']);
  });

  it('requests a conditional range of 1 MB with the install ID', async () => {
    await downloadPack('tr-en');

    expect(server.downloads[1].headers).toEqual({
      Range: 'bytes=1000000-1999999',
      'If-Range': `"${server.getPack('tr-en').sha256}"`,
      'X-Install-Id': expect.stringMatching(/^[\da-f-]{36}$/),
    });
  });

  it('deletes the archive after the installation', async () => {
    await downloadPack('tr-en');

    expect(await listDownloadDirectories()).toEqual([]);
  });

  it('installs the base before a pack that requires it', async () => {
    await downloadPack('tr-sv');

    expect(listInstalled()).toEqual(['tr-en v1', 'tr-sv v1']);
  });

  it('does not download an installed base again', async () => {
    await downloadPack('tr-en');

    await downloadPack('tr-sv');

    expect(
      server.downloads.filter(download => download.langPair === 'tr-en'),
    ).toHaveLength(3);
  });

  it('queues a pack once when it is started twice', async () => {
    server.pauseAt(0);

    await Promise.all([downloadPack('tr-en'), downloadPack('tr-en')]);

    expect(packs.downloadStore.getState().downloads).toHaveLength(1);
  });

  it('persists the queue only at the start and the end', async () => {
    const setItem = jest.spyOn(device.adapters.keyValueStorage, 'setItem');

    await downloadPack('tr-en');

    expect(setItem).toHaveBeenCalledTimes(2);
  });

  it('fails and deletes an archive with the wrong SHA-256', async () => {
    await setControls({ isDownloadCorrupt: true });

    await downloadPack('tr-en');

    expect(listFailures()).toEqual(['corrupt']);
    expect(await files.checkExists('/data/packs')).toBe(false);
  });
});

describe('resuming', () => {
  it('fetches only the remaining chunks after a restart', async () => {
    server.pauseAt(1_000_000);
    await downloadPack('tr-en');

    await restartApp();

    expect(listOffsets()).toEqual([1_000_000, 2_000_000]);
    expect(listInstalled()).toEqual(['tr-en v1']);
  });

  it('continues when the connection returns', async () => {
    server.intercept = ({ start }) =>
      start === 0 && device.controls.setState({ isAirplaneMode: true });
    await downloadPack('tr-en', 3_600_000);

    await setControls({ isAirplaneMode: false });

    expect(listOffsets()).toEqual([0, 1_000_000, 2_000_000]);
    expect(listInstalled()).toEqual(['tr-en v1']);
  });

  it('retries a failed chunk', async () => {
    const restoreConnection = server.failAt(1_000_000);
    await downloadPack('tr-en');

    restoreConnection();
    await advanceTime(1000);

    expect(listInstalled()).toEqual(['tr-en v1']);
  });

  it('retries a chunk that receives nothing for 10 s', async () => {
    server.pauseAt(1_000_000);

    await downloadPack('tr-en', 11_000);

    expect(listOffsets()).toEqual([0, 1_000_000, 1_000_000]);
  });

  it('waits as long as Retry-After says', async () => {
    server.intercept = () =>
      new Response('{}', { status: 429, headers: { 'Retry-After': '30' } });

    await downloadPack('tr-en', 29_000);

    expect(listOffsets()).toEqual([0]);
  });

  it('reports an interruption after the last retry', async () => {
    server.failAt(1_000_000);

    await downloadPack('tr-en', ALL_RETRIES_MS);

    expect(listFailures()).toEqual(['interrupted']);
  });

  it('resumes an interrupted download when the app returns to the foreground', async () => {
    const restoreConnection = server.failAt(1_000_000);
    await setControls({ isForeground: false });
    await downloadPack('tr-en', ALL_RETRIES_MS);
    restoreConnection();

    await setControls({ isForeground: true });

    expect(listInstalled()).toEqual(['tr-en v1']);
  });

  it.each([
    ['an error body', 503],
    ['a response that ignores the range', 200],
    ['a truncated chunk', 206],
  ])('does not append %s', async (_description, status) => {
    server.intercept = ({ start }) =>
      start === 1_000_000 && new Response('unexpected', { status });
    await downloadPack('tr-en', ALL_RETRIES_MS);

    await restartApp();

    expect(listOffsets()).toEqual([1_000_000, 2_000_000]);
  });

  it('installs a complete archive after a restart without a connection', async () => {
    jest.spyOn(files, 'movePath').mockReturnValueOnce(new Promise(() => {}));
    await downloadPack('tr-en');
    await setControls({ isAirplaneMode: true });

    await restartApp();

    expect(listInstalled()).toEqual(['tr-en v1']);
  });

  it('starts over when the archive is superseded', async () => {
    const resume = server.pauseAt(1_000_000);
    await downloadPack('tr-en');

    server.packs = [createTestPack('tr-en', { version: 2 })];
    resume();
    await advanceTime();

    expect(listOffsets()).toEqual([0, 1_000_000, 0, 1_000_000, 2_000_000]);
    expect(listInstalled()).toEqual(['tr-en v2']);
  });

  it('fails when the server no longer lists the pack', async () => {
    server.intercept = () => (server.packs = []);

    await downloadPack('tr-en');

    expect(listFailures()).toEqual(['unavailable']);
  });
});

describe('cancelling', () => {
  it('deletes the partial archive', async () => {
    server.pauseAt(1_000_000);
    await downloadPack('tr-en');

    packs.cancelDownload('tr-en');
    await advanceTime();

    expect(await listDownloadDirectories()).toEqual([]);
  });

  it('also cancels the downloads that wait for the base', async () => {
    server.pauseAt(1_000_000);
    await downloadPack('tr-sv');

    packs.cancelDownload('tr-en');

    expect(packs.downloadStore.getState().downloads).toEqual([]);
  });

  it('installs nothing when cancelled during the extraction', async () => {
    jest
      .spyOn(files, 'extractArchive')
      .mockImplementation(async () => packs.cancelDownload('tr-en'));

    await downloadPack('tr-en');

    expect(await files.checkExists('/data/packs')).toBe(false);
  });

  it('completes a download that is started again at once', async () => {
    const resume = server.pauseAt(1_000_000);
    await downloadPack('tr-en');

    packs.cancelDownload('tr-en');
    resume();
    await downloadPack('tr-en');

    expect(listInstalled()).toEqual(['tr-en v1']);
  });
});

describe('storage', () => {
  it('requires space for both archives and their extracted files', async () => {
    await setControls({ storageMegabytes: 10 });

    await expect(downloadPack('tr-sv')).rejects.toMatchObject({
      code: 'insufficient_storage',
      details: { requiredBytes: 10_000_280, freeBytes: 10_000_000 },
    });
    expect(server.downloads).toEqual([]);
  });

  it('counts only the missing part of a partial archive', async () => {
    await setControls({ storageMegabytes: 5.1 });
    const restoreConnection = server.failAt(2_000_000);
    await downloadPack('tr-en', ALL_RETRIES_MS);
    restoreConnection();

    await downloadPack('tr-en');

    expect(listInstalled()).toEqual(['tr-en v1']);
  });

  it.each([
    ['the download', 1_000_000, 1.5],
    ['the extraction', 2_000_000, 4],
  ])(
    'leaves no files when the disk fills during %s',
    async (_phase, offset, storageMegabytes) => {
      server.intercept = ({ start }) =>
        start === offset && device.controls.setState({ storageMegabytes });

      await downloadPack('tr-en', ALL_RETRIES_MS);

      expect(listFailures()).toEqual(['storage']);
      expect(await files.checkExists('/data/packs')).toBe(false);
    },
  );
});

describe('with an installed pack', () => {
  beforeEach(async () => {
    await downloadPack('tr-en');
    server.packs = [createTestPack('tr-en', { version: 2 })];
  });

  it('lists it after a restart', async () => {
    await restartApp();

    expect(listInstalled()).toEqual(['tr-en v1']);
  });

  it('replaces its files with those of an update', async () => {
    await downloadPack('tr-en');

    expect(await listInstalledDirectories()).toEqual([
      server.getPack('tr-en').sha256,
    ]);
  });

  it('keeps it when its update is corrupt', async () => {
    await setControls({ isDownloadCorrupt: true });
    await downloadPack('tr-en');

    await restartApp();

    expect(listInstalled()).toEqual(['tr-en v1']);
  });

  it('keeps only the later version when the app ends right after the rename', async () => {
    const { movePath } = files;
    jest
      .spyOn(files, 'movePath')
      .mockImplementationOnce(
        (...paths) => new Promise(() => movePath(...paths)),
      );
    await downloadPack('tr-en');

    await restartApp();

    expect(listInstalled()).toEqual(['tr-en v2']);
    expect(await listInstalledDirectories()).toHaveLength(1);
  });

  it('deletes its files and its running update', async () => {
    server.pauseAt(1_000_000);
    await downloadPack('tr-en');

    await packs.deletePack('tr-en');
    await advanceTime();

    expect(await files.checkExists('/data/packs')).toBe(false);
  });

  it('completes an interrupted deletion at the next start', async () => {
    const [name] = await listInstalledDirectories();
    await files.deletePath(`/data/packs/installed/${name}/pack.json`);

    await restartApp();

    expect(await listInstalledDirectories()).toEqual([]);
  });

  it('starts without it when its record is unreadable', async () => {
    const [name] = await listInstalledDirectories();
    await files.writeText(`/data/packs/installed/${name}/pack.json`, '{');

    await restartApp();

    expect(listInstalled()).toEqual([]);
  });
});
