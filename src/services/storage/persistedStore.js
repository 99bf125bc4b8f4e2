import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';

const FORMAT_VERSION = 1;

/**
 * Returns `loadStore(key, fields)`, which resolves to a zustand store that saves every change.
 *
 * `fields` maps each property to a valibot schema with a fallback, so a corrupt value resets that property alone.
 */
export function createStoreLoader({ keyValueStorage, onWriteError }) {
  return async function loadStore(key, fields) {
    const storedState = parseStoredState(await keyValueStorage.getItem(key));
    const store = createStore(() => v.parse(v.object(fields), storedState));
    store.subscribe(state => {
      keyValueStorage
        .setItem(key, JSON.stringify({ version: FORMAT_VERSION, state }))
        .catch(onWriteError);
    });
    return store;
  };
}

const STORED_VALUE = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ state: v.looseObject({}) }),
);

function parseStoredState(json) {
  const result = v.safeParse(STORED_VALUE, json);
  return result.success ? result.output.state : {};
}
