// Translation of the phrasebook's sentences without a model.
import {
  getPhrasebookCategories,
  getTextRules,
} from '../../constants/languageData';
import { ENGLISH, TURKISH } from '../../constants/languages';
import { memoize } from './memoize';
import { getPattern, replaceMatches } from './rules';
import { isQuestion } from './sentences';
import { foldCase, isSpellingOf } from './spelling';

const getPhraseIndex = memoize(language => {
  const phrases = getPhrasebookCategories()
    .flatMap(category => category.phrases)
    .filter(phrase => phrase.text[language])
    .sort((first, second) => (first.id < second.id ? -1 : 1));
  if (language === ENGLISH) {
    const pairs = Object.entries(getTextRules().englishPhrases);
    phrases.push(
      ...pairs.map(([english, turkish]) => ({
        text: { [ENGLISH]: english, [TURKISH]: turkish },
      })),
    );
  }
  const variants = phrases.flatMap(phrase =>
    (phrase.variants?.[language] ?? []).map(spelling => ({ spelling, phrase })),
  );
  const texts = phrases.map(phrase => ({
    spelling: phrase.text[language],
    phrase,
  }));
  // A phrase's own text comes last, so it replaces an equal variant of another phrase.
  return new Map(
    [...variants, ...texts].map(match => [
      createPhraseKey(match.spelling, language),
      match,
    ]),
  );
});

/** Returns the phrasebook's translation of `text`, or null. A statement never matches a question. */
export function translatePhrase(text, source, target) {
  const match = getPhraseIndex(source).get(createPhraseKey(text, source));
  const translation = match?.phrase.text[target];
  if (!translation || !isSpellingOf(text, match.spelling)) {
    return null;
  }
  const fullStop = getPattern('finalFullStop');
  return fullStop.test(text)
    ? translation
    : translation.replace(fullStop, text.endsWith('!') ? '!' : '');
}

function createPhraseKey(text, language) {
  const letters = replaceMatches('phrasePunctuation', foldCase(text), '');
  return isQuestion(text, language) ? `${letters}?` : letters;
}
