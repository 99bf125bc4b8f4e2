import axios from 'axios';

import { REQUEST_TIMEOUT_MS } from '../config/api';
import { AppError } from '../utils/AppError';

const TIMEOUT_CODES = ['ECONNABORTED', 'ETIMEDOUT'];

/** Creates the app's one HTTP client. Every failed request rejects with an `AppError`. */
export function createApiClient({ apiUrl, installId, httpAdapter }) {
  const client = axios.create({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    headers: { 'X-Install-Id': installId },
    adapter: httpAdapter,
  });
  client.interceptors.response.use(undefined, error => {
    throw convertToAppError(error);
  });
  return client;
}

function convertToAppError(error) {
  if (axios.isCancel(error)) {
    return new AppError('cancelled');
  }
  if (!error.response) {
    return new AppError(
      TIMEOUT_CODES.includes(error.code) ? 'timeout' : 'network',
    );
  }
  const { data, headers } = error.response;
  return new AppError(data?.code ?? 'internal_error', {
    retryAfterSeconds: Number(headers['retry-after']) || null,
  });
}
