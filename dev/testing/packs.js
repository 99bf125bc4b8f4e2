import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { strToU8, zipSync } from 'fflate';

import { createTestDevice, startServices } from './createTestDevice';
import { readDeviceFiles } from './models';

/**
 * Returns a pack as `GET /packs` lists it, with the bytes of its `archive`.
 * Unless `files` are given, it holds no usable model, extracts to 2.5 MB, and takes three chunks.
 */
export function createTestPack(
  langPair,
  {
    version = 1,
    files = createPlaceholderFiles(langPair, version),
    ...fields
  } = {},
) {
  const archive = zipSync(files, { level: 0, mtime: new Date(2027, 0, 1) });
  const sha256 = createHash('sha256').update(archive).digest('hex');
  return {
    langPair,
    version,
    formatVersion: 1,
    requiredLangPair: langPair === 'tr-en' ? null : 'tr-en',
    sizeBytes: archive.length,
    installedSizeBytes: Object.values(files).reduce(
      (sum, bytes) => sum + bytes.length,
      0,
    ),
    url: `/packs/${langPair}/${sha256}.zip`,
    sha256,
    archive,
    ...fields,
  };
}

/** Returns a pack with the real models of `directions`. */
export function createRealPack(langPair, directions, extraFiles) {
  const entries = directions.flatMap(direction =>
    Object.entries(readDeviceFiles(direction)).map(([name, bytes]) => [
      `${direction}/${name}`,
      bytes,
    ]),
  );
  return createTestPack(langPair, {
    files: { ...Object.fromEntries(entries), ...extraFiles },
  });
}

export function createRealBasePack() {
  return createRealPack('tr-en', ['en-tr', 'tr-en'], {
    'turkish_diacritics.json': new Uint8Array(
      readFileSync('server/lisan/data/turkish_diacritics.json'),
    ),
  });
}

function createPlaceholderFiles(langPair, version) {
  const direction = langPair === 'tr-en' ? langPair : `${langPair.slice(3)}-en`;
  const bytes = new Uint8Array(2_500_000);
  bytes.set(strToU8(`version ${version}`));
  return { [`${direction}/vocabulary.json`]: bytes };
}

/**
 * Serves `packs`, which a test may replace. `downloads` lists the archive requests.
 * `intercept(download)` runs before each one, and may throw, wait, or return a Response.
 */
export function createPackServer(
  packs = [createTestPack('tr-en'), createTestPack('tr-sv')],
) {
  async function fetchFile(url, { headers, signal }) {
    const { pathname } = new URL(url);
    const [start, end] = headers.Range.match(/\d+/g).map(Number);
    const download = { langPair: pathname.split('/')[2], start, headers };
    server.downloads.push(download);
    const abortion = new Promise((_resolve, reject) =>
      signal.addEventListener('abort', () =>
        reject(new Error('the request was aborted')),
      ),
    );
    const interceptedResponse = await Promise.race([
      server.intercept(download),
      abortion,
    ]);
    if (interceptedResponse instanceof Response) {
      return interceptedResponse;
    }
    const pack = server.packs.find(candidate => candidate.url === pathname);
    return pack
      ? new Response(pack.archive.slice(start, end + 1), { status: 206 })
      : new Response('{"code":"pack_not_found"}', { status: 404 });
  }

  const listPacks = () => server.packs.map(({ archive, ...pack }) => pack);
  const server = {
    packs,
    downloads: [],
    intercept: () => {},
    getPack: langPair => listPacks().find(pack => pack.langPair === langPair),
    deviceOptions: { routes: { '/packs': listPacks }, fetchFile },

    /** Leaves the requests at `offset` unanswered until the returned function is called. */
    pauseAt(offset) {
      let resume;
      const resumption = new Promise(resolve => (resume = resolve));
      server.intercept = ({ start }) => start === offset && resumption;
      return resume;
    },

    /** Fails the requests at `offset` until the returned function is called. */
    failAt(offset) {
      server.intercept = ({ start }) =>
        start === offset && Promise.reject(new Error('connection reset'));
      return () => (server.intercept = () => {});
    },
  };
  return server;
}

/** Starts the services of a premium user, on a device that downloads from `server`. */
export async function startPackServices({
  server = createPackServer(),
  controls,
} = {}) {
  const device = await createTestDevice({
    ...server.deviceOptions,
    controls: { subscription: 'active', ...controls },
  });
  return { ...(await startServices(device)), server, device };
}
