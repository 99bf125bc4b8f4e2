// Glossary matching in the lines of Turkish menus, signs and receipts: prices, portions, lists and headings.
import { getTextRules } from '../../constants/languageData';
import { ENGLISH, TURKISH } from '../../constants/languages';
import {
  capitalizeFirst,
  lowerEnglishInitial,
  startsWithLowerCase,
} from './casing';
import { translateItem } from './menuItems';
import {
  compilePattern,
  findMatches,
  getOwnValue,
  getPattern,
  replaceMatches,
} from './rules';
import {
  createSegments,
  expandPending,
  listPendingTexts,
  splitAtMatches,
} from './segment';
import { isQuestion } from './sentences';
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
  const isProseField = getPattern('proseField').test(field);
  const segments =
    (isProseField ? null : translateItems(field)) ?? translateClauses(field);
  return segments && !startsWithLowerCase(field)
    ? capitalizeSegments(segments)
    : segments;
}

function translateItems(field) {
  if (getPattern('indivisibleToken').test(field)) {
    return null;
  }
  return (
    translateQuantifiedItem(field) ??
    translateListStatement(field) ??
    translateList(field)
  );
}

/** Translates a fixed wording around known items: "Eser miktarda fındık ve susam içerebilir". */
function translateListStatement(field) {
  for (const [pattern, english] of Object.entries(
    getTextRules().listStatements,
  )) {
    const [, prefix, list, punctuation] =
      compilePattern(pattern).exec(foldText(field)) ?? [];
    const items =
      list &&
      translateList(field.slice(prefix.length, prefix.length + list.length));
    if (items && listPendingTexts(items).length === 0) {
      const content = items.map(({ text }) => text).join('');
      return [
        { text: english.replace('CONTENT', () => content) + punctuation },
      ];
    }
  }
  return null;
}

/** Translates items between separators. At least half of them must be known, and the others short. */
function translateList(field) {
  const parts = splitAtPattern(field, 'listSeparator');
  const items = listPendingTexts(parts);
  if (items.some(item => isLongItem(item) && !translateQuantifiedItem(item))) {
    return null;
  }
  const segments = expandPending(
    translateSeparators(parts),
    translateQuantifiedItem,
  );
  const unknownItems = listPendingTexts(segments);
  if (unknownItems.length * 2 > items.length) {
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
  return (
    translatePart(item) ??
    translateAroundMatches(item, 'finalPrice') ??
    translateAroundMatches(item, 'quantity')
  );
}

function translateAroundMatches(item, patternName) {
  const parts = splitAtPattern(item, patternName);
  const segments = expandPending(translateSeparators(parts), translatePart);
  return listPendingTexts(segments).length > 0 ? null : segments;
}

/** Separates a set expression, or clauses without punctuation, of which the model would translate only one. */
function translateClauses(sentence) {
  const [separator] = findMatches(
    getPattern('clauseBoundary'),
    foldText(sentence),
  );
  if (!separator) {
    return null;
  }
  const head = sentence.slice(0, separator.start);
  const tail = capitalizeFirst(sentence.slice(separator.end), TURKISH);
  const punctuation = isQuestion(head, TURKISH) ? '? ' : '. ';
  return expandPending(
    [...createSegments(head + punctuation), ...createSegments(tail)],
    translateField,
  );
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
