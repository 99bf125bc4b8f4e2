/** Babel replaces this with the value of the build's environment variable. */
export const API_URL = process.env.LISAN_API_URL;

export const REQUEST_TIMEOUT_MS = 10_000;
export const OCR_TIMEOUT_MS = 30_000;
