import {
  ENGLISH,
  LANGUAGE_CODES,
  LANGUAGES_BY_CODE,
  TURKISH,
} from '../constants/languages';

const RIGHT_TO_LEFT_SCRIPTS = ['Arab', 'Hebr'];
const TRADITIONAL_CHINESE_SUBTAGS = ['hant', 'tw', 'hk', 'mo'];
// Android still reports the withdrawn ISO 639 codes `iw` and `in`.
const CODE_ALIASES = { no: 'nb', nn: 'nb', fil: 'tl', iw: 'he', in: 'id' };

/** Returns the supported language closest to a BCP 47 `languageTag`, or English. */
export function mapLocaleToLanguage(languageTag) {
  const [language, scriptOrRegion] = languageTag.toLowerCase().split(/[-_]/);
  if (language === 'zh') {
    return TRADITIONAL_CHINESE_SUBTAGS.includes(scriptOrRegion)
      ? 'zh-Hant'
      : 'zh-Hans';
  }
  const code = CODE_ALIASES[language] ?? language;
  return LANGUAGE_CODES.includes(code) ? code : ENGLISH;
}

export function getLanguageName(code, interfaceLanguage) {
  const { name, turkishName } = LANGUAGES_BY_CODE[code];
  return interfaceLanguage === TURKISH ? turkishName : name;
}

export function isRightToLeft(code) {
  return RIGHT_TO_LEFT_SCRIPTS.includes(LANGUAGES_BY_CODE[code].script);
}
