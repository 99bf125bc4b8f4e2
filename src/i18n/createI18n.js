// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import 'dayjs/locale/tr';

import { createInstance } from 'i18next';

import { ENGLISH, TURKISH } from '../constants/languages';
import { mapLocaleToLanguage } from '../utils/languages';
import { resources } from './resources';

/** Creates an i18next instance in the device's language. It needs no storage, so start-up errors can use it. */
export function createI18n(device) {
  const i18n = createInstance();
  i18n.init({
    resources,
    lng: getSystemLanguage(device),
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return i18n;
}

/** Keeps `i18n` in the language of the `appLanguage` setting. */
export function synchronizeAppLanguage({
  i18n,
  settings,
  device,
  deviceStatus,
}) {
  function updateLanguage() {
    const { appLanguage } = settings.getState();
    const language =
      appLanguage === 'system' ? getSystemLanguage(device) : appLanguage;
    if (language !== i18n.language) {
      i18n.changeLanguage(language);
    }
  }
  updateLanguage();
  settings.subscribe(updateLanguage);
  // The user may have changed the device's language while the app was in the background.
  deviceStatus.subscribe(updateLanguage);
}

function getSystemLanguage(device) {
  return mapLocaleToLanguage(device.getLanguageTag()) === TURKISH
    ? TURKISH
    : ENGLISH;
}
