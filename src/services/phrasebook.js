import * as v from 'valibot';

import { getDishes, getPhrasebookCategories } from '../constants/languageData';
import { ENGLISH, TURKISH } from '../constants/languages';
import { foldText } from '../utils/text';

export const DISHES_CATEGORY = 'dishes';

const STEM_LENGTH = 6;

export function findDish(glossaryId) {
  return getDishes().find(dish => dish.id === glossaryId);
}

export function loadStarredPhrases({ loadStore }) {
  return loadStore('starredPhrases', {
    ids: v.fallback(v.array(v.string()), []),
  });
}

/**
 * Returns the `reader` and `listener` languages of the phrasebook for the app's pair. English, or else Turkish,
 * replaces a language that the phrasebook lacks, and `missingLanguage` names it.
 */
export function selectPhrasebookLanguages(source, target) {
  const availableLanguages = Object.keys(
    getPhrasebookCategories()[0].phrases[0].text,
  );
  const reader = availableLanguages.includes(source) ? source : ENGLISH;
  return {
    reader,
    listener: [target, ENGLISH, TURKISH].find(
      code => code !== reader && availableLanguages.includes(code),
    ),
    missingLanguage: [source, target].find(
      code => !availableLanguages.includes(code),
    ),
  };
}

/** Returns every phrase and dish. `text` is shown to the listener, and `caption` explains it to the reader. */
export function listPhrasebookItems({ reader, listener }) {
  const phrases = getPhrasebookCategories().flatMap(category =>
    category.phrases.map(phrase => ({
      id: `phrase/${phrase.id}`,
      category: category.id,
      text: phrase.text[listener],
      language: listener,
      caption: phrase.text[reader],
      captionLanguage: reader,
    })),
  );
  const dishes = getDishes().map(dish => ({
    id: `dish/${dish.id}`,
    category: DISHES_CATEGORY,
    glossaryId: dish.id,
    text: dish.turkish,
    language: TURKISH,
    caption: dish.english,
    captionLanguage: ENGLISH,
  }));
  return [...phrases, ...dishes].map(item => ({
    ...item,
    searchText: foldText(`${item.text} ${item.caption}`),
  }));
}

/**
 * Returns the items that contain every word of `query`, ignoring case and diacritics. Those that contain only
 * the stems follow, so that `allergy` finds `allergic`.
 */
export function searchPhrasebookItems(items, query) {
  const words = foldText(query)
    .replace(/[?!.,]/g, '')
    .split(' ');
  // A Turkish suffix changes a final `k`: `fıstık`, `fıstığa`.
  const stems = words.map(word =>
    word.slice(0, STEM_LENGTH).replace(/(...)k$/, '$1'),
  );
  const findMatches = terms =>
    items.filter(item => terms.every(term => item.searchText.includes(term)));
  return [...new Set([...findMatches(words), ...findMatches(stems)])];
}
