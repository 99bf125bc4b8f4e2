import axios from 'axios';

import { createFakeAdapters } from '../fakes/createFakeAdapters';
import { createBrowserImaging } from './browserImaging';
import { openBrowserStorage } from './browserStorage';
import { controls, recordEvent } from './sharedState';

export async function createBrowserAdapters() {
  const environment = {
    ...(await openBrowserStorage(controls)),
    // Vite forwards this path to the server.
    apiUrl: `${location.origin}/api`,
    controls,
    createWebSocket: url => new WebSocket(url),
    httpAdapter: axios.getAdapter('xhr'),
    recordEvent,
  };
  return {
    ...createFakeAdapters(environment),
    ...createBrowserImaging(environment),
  };
}
