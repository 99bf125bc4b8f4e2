/** `values` has the `get` and `set` methods of a Map, which may be asynchronous. */
export function createFakeKeyValueStorage({ controls, values }) {
  return {
    getItem: async key => (await values.get(key)) ?? null,
    async setItem(key, value) {
      if (controls.getState().isStorageFull) {
        throw new Error('database or disk is full');
      }
      await values.set(key, value);
    },
  };
}

/** Converts `{ key: state }` to the `[key, value]` entries that the app's persisted stores read. */
export function serializeStores(stores) {
  return Object.entries(stores).map(([key, state]) => [
    key,
    typeof state === 'string' ? state : JSON.stringify({ version: 1, state }),
  ]);
}
