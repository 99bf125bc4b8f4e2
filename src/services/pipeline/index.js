// Translation of whole texts, through English. server/lisan/text/ has the same steps in Python.
import { getTextRules } from '../../constants/languageData';
import { ENGLISH, TURKISH } from '../../constants/languages';
import { findEntryByEnglish, findGlossaryEntry } from './glossary';
import { splitLayout } from './layout';
import { translateItem } from './menuItems';
import { translateLine } from './menuLines';
import { translateWithModel } from './modelStep';
import { normalizeText } from './normalization';
import { translatePhrase } from './phrasebook';
import { getPattern } from './rules';
import { createSegments, expandPending, listPendingTexts } from './segment';
import { splitSentences } from './sentences';
import { foldText } from './spelling';

// No phrase or glossary entry has more characters.
const MAX_ENTRY_LENGTH = 120;

/**
 * Translates `texts` and keeps their layout. Resolves to `[{ translatedText, glossaryId }]`.
 *
 * `translateSentences(sentences, source, target)` is called only if a sentence needs a model.
 * `diacritics` is the content of turkish_diacritics.json, or null to leave Turkish as it was typed.
 */
export async function translateTexts(options) {
  const { texts, source, target } = options;
  if (source !== ENGLISH && target !== ENGLISH) {
    return translateThroughEnglish(options);
  }
  const documents = texts.map(text => segmentText(text, source, target));
  const sentences = documents.flatMap(listPendingTexts);
  const outputs = await translateWithModel(sentences, options);
  return documents.map(segments => joinSegments(segments, outputs));
}

async function translateThroughEnglish(options) {
  const pivots = await translateTexts({ ...options, target: ENGLISH });
  const texts = pivots.map(({ translatedText }) => translatedText);
  const results = await translateTexts({ ...options, texts, source: ENGLISH });
  return results.map(({ translatedText, glossaryId }, index) => ({
    translatedText,
    glossaryId: pivots[index].glossaryId ?? glossaryId,
  }));
}

/** Splits `text`, and translates the segments that the phrasebook or the glossary knows. */
function segmentText(rawText, source, target) {
  let text = normalizeText(rawText);
  // Line by line, the sign "SİGARA / İÇİLMEZ" would read "Smoking / Do not drink".
  if (source === TURKISH && isWrappedSign(text)) {
    text = text.replace(/\s+/g, ' ').trim();
  }
  const lookUp = part => findTranslation(part, source, target);
  let segments = splitLayout(text, source);
  // An entry can span several sentences, so lookup runs both before and after sentence splitting.
  segments = expandPending(segments, lookUp);
  segments = expandPending(segments, line => splitLine(line, source, target));
  segments = expandPending(segments, lookUp);
  return source === TURKISH ? expandPending(segments, translateLine) : segments;
}

function isWrappedSign(text) {
  return (
    getPattern('wrappedSign').test(text) &&
    (findGlossaryEntry(text) !== undefined ||
      getPattern('wrappedProhibition').test(foldText(text)))
  );
}

function findTranslation(text, source, target) {
  if (text.length > MAX_ENTRY_LENGTH) {
    return null;
  }
  const phrase = translatePhrase(text, source, target);
  if (phrase) {
    return [{ text: phrase }];
  }
  if (source === TURKISH) {
    return translateItem(text);
  }
  const entry =
    target === TURKISH &&
    getPattern('plainName').test(text) &&
    findEntryByEnglish(text);
  return entry ? [{ text: entry.turkish, glossaryId: entry.id }] : null;
}

function splitLine(line, source, target) {
  const isUnspaced = getTextRules().unspacedLanguages.includes(target);
  const separator = { text: isUnspaced ? '' : ' ' };
  return splitSentences(line, source)
    .flatMap(sentence => [separator, ...createSegments(sentence)])
    .slice(1);
}

function joinSegments(segments, outputs) {
  const matches = segments.filter(({ glossaryId }) => glossaryId);
  const isOneEntry =
    matches.length === 1 && listPendingTexts(segments).length === 0;
  return {
    translatedText: segments
      .map(({ text, isPending }) => (isPending ? outputs.get(text) : text))
      .join(''),
    glossaryId: isOneEntry ? matches[0].glossaryId : null,
  };
}
