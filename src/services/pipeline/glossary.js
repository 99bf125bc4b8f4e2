// Lookup of dishes, signs and set expressions in the travel glossary.
import { getGlossaryEntries, getTextRules } from '../../constants/languageData';
import { memoize } from './memoize';
import {
  createMatchKey,
  isSpellingOf,
  removePunctuation,
  toTurkishLowerCase,
} from './spelling';

const getTurkishIndex = memoize(() =>
  indexEntries(({ turkish, variants = [] }) => [turkish, ...variants]),
);
const getEnglishIndex = memoize(() => indexEntries(({ english }) => [english]));

/** Returns the entry whose Turkish is `text`, ignoring case, spacing, punctuation and missing Turkish letters. */
export function findGlossaryEntry(text) {
  const candidates = getTurkishIndex().get(createMatchKey(text));
  if (!candidates) {
    return undefined;
  }
  const letters = getLowerCaseLetters(text);
  const exactMatch = candidates.find(
    ({ spelling }) => getLowerCaseLetters(spelling) === letters,
  );
  // A keyboard without Turkish letters gives "I" as the capital of "i".
  const typedWord = getLowerCaseLetters(text.replaceAll('I', 'i'));
  if (exactMatch || getTextRules().distinctWords.includes(typedWord)) {
    return exactMatch?.entry;
  }
  return candidates.find(({ spelling }) => isSpellingOf(text, spelling))?.entry;
}

/** Returns the only entry whose English is `text`. */
export function findEntryByEnglish(text) {
  const matches = getEnglishIndex().get(createMatchKey(text));
  return matches?.length === 1 ? matches[0].entry : undefined;
}

/** Maps the match key of each spelling to its `{ spelling, entry }` pairs, in the order of the entries' IDs. */
function indexEntries(listSpellings) {
  const index = new Map();
  const entries = [...getGlossaryEntries()].sort((first, second) =>
    first.id < second.id ? -1 : 1,
  );
  for (const entry of entries) {
    for (const spelling of listSpellings(entry)) {
      const key = createMatchKey(spelling);
      index.set(key, [...(index.get(key) ?? []), { spelling, entry }]);
    }
  }
  return index;
}

function getLowerCaseLetters(text) {
  return removePunctuation(toTurkishLowerCase(text));
}
