import {
  BASE_LANG_PAIR,
  findPack,
  getPackLanguage,
} from '../../services/packs/catalog';
import { getLanguageName } from '../../utils/languages';

/**
 * Merges the server's `catalog` with what the device holds, into one entry for each language pair.
 * The base pack is first, then the packs of `preferredLanguages`, then the others by name.
 */
export function listPackEntries({
  catalog,
  installedPacks,
  downloads,
  preferredLanguages,
  interfaceLanguage,
}) {
  const packs = [
    ...catalog,
    ...downloads.map(({ pack }) => pack),
    ...installedPacks,
  ];
  const activeDownload = downloads.find(({ failure }) => !failure);
  const isBaseMissing =
    !findPack(installedPacks, BASE_LANG_PAIR) &&
    !downloads.some(({ pack }) => pack.langPair === BASE_LANG_PAIR);

  function createEntry(langPair) {
    const latestPack = findPack(packs, langPair);
    const installedPack = findPack(installedPacks, langPair);
    const download = downloads.find(({ pack }) => pack.langPair === langPair);
    const language = getPackLanguage(latestPack);
    const { requiredLangPair } = latestPack;
    return {
      langPair,
      language,
      languageName: getLanguageName(language, interfaceLanguage),
      state: getPackState({ latestPack, installedPack, download }),
      latestPack,
      installedPack,
      download,
      isQueued: download !== activeDownload,
      isComplete: Boolean(
        installedPack &&
        (!requiredLangPair || findPack(installedPacks, requiredLangPair)),
      ),
      // The pack that a download of this one would add.
      additionalPack: isBaseMissing
        ? findPack(catalog, requiredLangPair)
        : undefined,
    };
  }

  function getRank({ langPair, language }) {
    if (langPair === BASE_LANG_PAIR) {
      return 0;
    }
    return preferredLanguages.includes(language) ? 1 : 2;
  }

  const collator = new Intl.Collator(interfaceLanguage);
  return [...new Set(packs.map(pack => pack.langPair))]
    .map(createEntry)
    .sort(
      (first, second) =>
        getRank(first) - getRank(second) ||
        collator.compare(first.languageName, second.languageName),
    );
}

function getPackState({ latestPack, installedPack, download }) {
  if (download) {
    return download.failure ? 'failed' : 'downloading';
  }
  if (!installedPack) {
    return 'notInstalled';
  }
  return installedPack.sha256 === latestPack.sha256
    ? 'installed'
    : 'updateAvailable';
}
