import * as idb from 'idb-keyval';
import initSqlJs from 'sql.js';
import sqlWasmUrl from 'sql.js/dist/sql-wasm.wasm?url';

import { createFakeDatabase } from '../fakes/database';
import { createFakeFiles } from '../fakes/files';
import { createFakeKeyValueStorage } from '../fakes/keyValueStorage';

const KEY_PREFIX = 'app/';
const DATABASE_KEY = 'database';
const fileStore = idb.createStore('lisan-files', 'files');

/** Opens the app's three stores on the browser's storage, so that data survives a reload. */
export async function openBrowserStorage(controls) {
  return {
    database: createFakeDatabase({
      controls,
      sqlJs: await initSqlJs({ locateFile: () => sqlWasmUrl }),
      bytes: await idb.get(DATABASE_KEY),
      onWrite: exportBytes => idb.set(DATABASE_KEY, exportBytes()),
    }),
    files: createFakeFiles({
      controls,
      fetchFile: fetch,
      computeDigest: bytes => crypto.subtle.digest('SHA-256', bytes),
      contents: new Map(await idb.entries(fileStore)),
      onChange: (path, bytes) =>
        bytes ? idb.set(path, bytes, fileStore) : idb.del(path, fileStore),
    }),
    keyValueStorage: createFakeKeyValueStorage({
      controls,
      values: {
        get: key => localStorage.getItem(KEY_PREFIX + key),
        set: (key, value) => localStorage.setItem(KEY_PREFIX + key, value),
      },
    }),
  };
}

/** Deletes what an uninstall deletes. The device's state and the store's purchases remain. */
export async function clearBrowserStorage() {
  Object.keys(localStorage)
    .filter(key => key.startsWith(KEY_PREFIX))
    .forEach(key => localStorage.removeItem(key));
  await Promise.all([idb.clear(), idb.clear(fileStore)]);
}
