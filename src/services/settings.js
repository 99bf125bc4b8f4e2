import * as v from 'valibot';

import { ENGLISH, LANGUAGE_CODES, TURKISH } from '../constants/languages';
import { mapLocaleToLanguage } from '../utils/languages';

export const MIN_SPEECH_RATE = 0.5;
export const MAX_SPEECH_RATE = 1.5;
export const APPEARANCES = ['system', 'light', 'dark'];
export const APP_LANGUAGES = ['system', ENGLISH, TURKISH];

export function loadSettings({ loadStore, device }) {
  const deviceLanguage = mapLocaleToLanguage(device.getLanguageTag());
  const languageCode = v.picklist(LANGUAGE_CODES);
  return loadStore('settings', {
    isOnboarded: v.fallback(v.boolean(), false),
    sourceLang: v.fallback(languageCode, deviceLanguage),
    targetLang: v.fallback(
      languageCode,
      deviceLanguage === TURKISH ? ENGLISH : TURKISH,
    ),
    recentLangs: v.fallback(v.array(languageCode), []),
    autoDetect: v.fallback(v.boolean(), false),
    speechRate: v.fallback(
      v.pipe(
        v.number(),
        v.minValue(MIN_SPEECH_RATE),
        v.maxValue(MAX_SPEECH_RATE),
      ),
      1,
    ),
    autoSpeak: v.fallback(v.boolean(), true),
    notificationsOn: v.fallback(v.boolean(), false),
    appearance: v.fallback(v.picklist(APPEARANCES), 'system'),
    appLanguage: v.fallback(v.picklist(APP_LANGUAGES), 'system'),
  });
}
