import { createControls } from '../../../dev/fakes/controls';
import { createFakeFiles } from '../../../dev/fakes/files';
import { createResponseError } from '../../../dev/fakes/network';
import {
  createTestDevice,
  startServices,
} from '../../../dev/testing/createTestDevice';
import { createBlock, MENU_ROUTES } from '../../../dev/testing/scans';

async function startScanner({ routes, ...options } = {}) {
  const contents = new Map();
  const fileControls = createControls();
  const files = createFakeFiles({ controls: fileControls, contents });
  const device = await createTestDevice({
    files,
    routes: { ...MENU_ROUTES, ...routes },
    ...options,
  });
  const { scanner, history, quota } = await startServices(device);
  const image = await scanner.prepareImage(await scanner.pickPhoto());
  return {
    device,
    fileControls,
    files,
    image,
    scanner,
    scanMenu: scanOptions =>
      scanner.scanImage(
        { mode: 'photo', image, source: 'en', target: 'tr' },
        scanOptions,
      ),
    countScans: () => quota.store.getState().imageScansUsed,
    listEntries: async () => (await history.listItems()).items,
    listPaths: directory =>
      [...contents.keys()].filter(path => path.startsWith(directory)),
    listBodies: path =>
      device.requests
        .filter(request => request.path === path)
        .map(request => request.body),
  };
}

describe('preparing an image', () => {
  it('downscales it to 2,048 pixels', async () => {
    const { image } = await startScanner();

    expect(image).toMatchObject({ width: 1536, height: 2048 });
  });

  it('deletes the original file', async () => {
    const { image, listPaths } = await startScanner();

    expect(listPaths('/cache')).toEqual([image.path]);
  });

  it('rejects and deletes a file that is not an image', async () => {
    const { scanner, files } = await startScanner();
    await files.writeText('/cache/notes.jpg', 'plain text');

    await expect(
      scanner.prepareImage('/cache/notes.jpg'),
    ).rejects.toMatchObject({ code: 'image_unreadable' });

    expect(await files.checkExists('/cache/notes.jpg')).toBe(false);
  });

  it('deletes the image of an interrupted scan at the next start', async () => {
    const { device, listPaths } = await startScanner();

    await startServices(device);

    expect(listPaths('/cache')).toEqual([]);
  });
});

describe('scanning', () => {
  it('names both languages in the upload', async () => {
    const { scanMenu, listBodies } = await startScanner();

    await scanMenu();

    expect(listBodies('/ocr')[0].get('languages')).toBe('en,tr');
  });

  it('saves one entry in the direction that the server used', async () => {
    const { scanMenu, listEntries } = await startScanner();

    await scanMenu();

    expect(await listEntries()).toMatchObject([
      {
        mode: 'photo',
        sourceLang: 'tr',
        targetLang: 'en',
        sourceText: 'İmam bayıldı 1.250 TL\nÇay',
        translatedText: 'Stuffed aubergine 1.250 TL\nTea',
      },
    ]);
  });

  it('saves a thumbnail relative to the data directory', async () => {
    const { scanMenu, listPaths } = await startScanner();

    const { entry } = await scanMenu();

    expect(listPaths('/data/thumbnails/')).toEqual([
      `/data/${entry.imageThumbPath}`,
    ]);
  });

  it('sends a page of over 5,000 characters in one batch', async () => {
    const blocks = Array.from({ length: 60 }, (_, index) =>
      createBlock('kelime '.repeat(20), [0, index * 30, 1000, 28]),
    );
    const { scanMenu, listBodies } = await startScanner({
      routes: { '/ocr': () => ({ blocks }) },
    });

    await scanMenu();

    expect(
      listBodies('/translate/batch').map(body => body.texts.length),
    ).toEqual([60]);
  });

  it('does not upload again when a failed translation is retried', async () => {
    const respond = jest
      .fn(MENU_ROUTES['/translate/batch'])
      .mockRejectedValueOnce(createResponseError('overloaded'));
    const { scanMenu, listBodies } = await startScanner({
      routes: { '/translate/batch': respond },
    });
    await expect(scanMenu()).rejects.toMatchObject({ code: 'overloaded' });

    await scanMenu();

    expect(listBodies('/ocr')).toHaveLength(1);
  });

  it('neither charges nor saves an image without text', async () => {
    const { scanMenu, countScans, listEntries } = await startScanner({
      routes: { '/ocr': () => ({ blocks: [] }) },
    });

    await expect(scanMenu()).rejects.toMatchObject({ code: 'no_text' });

    expect(countScans()).toBe(0);
    expect(await listEntries()).toEqual([]);
  });

  it('leaves no thumbnail if it is cancelled while that is written', async () => {
    const { scanMenu, files, listPaths } = await startScanner();
    const controller = new AbortController();
    const { writeBytes } = files;
    files.writeBytes = (path, bytes) => {
      controller.abort();
      return writeBytes(path, bytes);
    };

    await expect(scanMenu({ signal: controller.signal })).rejects.toMatchObject(
      { code: 'cancelled' },
    );

    expect(listPaths('/data')).toEqual([]);
  });

  it('leaves no thumbnail if the entry cannot be saved', async () => {
    const { device, scanMenu, listPaths } = await startScanner();
    device.controls.setState({ isStorageFull: true });

    await scanMenu();

    expect(listPaths('/data')).toEqual([]);
  });

  it('saves the entry if its thumbnail cannot be written', async () => {
    const { fileControls, scanMenu, listEntries } = await startScanner();
    fileControls.setState({ isStorageFull: true });

    await scanMenu();

    expect(await listEntries()).toMatchObject([{ imageThumbPath: null }]);
  });
});

describe('reversing a scan', () => {
  async function reverseMenu() {
    const context = await startScanner();
    return {
      ...context,
      scan: await context.scanner.reverseScan(await context.scanMenu()),
    };
  }

  it('forces the other direction on the same blocks', async () => {
    const { listBodies } = await reverseMenu();

    expect(listBodies('/translate/batch')[1]).toEqual({
      texts: ['İmam bayıldı', '1.250 TL', 'Çay'],
      source: 'en',
      target: 'tr',
      detect: false,
    });
  });

  it('charges no second scan', async () => {
    const { countScans } = await reverseMenu();

    expect(countScans()).toBe(1);
  });

  it('replaces the entry', async () => {
    const { listEntries } = await reverseMenu();

    expect(await listEntries()).toMatchObject([
      { sourceLang: 'en', targetLang: 'tr' },
    ]);
  });

  it('keeps only the thumbnail of the new entry', async () => {
    const { scan, listPaths } = await reverseMenu();

    expect(listPaths('/data')).toEqual([`/data/${scan.entry.imageThumbPath}`]);
  });

  it('restores the first translation on a second reversal, also offline', async () => {
    const { device, scanner, scan, listEntries } = await reverseMenu();
    device.controls.setState({ isAirplaneMode: true });

    await scanner.reverseScan(scan);

    expect(await listEntries()).toMatchObject([
      { translatedText: 'Stuffed aubergine 1.250 TL\nTea' },
    ]);
  });

  it('keeps the previous entry and reports it if the new one cannot be saved', async () => {
    const { device, scanner, scanMenu, listEntries } = await startScanner();
    const scan = await scanMenu();
    const onSaveError = jest.fn();
    device.controls.setState({ isStorageFull: true });

    await scanner.reverseScan(scan, { onSaveError });

    expect(await listEntries()).toMatchObject([{ id: scan.entry.id }]);
    expect(onSaveError).toHaveBeenCalledTimes(1);
  });
});
