// Separation of a text's layout (line breaks, list markers, dot leaders, emoji) from its words.
import { getTextRules } from '../../constants/languageData';
import { startsWithLowerCase } from './casing';
import { findMatches, getPattern, hasLetters } from './rules';
import { expandPending, splitAtMatches } from './segment';
import { foldText } from './spelling';

// The number of characters on each side of an emoji that are searched for its neighboring word.
const CONTEXT_LENGTH = 12;

export function splitLayout(text, language) {
  const lines = text.split('\n');
  const isNumberedList =
    lines.filter(line => getPattern('lineNumber').test(line)).length > 1;
  const segments = lines.flatMap(line => {
    const marker = findListMarker(line, language, isNumberedList);
    const content = line.slice(marker.length);
    const separators = findMatches(getPattern('columnSeparator'), content);
    const columns = splitAtMatches(content, separators);
    return [
      { text: '\n' },
      { text: marker },
      ...expandPending(columns, splitAtEmoji),
    ];
  });
  return segments.slice(1);
}

function findListMarker(line, language, isNumberedList) {
  const number = getPattern('lineNumber').exec(line);
  if (number && getTextRules().ordinalDotLanguages.includes(language)) {
    const content = line.slice(number[0].length);
    if (
      getPattern('ordinalNoun').test(foldText(content)) ||
      (startsWithLowerCase(content) && !isNumberedList)
    ) {
      return '';
    }
  }
  return (number ?? getPattern('lineMarker').exec(line))[0];
}

function splitAtEmoji(text) {
  const runs = findMatches(getPattern('emojiRun'), text);
  const separators = runs.filter(run => !isInline(run, text));
  return splitAtMatches(text, separators);
}

/** Returns whether the sentence continues across a run of emoji. Most emoji end a sentence, as punctuation does. */
function isInline({ start, end }, text) {
  const before = foldText(text.substring(start - CONTEXT_LENGTH, start));
  const after = text.slice(end, end + CONTEXT_LENGTH);
  if (!hasLetters(before) || !hasLetters(after)) {
    return false;
  }
  return (
    getPattern('wordBeforeInlineEmoji').test(before) ||
    getPattern('wordAfterInlineEmoji').test(after)
  );
}
