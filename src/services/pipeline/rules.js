// The word lists and patterns of text_rules.json, which the server reads too.
import { getTextRules } from '../../constants/languageData';
import { memoize } from './memoize';

/** Compiles `source`, in which `<name>` stands for the fragment of that name. */
export const compilePattern = memoize(
  source => new RegExp(expandFragments(source), 'u'),
);

const compileGlobalPattern = memoize(
  pattern => new RegExp(pattern.source, 'gu'),
);

export function getPattern(name) {
  return compilePattern(getTextRules().patterns[name]);
}

/** Returns each match of `pattern` as `{ text, groups, start, end }`. */
export function findMatches(pattern, input) {
  return Array.from(input.matchAll(compileGlobalPattern(pattern)), match => {
    const [text, ...groups] = match;
    return { text, groups, start: match.index, end: match.index + text.length };
  });
}

export function replaceMatches(patternName, text, replacement) {
  return text.replace(
    compileGlobalPattern(getPattern(patternName)),
    replacement,
  );
}

export function findMatchingKey(patternsByKey, text) {
  return Object.keys(patternsByKey).find(key =>
    compilePattern(patternsByKey[key]).test(text),
  );
}

/** `wordLists` holds words by language code. Those under `default` apply to every language. */
export function isListed(word, wordLists, language) {
  return [wordLists.default, wordLists[language]].some(list =>
    list?.includes(word),
  );
}

export function hasLetters(text) {
  return getPattern('letter').test(text);
}

/** Reads `table[key]` for a `key` from the user's text, which could be "constructor". */
export function getOwnValue(table, key) {
  return Object.hasOwn(table, key) ? table[key] : undefined;
}

function expandFragments(source) {
  return source.replace(/<([A-Za-z]+)>/g, (_, name) =>
    expandFragments(getTextRules().fragments[name]),
  );
}
