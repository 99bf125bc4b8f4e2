// Sentence splitting in every script, and division of sentences that are too long for a model.
import { getTextRules } from '../../constants/languageData';
import { startsWithLowerCase } from './casing';
import { compilePattern, findMatches, getPattern, isListed } from './rules';
import { foldCase } from './spelling';

// The number of characters before a full stop that are searched for an abbreviation.
const CONTEXT_LENGTH = 12;

/** Returns the sentences of `text`, with single spaces, each short enough for a model. */
export function splitSentences(text, language) {
  const line = text.replace(/\s+/g, ' ').trim();
  const sentences = [];
  let start = 0;
  for (const { end } of findMatches(getPattern('sentenceEnd'), line)) {
    const before = line.substring(end - CONTEXT_LENGTH, end).trimEnd();
    if (isSentenceBoundary(before, line[end], language)) {
      sentences.push(line.slice(start, end).trimEnd());
      start = end;
    }
  }
  sentences.push(line.slice(start));
  return sentences.flatMap(sentence => divideLongSentence(sentence, language));
}

/** Returns whether `sentence` has a question mark, or the wording of a question in `language`. */
export function isQuestion(sentence, language) {
  const { questionPatterns } = getTextRules();
  const pattern = questionPatterns[language] ?? questionPatterns.default;
  return compilePattern(pattern).test(foldCase(sentence));
}

function isSentenceBoundary(before, nextCharacter, language) {
  const { abbreviations, ordinalDotLanguages } = getTextRules();
  if (getPattern('openEnding').test(before)) {
    return !startsWithLowerCase(nextCharacter);
  }
  if (getPattern('initials').test(before)) {
    return false;
  }
  if (
    ordinalDotLanguages.includes(language) &&
    getPattern('ordinal').test(before)
  ) {
    return false;
  }
  const word = getPattern('wordBeforeFullStop').exec(foldCase(before))?.[0];
  return word === 'no'
    ? !/\d/.test(nextCharacter)
    : !isListed(word, abbreviations, language);
}

/**
 * Divides at the last clause boundary within the limit, else at the last space, else at the limit.
 * Models drop words mainly from unpunctuated text, so a punctuated sentence may exceed the limit a little.
 */
function divideLongSentence(sentence, language) {
  const { maxSentenceLength, patterns } = getTextRules();
  const limit = maxSentenceLength[language] ?? maxSentenceLength.default;
  const part = compilePattern(patterns.sentencePart.replaceAll('LIMIT', limit));
  return findMatches(part, sentence).map(({ text }) => text.trim());
}
