// Placeholders for the dishes, places and people in a sentence, whose names the models translate or replace.
import { getTextRules } from '../../constants/languageData';
import { ENGLISH, TURKISH } from '../../constants/languages';
import { lowerEnglishInitial, startsWithUpperCase } from './casing';
import { findGlossaryEntry } from './glossary';
import { memoize } from './memoize';
import { findLeadingEntry } from './menuItems';
import { getPattern, replaceMatches } from './rules';
import { foldText, isSpellingOf, toTurkishLowerCase } from './spelling';

// A longer sentence gives the model enough context to recognize a name.
const MAX_SENTENCE_LENGTH = 60;

const getNameIndex = memoize(() => {
  const { placeNames, ambiguousPlaceNames, personalNames } = getTextRules();
  const names = [...placeNames, ...ambiguousPlaceNames, ...personalNames];
  return new Map(names.map(name => [foldText(name), name]));
});

/** Protects the Turkish names that the translation must copy: places, people and, into Turkish, dishes. */
export function maskTurkishNames(sentence, source, target, placeholders) {
  if (sentence.length > MAX_SENTENCE_LENGTH) {
    return sentence;
  }
  return replaceMatches('wholeWord', sentence, (word, start) => {
    let name = findListedName(
      word,
      sentence.slice(start + word.length),
      source,
    );
    if (!name && target === TURKISH) {
      name = findBorrowedDishName(word);
    }
    if (
      !name &&
      source === ENGLISH &&
      getPattern('turkishSpelledName').test(word)
    ) {
      name = word;
    }
    return name ? placeholders.addToken(name) : word;
  });
}

/** Replaces the dishes in a Turkish sentence about food with placeholders for their English names. */
export function maskDishNames(sentence, placeholders) {
  if (!getPattern('foodContext').test(foldText(sentence))) {
    return sentence;
  }
  return replaceMatches('wordRun', sentence, run =>
    maskDishes(run.split(' '), placeholders),
  );
}

function findListedName(word, followingText, source) {
  const name = getNameIndex().get(foldText(word));
  if (!name || !isSpellingOf(word, name)) {
    return null;
  }
  // In another language, "Ibrahim" is not a misspelling of "İbrahim".
  if (getTextRules().personalNames.includes(name)) {
    return source === TURKISH ? name : null;
  }
  // A name that is also a common word ("Bebek") needs a capital, and a suffix or a word of travel after it.
  const hasContext =
    startsWithUpperCase(word) &&
    getPattern('placeContext').test(foldText(followingText));
  return hasContext || getTextRules().placeNames.includes(name) ? name : null;
}

function findBorrowedDishName(word) {
  const entry = findGlossaryEntry(word);
  return entry?.description &&
    !getPattern('englishHomograph').test(foldText(word))
    ? toTurkishLowerCase(entry.turkish)
    : null;
}

function maskDishes(words, placeholders) {
  const parts = [];
  while (words.length > 0) {
    const { entry: dish, wordCount } = findLeadingEntry(words, findDish);
    let text = words.splice(0, wordCount).join(' ');
    if (dish) {
      const suffix = text.slice(findStem(text).length);
      text =
        placeholders.addValue(lowerEnglishInitial(dish.english)) +
        (suffix && `'${suffix}`);
    }
    parts.push(text);
  }
  return parts.join(' ');
}

function findDish(text) {
  const stem = findStem(text);
  const entry = findGlossaryEntry(stem);
  const { unmaskedDishNames } = getTextRules();
  return entry?.description && !unmaskedDishNames.includes(foldText(stem))
    ? entry
    : null;
}

/** Returns `text` without its case suffix ("karnıyarığı", "mantısında") if that is an entry, else "". */
function findStem(text) {
  const stem = replaceMatches('caseSuffix', text, '');
  const final = stem.at(-1);
  const baseForm =
    stem.slice(0, -1) + (getTextRules().turkishFinalConsonants[final] ?? final);
  const stems = stem === text ? [] : [stem, baseForm];
  return [text, ...stems].find(findGlossaryEntry) ?? '';
}
