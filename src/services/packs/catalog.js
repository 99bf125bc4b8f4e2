import * as v from 'valibot';

import { fetchPacks } from '../../api/packs';
import { ENGLISH, LANGUAGE_CODES, TURKISH } from '../../constants/languages';

const SUPPORTED_FORMAT_VERSION = 1;
const LANG_PAIR_PREFIX = `${TURKISH}-`;

export const BASE_LANG_PAIR = LANG_PAIR_PREFIX + ENGLISH;

/** An entry of `GET /packs` that this release can use. Installed packs and downloads store the same fields. */
export const PACK = v.object({
  langPair: v.picklist(LANGUAGE_CODES.map(code => LANG_PAIR_PREFIX + code)),
  requiredLangPair: v.nullable(v.literal(BASE_LANG_PAIR)),
  formatVersion: v.literal(SUPPORTED_FORMAT_VERSION),
  version: v.number(),
  sizeBytes: v.number(),
  installedSizeBytes: v.number(),
  url: v.string(),
  sha256: v.pipe(v.string(), v.hash(['sha256'])),
});

/** Returns the react-query options for the packs that the server offers and this release can use. */
export function getCatalogQuery(apiClient) {
  return {
    queryKey: ['packs'],
    queryFn: async () =>
      (await fetchPacks(apiClient)).filter(pack => v.is(PACK, pack)),
  };
}

export function findPack(packs, langPair) {
  return packs.find(pack => pack.langPair === langPair);
}

/** Returns the language that `pack` pairs with Turkish. */
export function getPackLanguage(pack) {
  return pack.langPair.slice(LANG_PAIR_PREFIX.length);
}

/** Returns the language that the models of `pack` translate to and from English. */
export function getModelLanguage(pack) {
  return pack.langPair === BASE_LANG_PAIR ? TURKISH : getPackLanguage(pack);
}

/** Returns the names of the two model directories in `pack`. */
export function listDirections(pack) {
  const language = getModelLanguage(pack);
  return [`${language}-${ENGLISH}`, `${ENGLISH}-${language}`];
}

/** Returns the languages that `installedPacks` translate between. No pack works without the base. */
export function listOfflineLanguages(installedPacks) {
  return findPack(installedPacks, BASE_LANG_PAIR)
    ? [TURKISH, ...installedPacks.map(getPackLanguage)]
    : [];
}
