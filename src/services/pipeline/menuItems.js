// English names for a glossary entry with its modifiers, such as "Ev yapımı kaşarlı köfte".
import { getTextRules } from '../../constants/languageData';
import { ENGLISH } from '../../constants/languages';
import { capitalizeFirst, lowerEnglishInitial } from './casing';
import { findGlossaryEntry } from './glossary';
import { findMatches, getOwnValue, getPattern } from './rules';

const MAX_TERM_WORD_COUNT = 4;
const MAX_ITEM_WORD_COUNT = 8;

/** Translates an entry, alone or with modifiers, and keeps the punctuation around it. Returns null for other text. */
export function translateItem(text) {
  const [core] = findMatches(getPattern('phraseCore'), text);
  const [prefix, suffix] = [text.slice(0, core.start), text.slice(core.end)];
  const entry = findGlossaryEntry(core.text);
  if (entry) {
    return [{ text: prefix + entry.english + suffix, glossaryId: entry.id }];
  }
  // A modifier can change what a dish contains, so the dish's glossary ID does not apply.
  const name = composeName(core.text, suffix !== '');
  return name ? [{ text: prefix + name + suffix }] : null;
}

/** Returns the longest entry at the start of `words`, and the number of words to advance by. */
export function findLeadingEntry(words, findEntry) {
  const maxWordCount = Math.min(MAX_TERM_WORD_COUNT, words.length);
  for (let wordCount = maxWordCount; wordCount > 0; wordCount -= 1) {
    const entry = findEntry(words.slice(0, wordCount).join(' '));
    if (entry) {
      return { entry, wordCount };
    }
  }
  return { entry: null, wordCount: 1 };
}

function composeName(text, isSentence) {
  const words = text.split(/\s+/);
  if (words.length > MAX_ITEM_WORD_COUNT) {
    return null;
  }
  const names = [];
  while (words.length > 0) {
    const { entry, wordCount } = findLeadingEntry(words, findGlossaryEntry);
    if (!entry) {
      return null;
    }
    names.push(lowerEnglishInitial(entry.english));
    words.splice(0, wordCount);
  }
  const adjectives = names.filter(name =>
    getPattern('englishAdjective').test(name),
  );
  const complements = names.filter(name =>
    getPattern('englishComplement').test(name),
  );
  let nouns = names.filter(
    name => ![...adjectives, ...complements].includes(name),
  );
  if (nouns.length === 2 && !isSentence) {
    nouns = mergeContainer(nouns);
  }
  // In a sentence, a modifier after the noun is its predicate: "Çorba tuzlu." means that the soup is salty.
  if (nouns.length !== 1 || (isSentence && nouns[0] !== names.at(-1))) {
    return null;
  }
  const newAdjectives = adjectives.filter(word => !nouns[0].startsWith(word));
  const name = complements.reduce(
    appendComplement,
    [...newAdjectives, ...nouns].join(' '),
  );
  return capitalizeFirst(name, ENGLISH);
}

/** Merges two nouns if one is a container: "plate" and "meatballs" become "plate of meatballs". */
function mergeContainer([first, second]) {
  for (const [container, content] of [
    [first, second],
    [second, first],
  ]) {
    const template = getOwnValue(getTextRules().containerNames, container);
    if (template) {
      return [template.replace('CONTENT', content)];
    }
  }
  return [first, second];
}

function appendComplement(name, complement) {
  if (name.endsWith(complement)) {
    return name;
  }
  const continuesList =
    complement.startsWith('with ') && name.includes(' with ');
  return `${name} ${continuesList ? complement.replace('with', 'and') : complement}`;
}
