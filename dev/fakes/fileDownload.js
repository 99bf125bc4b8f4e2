import { waitForDelay } from '../../src/utils/cancellation';

export const FILE_DOWNLOAD_CONTROLS = {
  downloadDelayMs: 0,
  isDownloadCorrupt: false,
};

/** Returns the `downloadFile` method of the fake file system. `fetchFile` has the interface of `fetch`. */
export function createFakeFileDownload({ controls, fetchFile, writeBytes }) {
  return async function downloadFile({
    url,
    headers,
    path,
    signal,
    onProgress,
  }) {
    const { downloadDelayMs } = controls.getState();
    if (downloadDelayMs > 0) {
      await waitForDelay(downloadDelayMs, signal);
    }
    const { isAirplaneMode, serverFault, isDownloadCorrupt } =
      controls.getState();
    if (isAirplaneMode || serverFault !== 'none') {
      throw new Error(`failed to fetch ${url}`);
    }
    const response = await fetchFile(url, {
      headers,
      signal,
      cache: 'no-store',
    });
    const bytes = new Uint8Array(await response.arrayBuffer());
    onProgress(bytes.length);
    await writeBytes(path, isDownloadCorrupt ? bytes.reverse() : bytes);
    return {
      status: response.status,
      getHeader: name => response.headers.get(name),
    };
  };
}
