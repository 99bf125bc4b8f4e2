import { OCR_TIMEOUT_MS } from '../config/api';

/**
 * @param {{ imagePart: unknown, languages: string[] }} request `imagePart` is a file value for `FormData`.
 * @returns {Promise<import('./schema').OcrResponse>}
 */
export async function requestTextRecognition(
  apiClient,
  { imagePart, languages },
  { signal },
) {
  const form = new FormData();
  form.append('image', imagePart);
  form.append('languages', languages.join(','));
  const response = await apiClient.post('/ocr', form, {
    signal,
    timeout: OCR_TIMEOUT_MS,
  });
  return response.data;
}
