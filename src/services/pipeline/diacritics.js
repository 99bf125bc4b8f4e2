// Restoration of the letters ç, ğ, ı, ö, ş and ü in Turkish that was typed without them.
import { getTextRules } from '../../constants/languageData';
import { TURKISH } from '../../constants/languages';
import { isAcronym, startsWithUpperCase } from './casing';
import { getPattern, replaceMatches } from './rules';
import {
  foldText,
  hasTurkishLetters,
  isSpellingOf,
  toTurkishLowerCase,
  toTurkishUpperCase,
} from './spelling';
import { applyHarmony } from './suffixes';

// An unlisted word takes its stem from a listed word that shares at least this many letters.
const MIN_STEM_LENGTH = 5;

/**
 * Returns `sentence` with its Turkish letters. Each letter keeps its case.
 * The second argument is the content of turkish_diacritics.json.
 */
export function restoreDiacritics(sentence, { words, pairs }) {
  // In edited text, an unlisted word is a rare word and not a misspelling.
  if (getPattern('editedTurkish').test(sentence)) {
    return sentence;
  }
  const isAscii = !hasTurkishLetters(sentence);

  function replaceWord(word, nextWord = '', start) {
    const isName = start > 0 && getPattern('capitalizedWord').test(word);
    const spelling = isAscii
      ? (pairs[foldText(`${word} ${nextWord}`)] ??
        restoreWord(word, isName, words))
      : correctWord(word, isName, words);
    return spelling && !isAcronym(word, TURKISH)
      ? copyCase(word, spelling)
      : word;
  }

  const restored = replaceMatches('turkishWord', sentence, replaceWord);
  if (!isAscii) {
    return restored;
  }
  return replaceMatches('detachedSuffix', restored, (_, stem, suffix) =>
    appendSuffix(stem, suffix),
  );
}

/** Returns the valid lower-case spellings that `word` can stand for, the default first. */
function listSpellings(word, words) {
  const key = foldText(word);
  const start = findSortedIndex(key, words);
  let end = start;
  while (end < words.length && foldText(words[end]) === key) {
    end += 1;
  }
  return words
    .slice(start, end)
    .filter(spelling => isSpellingOf(word, spelling));
}

/** Returns the index of the first of `words` whose folded form is not less than `key`. */
function findSortedIndex(key, words) {
  let [low, high] = [0, words.length];
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (foldText(words[middle]) < key) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}

/** The writer has Turkish letters, so only an invalid word that could lack some of them changes. */
function correctWord(word, isName, words) {
  const spellings = listSpellings(word, words);
  if (
    isName ||
    spellings.length === 0 ||
    spellings.includes(toTurkishLowerCase(word))
  ) {
    return null;
  }
  // Many foreign words differ from a Turkish word only by the dot of an "i".
  return spellings[0].replaceAll('ı', 'i') === word ? null : spellings[0];
}

function restoreWord(word, isName, words) {
  const [spelling] = listSpellings(word, words);
  return spelling ?? (isName ? null : inferSpelling(foldText(word), words));
}

/** Spells the stem as the nearest listed word does, and the suffixes by the rules of sound harmony. */
function inferSpelling(key, words) {
  const index = findSortedIndex(key, words);
  const stem = words
    .slice(Math.max(index - 1, 0), index + 1)
    .map(neighbor => getSharedStem(neighbor, key))
    .reduce((first, second) => (second.length > first.length ? second : first));
  if (stem.length < MIN_STEM_LENGTH) {
    return null;
  }
  const spelling = appendSuffix(stem, key.slice(stem.length));
  return getPattern('disharmony').test(spelling) ? null : spelling;
}

function getSharedStem(word, key) {
  const end = [...foldText(word)].findIndex(
    (letter, index) => letter !== key[index],
  );
  return end === -1 ? word : word.slice(0, end);
}

function appendSuffix(stem, asciiSuffix) {
  return applyHarmony(stem, asciiSuffix, getTextRules().diacriticsHarmony);
}

function copyCase(word, spelling) {
  return Array.from(spelling, (letter, index) =>
    startsWithUpperCase(word[index]) ? toTurkishUpperCase(letter) : letter,
  ).join('');
}
