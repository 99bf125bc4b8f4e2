import { getLanguages } from './languageData';

export const ENGLISH = 'en';
export const TURKISH = 'tr';

export const LANGUAGES = getLanguages();
export const LANGUAGE_CODES = LANGUAGES.map(language => language.code);
export const LANGUAGES_BY_CODE = Object.fromEntries(
  LANGUAGES.map(language => [language.code, language]),
);
