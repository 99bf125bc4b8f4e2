// Removal of what a model adds to its output: decoder loops, the dashes of subtitles and the labels of titles.
import { getTextRules } from '../../constants/languageData';
import { findMatches, getPattern, replaceMatches } from './rules';
import { createMatchKey, foldCase } from './spelling';

const WORD_SEPARATOR = /[\s,.!?:;"()“”«»،؟।]+/;
// A loop of letters makes one long word, or most of a short output.
const MIN_PROSE_WORD_COUNT = 5;
const MAX_PROSE_WORD_LENGTH = 20;

/** Reduces repeated words to one occurrence, unless the source repeats words too or the language doubles them. */
export function removeLoops(output, sourceSentence) {
  if (!canHaveLoop(foldCase(output))) {
    return output;
  }
  return findLoops(output)
    .filter(
      loop => loop.count > getMaxRepeatCount(loop, output, sourceSentence),
    )
    .reduceRight(
      (text, { unit, start, end }) =>
        text.slice(0, start + unit.length) +
        replaceMatches('loopRemainder', text.slice(end), ''),
      output,
    );
}

export function removeAddedDashes(output, sourceSentence, language) {
  const leadingDash = getPattern('leadingDash');
  const trimmed = leadingDash.test(sourceSentence)
    ? output
    : output.replace(leadingDash, '');
  if (getPattern('dash').test(sourceSentence)) {
    return trimmed;
  }
  const cleaned = replaceMatches('dialogueDash', trimmed, '');
  // In these languages a dash replaces the verb "to be".
  return getTextRules().copulaDashLanguages.includes(language)
    ? cleaned
    : replaceMatches('innerDash', cleaned, ', ');
}

/** Removes the punctuation around the translation of a lone word. */
export function removeAddedPunctuation(output, sourceSentence) {
  return getPattern('loneWord').test(sourceSentence)
    ? replaceMatches('outerPunctuation', output, '')
    : output;
}

/** Removes the "Category:" and "(disambiguation)" of encyclopedia titles, which models add to a short name. */
export function removeAddedLabels(output, sourceSentence) {
  return getPattern('shortName').test(sourceSentence)
    ? replaceMatches('titleLabel', output, '')
    : output;
}

/** Returns false for most prose, far faster than a search for the pattern `repetition`. */
function canHaveLoop(folded) {
  const words = folded.split(WORD_SEPARATOR).filter(Boolean);
  const pairs = words.slice(1).map((word, index) => `${words[index]} ${word}`);
  return (
    new Set(pairs).size < pairs.length ||
    words.some((word, index) => word === words[index + 1]) ||
    words.length < MIN_PROSE_WORD_COUNT ||
    words.some(word => word.length > MAX_PROSE_WORD_LENGTH)
  );
}

function findLoops(text) {
  return findMatches(getPattern('repetition'), foldCase(text)).map(match => {
    const unit = match.groups[0] ?? match.groups[1];
    return { ...match, unit, count: match.text.split(unit).length - 1 };
  });
}

function getMaxRepeatCount(loop, output, sourceSentence) {
  const sourceCounts = findLoops(sourceSentence).map(({ count }) => count);
  const isWholeOutput = createMatchKey(loop.text) === createMatchKey(output);
  // Inside a longer sentence, a doubled word is usually grammar: "had had", "yavaş yavaş".
  const canBeDoubled =
    getTextRules().reduplicatedWords.includes(loop.unit) || !isWholeOutput;
  return Math.max(canBeDoubled ? 2 : 1, ...sourceCounts);
}
