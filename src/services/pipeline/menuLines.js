// Glossary matching in the lines of Turkish menus, signs and receipts: prices, portions, lists and headings.
import { getTextRules } from '../../constants/languageData';
import { ENGLISH } from '../../constants/languages';
import {
  capitalizeFirst,
  lowerEnglishInitial,
  startsWithLowerCase,
} from './casing';
import { findGlossaryEntry } from './glossary';
import { translateItem } from './menuItems';
import { findMatches, getOwnValue, getPattern, replaceMatches } from './rules';
import {
  createSegments,
  expandPending,
  listPendingTexts,
  splitAtMatches,
} from './segment';
import { foldText } from './spelling';

const MAX_LINE_LENGTH = 200;
const MAX_UNKNOWN_ITEM_WORD_COUNT = 3;

/** Returns `line` with the parts that the glossary knows in English, or null if the model needs the whole line. */
export function translateLine(line) {
  if (line.length > MAX_LINE_LENGTH) {
    return null;
  }
  const fields = splitAtPattern(line, 'fieldSeparator');
  const segments = expandPending(fields, translateField);
  const isUnchanged = segments.every(segment => fields.includes(segment));
  return isUnchanged || isProse(fields, segments)
    ? null
    : capitalizeSegments(segments);
}

function capitalizeSegments(segments) {
  const [first, ...others] = segments.filter(({ text }) => text);
  const text = first.isPending
    ? first.text
    : capitalizeFirst(first.text, ENGLISH);
  return [{ ...first, text }, ...others];
}

/** Returns whether the line begins with a long unknown field, which a later field probably continues. */
function isProse(fields, segments) {
  const [firstField] = listPendingTexts(fields);
  return (
    listPendingTexts(segments).includes(firstField) && isLongItem(firstField)
  );
}

function translateField(field) {
  const segments =
    translatePart(field) ??
    translateList(field) ??
    translateOuterClauses(field);
  return segments && !startsWithLowerCase(field)
    ? capitalizeSegments(segments)
    : segments;
}

/** Translates items between separators. At least half of them must be known. */
function translateList(field) {
  const parts = splitAtPattern(field, 'listSeparator');
  const segments = expandPending(
    translateSeparators(parts),
    translateQuantifiedItem,
  );
  const items = listPendingTexts(parts);
  const unknownItems = listPendingTexts(segments);
  if (unknownItems.length * 2 > items.length || unknownItems.some(isLongItem)) {
    return null;
  }
  // The verb of a Turkish sentence comes last: "Fındık, ceviz, badem içerir" is no list.
  const lastItem = items.at(-1);
  if (
    unknownItems.includes(lastItem) &&
    (countWords(lastItem) > 1 || items.length === 2)
  ) {
    return null;
  }
  return segments;
}

function translateQuantifiedItem(item) {
  const segments =
    translatePart(item) ??
    expandPending(
      translateSeparators(splitAtPattern(item, 'quantity')),
      translatePart,
    );
  return listPendingTexts(segments).length > 0 ? null : segments;
}

/** Translates a set expression that opens or closes `sentence`: "Kolay gelsin, bir çay alabilir miyim?". */
function translateOuterClauses(sentence) {
  const separators = findMatches(
    getPattern('clauseSeparator'),
    foldText(sentence),
  );
  for (const { start, end } of separators) {
    const [head, tail] = [sentence.slice(0, start), sentence.slice(end)];
    if (isSetExpression(head) || isSetExpression(tail)) {
      return expandPending(
        [...createSegments(head), { text: ', ' }, ...createSegments(tail)],
        translateField,
      );
    }
  }
  return null;
}

function isSetExpression(clause) {
  return countWords(clause) > 1 && findGlossaryEntry(clause) !== undefined;
}

function translatePart(part) {
  return translateItem(part)?.map(segment => ({
    ...segment,
    text: lowerEnglishInitial(segment.text),
  }));
}

/** Translates the conjunctions, portion words and percentages in the finished segments. */
function translateSeparators(segments) {
  const { menuWords } = getTextRules();
  const translateWords = text =>
    replaceMatches(
      'letters',
      replaceMatches('turkishPercentage', text, '$1%'),
      word => getOwnValue(menuWords, foldText(word)) ?? word,
    );
  return segments.map(segment =>
    segment.isPending ? segment : { text: translateWords(segment.text) },
  );
}

function splitAtPattern(text, patternName) {
  return splitAtMatches(
    text,
    findMatches(getPattern(patternName), foldText(text)),
  );
}

function isLongItem(text) {
  return countWords(text) > MAX_UNKNOWN_ITEM_WORD_COUNT;
}

function countWords(text) {
  const words = replaceMatches('quantity', foldText(text), ' ');
  return findMatches(getPattern('letters'), words).length;
}
