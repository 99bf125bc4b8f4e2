import uuid from 'react-native-uuid';

import { requestTranslation } from '../api/translation';
import { AppError } from '../utils/AppError';
import { throwIfCancelled } from '../utils/cancellation';

const IMAGE_MODES = ['camera', 'photo'];

export function createTranslator({
  apiClient,
  offlineTranslator,
  deviceStatus,
  quota,
  history,
  onSaveError,
}) {
  /**
   * The one path of every mode: checks the quota, calls `translate`, charges on success and saves to History.
   *
   * `translate` resolves to the language and text fields of a History entry. The complete entry is returned,
   * even if it could not be saved.
   */
  async function runTranslation({ mode, signal }, translate) {
    const kind = IMAGE_MODES.includes(mode) ? 'scans' : 'translations';
    const fields = await quota.runMetered({ kind, signal }, async () => {
      const result = await translate();
      throwIfCancelled(signal);
      return result;
    });
    const entry = { ...createBlankEntry(mode), ...fields };
    await history.addEntry(entry).catch(onSaveError);
    return entry;
  }

  async function translateOnline(
    { text, source, target, detect = false },
    options,
  ) {
    const response = await requestTranslation(
      apiClient,
      { text, source, target, detect },
      options,
    );
    const { translatedText, detectedLang = null, glossaryId = null } = response;
    return {
      sourceLang: detectedLang ?? source,
      // The server translates into `source` when it detects the target language.
      targetLang: detectedLang === target ? source : target,
      detectedLang,
      sourceText: text,
      translatedText,
      glossaryId,
    };
  }

  async function translateOffline({ text, source, target }, options) {
    const { translatedText, glossaryId = null } =
      await offlineTranslator.translateText({ text, source, target }, options);
    return {
      sourceLang: source,
      targetLang: target,
      sourceText: text,
      translatedText,
      glossaryId,
      offline: true,
    };
  }

  /** Translates one text, on the device if there is no connection or `forceOffline` is set. */
  async function translateText(
    { mode, forceOffline, ...request },
    { signal, onPreparing } = {},
  ) {
    if (request.source === request.target) {
      throw new AppError('identical_languages');
    }
    const translate =
      forceOffline || !deviceStatus.getState().isOnline
        ? translateOffline
        : translateOnline;
    return runTranslation({ mode, signal }, () =>
      translate(request, { signal, onPreparing }),
    );
  }

  return { runTranslation, translateText };
}

function createBlankEntry(mode) {
  return {
    id: uuid.v4(),
    mode,
    createdAt: new Date().toISOString(),
    detectedLang: null,
    glossaryId: null,
    imageThumbPath: null,
    starred: false,
    offline: false,
  };
}
