// Comparison of spellings that differ in case, punctuation or Turkish letters.
import { replaceMatches } from './rules';

const UNFOLDED_LETTERS = 'çğıöşüâîûÇĞİÖŞÜÂÎÛ’';
const FOLDED_LETTERS = "cgiosuaiucgiosuaiu'";
const FOLDABLE_LETTER = new RegExp(`[A-Z${UNFOLDED_LETTERS}]`, 'g');

export function hasTurkishLetters(text) {
  return /[çğıöşüÇĞİÖŞÜ]/.test(text);
}

/** Replaces each letter of the Turkish and English alphabets with its lower-case ASCII letter. Indexes stay valid. */
export function foldText(text) {
  return text.replace(
    FOLDABLE_LETTER,
    letter =>
      FOLDED_LETTERS[UNFOLDED_LETTERS.indexOf(letter)] ?? letter.toLowerCase(),
  );
}

/** Like `foldText`, and lowers the letters of every other alphabet too. */
export function foldCase(text) {
  return foldText(text).toLowerCase();
}

/** Returns only the letters and digits of `text`. */
export function removePunctuation(text) {
  return replaceMatches('nonAlphanumeric', text, '');
}

export function createMatchKey(text) {
  return removePunctuation(foldCase(text));
}

/** Returns whether `spelling` has each Turkish letter of `typed`. Both must have the same match key. */
export function isSpellingOf(typed, spelling) {
  const expectedLetters = [...toTurkishLowerCase(removePunctuation(spelling))];
  return [...removePunctuation(typed)].every(
    (letter, index) =>
      !hasTurkishLetters(letter) ||
      toTurkishLowerCase(letter) === expectedLetters[index],
  );
}

export function toTurkishLowerCase(text) {
  return text.replaceAll('I', 'ı').replaceAll('İ', 'i').toLowerCase();
}

export function toTurkishUpperCase(text) {
  return text.replaceAll('i', 'İ').toUpperCase();
}
