// Conversion of text to sentence case, which the models translate far better.
import { getTextRules } from '../../constants/languageData';
import { TURKISH } from '../../constants/languages';
import { findMatches, getPattern, isListed, replaceMatches } from './rules';
import { foldText, toTurkishLowerCase, toTurkishUpperCase } from './spelling';

/** Capitalizes `sentence`, and lowers the words that are in capitals for display. Acronyms and codes stay. */
export function recaseSentence(sentence, language) {
  const isUpperCase = !getPattern('lowerCaseLetter').test(sentence);
  let recased = replaceMatches('upperCaseRun', sentence, run =>
    recaseRun(run, language, isUpperCase),
  );
  if (language === TURKISH && isTurkishTitle(sentence)) {
    recased = replaceMatches('capitalizedWord', recased, toTurkishLowerCase);
  }
  const [, prefix, initial] =
    getPattern('sentenceInitial').exec(sentence) ?? [];
  if (!initial) {
    return recased;
  }
  const remainder = recased.slice(prefix.length + initial.length);
  return prefix + capitalizeFirst(initial, language) + remainder;
}

export function capitalizeFirst(text, language) {
  const [initial = ''] = text;
  const capital = hasDotlessI(language)
    ? toTurkishUpperCase(initial)
    : initial.toUpperCase();
  return capital + text.slice(initial.length);
}

/** Returns the glossary's `name` as it is written inside a sentence. */
export function lowerEnglishInitial(name) {
  return getPattern('englishProperName').test(name)
    ? name
    : name[0].toLowerCase() + name.slice(1);
}

export function startsWithLowerCase([initial]) {
  return initial !== initial.toUpperCase();
}

export function startsWithUpperCase([initial]) {
  return initial !== initial.toLowerCase();
}

export function isAcronym(word, language) {
  return (
    isListed(word, getTextRules().acronyms, language) ||
    getPattern('unpronounceable').test(word)
  );
}

function recaseRun(run, language, isUpperCaseSentence) {
  const stems = findMatches(getPattern('upperCaseWord'), run)
    .map(({ groups: [stem] }) => stem)
    .filter(stem => stem.length > 1 && !isAcronym(stem, language));
  const isDisplayText =
    isUpperCaseSentence ||
    stems.length > 1 ||
    stems.some(stem => isEmphasized(stem, language));
  if (!isDisplayText) {
    return run;
  }
  return replaceMatches('upperCaseWord', run, (word, stem, suffix, start) => {
    const isLast = start + word.length === run.length;
    const isLabel = stem.length === 1 && (isLast || stem === 'I');
    const keepsCase = isLabel || isAcronym(stem, language);
    return (
      (keepsCase ? stem : toLowerCase(stem, language)) +
      toLowerCase(suffix, language)
    );
  });
}

function isEmphasized(word, language) {
  return (
    isListed(word, getTextRules().emphasizedWords, language) ||
    getPattern('unlikelyAcronym').test(word)
  );
}

/** Returns whether `sentence` is in Title Case, and has a suffix that personal names lack. */
function isTurkishTitle(sentence) {
  return (
    !getPattern('lowerCaseWord').test(sentence) &&
    getPattern('turkishCommonWord').test(foldText(sentence))
  );
}

function toLowerCase(text, language) {
  return hasDotlessI(language)
    ? toTurkishLowerCase(text)
    : text.replaceAll('İ', 'i').toLowerCase();
}

function hasDotlessI(language) {
  return getTextRules().dotlessILanguages.includes(language);
}
