import Fuse from 'fuse.js';

import { LANGUAGES, LANGUAGES_BY_CODE } from '../../constants/languages';
import { getLanguageName } from '../../utils/languages';
import { foldText } from '../../utils/text';

const SEARCH_FIELDS = ['name', 'turkishName', 'nativeName', 'code'];

/** Returns the languages whose English, Turkish or native name resembles `query`, best match first. */
export function searchLanguages(query) {
  const keys = SEARCH_FIELDS.map(name => ({
    name,
    getFn: language => foldText(language[name]),
  }));
  return new Fuse(LANGUAGES, { keys, threshold: 0.25 })
    .search(foldText(query))
    .map(result => result.item);
}

export function listLanguageSections({ recentCodes, interfaceLanguage }) {
  const collator = new Intl.Collator(interfaceLanguage);
  const sortedLanguages = [...LANGUAGES].sort((first, second) =>
    collator.compare(
      getLanguageName(first.code, interfaceLanguage),
      getLanguageName(second.code, interfaceLanguage),
    ),
  );
  return [
    {
      key: 'recent',
      data: [...new Set(recentCodes)].map(code => LANGUAGES_BY_CODE[code]),
    },
    {
      key: 'popular',
      data: sortedLanguages.filter(language => language.isPopular),
    },
    { key: 'all', data: sortedLanguages },
  ];
}
