// Translation of the phrasebook's sentences without a model.
import {
  getPhrasebookCategories,
  getTextRules,
} from '../../constants/languageData';
import { ENGLISH } from '../../constants/languages';
import { memoize } from './memoize';
import { getPattern, replaceMatches } from './rules';
import { isQuestion } from './sentences';
import { foldCase, isSpellingOf } from './spelling';

/** Returns pairs of a spelling and its translation, by phrase key. Of pairs with equal keys, the last one stays. */
const getTranslationIndex = memoize(direction => {
  const [source, target] = direction.split(' ');
  const phrases = getPhrasebookCategories()
    .flatMap(category => category.phrases)
    .filter(({ text }) => text[source] && text[target])
    .sort((first, second) => (first.id < second.id ? -1 : 1));
  const pairs = [
    ...phrases.flatMap(({ text, variants }) =>
      (variants?.[source] ?? []).map(variant => [variant, text[target]]),
    ),
    ...phrases.map(({ text }) => [text[source], text[target]]),
  ];
  if (source === ENGLISH) {
    pairs.push(...Object.entries(getTextRules().englishPhrases[target] ?? {}));
  }
  return new Map(pairs.map(pair => [createPhraseKey(pair[0], source), pair]));
});

/** Returns the phrasebook's translation of `text`, or null. A statement never matches a question. */
export function translatePhrase(text, source, target) {
  const index = getTranslationIndex(`${source} ${target}`);
  const [spelling, translation] =
    index.get(createPhraseKey(text, source)) ?? [];
  if (!translation || !isSpellingOf(text, spelling)) {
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
