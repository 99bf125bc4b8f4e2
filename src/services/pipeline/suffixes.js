// Turkish suffixes. A model spells one for the placeholder that it sees, so it is spelled again for the value.
import { getTextRules } from '../../constants/languageData';
import { compilePattern, findMatchingKey, getPattern } from './rules';

// A suffix would break a link, so it moves to this Turkish word for "address".
const ADDRESS_NOUN = 'adresi';

/** Returns `value` with its placeholder's `ending`: an optional suffix ("'e") and question particle (" mi"). */
export function attachEnding(value, ending) {
  const [suffix, particle] = ending.split(' ');
  const inflected = suffix ? attachSuffix(value, suffix.slice(1)) : value;
  return particle
    ? `${inflected} ${harmonizeSuffix(getSpokenStem(inflected), particle)}`
    : inflected;
}

/** Appends `suffix` to `stem`. Each letter is replaced with the first one whose pattern matches the word so far. */
export function applyHarmony(stem, suffix, patternsByLetter) {
  return [...suffix].reduce(
    (word, letter) =>
      word + (findMatchingKey(patternsByLetter, word + letter) ?? letter),
    stem,
  );
}

function attachSuffix(value, suffix) {
  const { turkishNouns, uninflectedTurkishTerms } = getTextRules();
  if (uninflectedTurkishTerms.includes(value)) {
    return value;
  }
  if (getPattern('address').test(value)) {
    return `${value} ${attachSuffix(ADDRESS_NOUN, suffix)}`;
  }
  if (!Object.hasOwn(turkishNouns, value)) {
    return `${value}'${spellSuffix(value, suffix)}`;
  }
  const suffixName = findSuffixName(suffix);
  if (!suffixName) {
    return value;
  }
  return turkishNouns[value][suffixName] ?? value + spellSuffix(value, suffix);
}

function spellSuffix(value, suffix) {
  const stem = getSpokenStem(value);
  return harmonizeSuffix(stem, selectSuffixForm(stem, suffix));
}

/** Returns the last word of `value` as it is read aloud: "kırk" for "240". */
function getSpokenStem(value) {
  return findMatchingKey(getTextRules().spokenTurkishEndings, value) ?? value;
}

function harmonizeSuffix(stem, suffix) {
  return applyHarmony(stem, suffix, getTextRules().suffixHarmony).slice(
    stem.length,
  );
}

function selectSuffixForm(stem, suffix) {
  const suffixName = findSuffixName(suffix);
  if (!suffixName) {
    return suffix;
  }
  const forms = getTextRules().turkishSuffixes[suffixName];
  if (getPattern('possessiveCompound').test(stem)) {
    return forms.afterPossessive;
  }
  return getPattern('finalVowel').test(stem)
    ? forms.afterVowel
    : forms.afterConsonant;
}

function findSuffixName(suffix) {
  const { turkishSuffixes } = getTextRules();
  return Object.keys(turkishSuffixes).find(name =>
    compilePattern(turkishSuffixes[name].pattern).test(suffix),
  );
}
