import { REQUEST_TIMEOUT_MS } from '../config/api';
import { AppError } from '../utils/AppError';
import { throwIfCancelled } from '../utils/cancellation';

const HTTP_PARTIAL_CONTENT = 206;
// The If-Range condition failed, the URL was superseded, or the archive is shorter than the range.
const CHANGED_ARCHIVE_STATUSES = [200, 404, 416];

/** @returns {Promise<import('./schema').PackResponse[]>} */
export async function fetchPacks(apiClient) {
  return (await apiClient.get('/packs')).data;
}

/**
 * Writes the bytes of the archive of `pack` from `start` up to, but excluding, `end` to `path`.
 *
 * The native file system makes the request, so the bytes never enter JavaScript.
 * Rejects with `pack_changed`, `cancelled` or `network`.
 */
export async function downloadArchiveRange(
  { files, apiUrl, installId },
  pack,
  { start, end, ...options },
) {
  const response = await downloadWithIdleTimeout(files, {
    ...options,
    url: apiUrl.replace(/\/$/, '') + pack.url,
    headers: {
      'X-Install-Id': installId,
      Range: `bytes=${start}-${end - 1}`,
      'If-Range': `"${pack.sha256}"`,
    },
  });
  if (CHANGED_ARCHIVE_STATUSES.includes(response.status)) {
    throw new AppError('pack_changed');
  }
  if (
    response.status !== HTTP_PARTIAL_CONTENT ||
    (await files.getFileSize(options.path)) !== end - start
  ) {
    throw new AppError('network', {
      retryAfterSeconds: Number(response.getHeader('Retry-After')) || null,
    });
  }
}

/** A slow transfer may take any time, but one that receives nothing for `REQUEST_TIMEOUT_MS` fails. */
async function downloadWithIdleTimeout(
  files,
  { signal, onProgress, ...request },
) {
  throwIfCancelled(signal);
  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  let idleTimer = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);
  signal.addEventListener('abort', abortRequest);

  function handleProgress(byteCount) {
    clearTimeout(idleTimer);
    idleTimer = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);
    onProgress(byteCount);
  }

  try {
    return await files.downloadFile({
      ...request,
      signal: controller.signal,
      onProgress: handleProgress,
    });
  } catch (cause) {
    throw new AppError(signal.aborted ? 'cancelled' : 'network', { cause });
  } finally {
    clearTimeout(idleTimer);
    signal.removeEventListener('abort', abortRequest);
  }
}
