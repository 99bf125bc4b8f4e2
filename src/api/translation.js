import { waitForDelay } from '../utils/cancellation';

const MAX_PREPARATION_ATTEMPTS = 90;
const DEFAULT_RETRY_AFTER_SECONDS = 2;

/**
 * @param {import('./schema').TranslateRequest} request
 * @returns {Promise<import('./schema').TranslateResponse>}
 */
export function requestTranslation(apiClient, request, options) {
  return postUntilModelIsReady(apiClient, '/translate', request, options);
}

/**
 * @param {import('./schema').BatchTranslateRequest} request
 * @returns {Promise<import('./schema').BatchTranslateResponse>}
 */
export function requestBatchTranslation(apiClient, request, options) {
  return postUntilModelIsReady(apiClient, '/translate/batch', request, options);
}

/** @returns {Promise<import('./schema').LanguagesResponse>} */
export async function fetchLanguages(apiClient) {
  return (await apiClient.get('/languages')).data;
}

/** Repeats the request while the server installs a model, and calls `onPreparing` before each wait. */
async function postUntilModelIsReady(
  apiClient,
  path,
  body,
  { signal, onPreparing } = {},
) {
  for (let attempt = 1; ; attempt++) {
    try {
      return (await apiClient.post(path, body, { signal })).data;
    } catch (error) {
      if (
        error.code !== 'model_preparing' ||
        attempt === MAX_PREPARATION_ATTEMPTS
      ) {
        throw error;
      }
      onPreparing?.();
      const delaySeconds =
        error.details.retryAfterSeconds ?? DEFAULT_RETRY_AFTER_SECONDS;
      await waitForDelay(delaySeconds * 1000, signal);
    }
  }
}
