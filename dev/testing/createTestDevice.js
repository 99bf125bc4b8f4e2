import { createHash } from 'node:crypto';

import initSqlJs from 'sql.js';

import { createI18n } from '../../src/i18n/createI18n';
import { createServices } from '../../src/services/createServices';
import { createControls } from '../fakes/controls';
import { createFakeAdapters } from '../fakes/createFakeAdapters';
import { createFakeDatabase } from '../fakes/database';
import { createFakeFiles } from '../fakes/files';
import {
  createFakeKeyValueStorage,
  serializeStores,
} from '../fakes/keyValueStorage';
import { createResponseError } from '../fakes/network';

/**
 * Creates a simulated phone in memory, past onboarding unless `stores.settings` says otherwise.
 *
 * `routes` maps an API path to `(body, config) => responseBody`, which may throw `createResponseError(code)`.
 * `fetchFile` answers the file system's downloads.
 * The result lists the `requests` that reached the API and the `events` that left the app.
 */
export async function createTestDevice({
  controls: controlOverrides,
  stores = {},
  routes = {},
  fetchFile,
  ...environment
} = {}) {
  const controls = createControls(controlOverrides);
  const storedValues = new Map(
    serializeStores({ settings: { isOnboarded: true }, ...stores }),
  );
  const events = [];
  const requests = [];

  async function httpAdapter(config) {
    const body =
      typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
    requests.push({ path: config.url, body });
    if (!routes[config.url]) {
      throw createResponseError('not_found');
    }
    return {
      status: 200,
      headers: {},
      config,
      data: await routes[config.url](body, config),
    };
  }

  const adapters = createFakeAdapters({
    apiUrl: 'http://127.0.0.1',
    controls,
    database: createFakeDatabase({ sqlJs: await initSqlJs(), controls }),
    files: createFakeFiles({
      controls,
      fetchFile,
      computeDigest: bytes => createHash('sha256').update(bytes).digest(),
    }),
    httpAdapter,
    keyValueStorage: createFakeKeyValueStorage({
      controls,
      values: storedValues,
    }),
    recordEvent: (type, details) => events.push({ type, ...details }),
    ...environment,
  });
  return { adapters, controls, events, requests, storedValues };
}

/** Starts the services without React. A second call with the same `device` simulates a restart. */
export function startServices(device) {
  const showError = message =>
    device.events.push({ type: 'showError', message });
  return createServices(device.adapters, {
    i18n: createI18n(device.adapters.device),
    showError,
  });
}
