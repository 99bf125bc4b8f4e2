import { API_URL } from './src/config/api';
import { createNativeAdapters } from './src/native/createNativeAdapters';
import { registerApp } from './src/native/registerApp';
import { createUnavailableBilling } from './src/services/billing';

registerApp({
  ...createNativeAdapters(),
  apiUrl: API_URL,
  billing: createUnavailableBilling(),
});
