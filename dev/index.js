import { API_URL } from '../src/config/api';
import { createNativeAdapters } from '../src/native/createNativeAdapters';
import { registerApp } from '../src/native/registerApp';
import { createPhoneBilling } from './phoneBilling';

// A simulator shares the computer's loopback address, and `npm run android` forwards the port.
const DEV_API_URL = 'http://localhost:8000';

const adapters = createNativeAdapters();

registerApp({
  ...adapters,
  apiUrl: API_URL ?? DEV_API_URL,
  billing: createPhoneBilling(adapters),
});
