// Edits of a sentence that select the sense that a traveler means.
import { getTextRules } from '../../constants/languageData';
import { compilePattern, findMatches, getPattern } from './rules';
import { foldText } from './spelling';

export function applyRewrites(sentence, rules = [], placeholders) {
  let rewritten = sentence;
  let folded = foldText(sentence);
  for (const rule of rules) {
    if (!folded.includes(rule.keyword)) {
      continue;
    }
    const matches = findMatches(compilePattern(rule.pattern), folded);
    if (matches.length > 0 && hasContext(folded, rule)) {
      rewritten = replaceSpans(rewritten, matches, () =>
        rule.isTerm
          ? placeholders.addValue(rule.replacement)
          : rule.replacement,
      );
      folded = foldText(rewritten);
    }
  }
  return rewritten;
}

/** Writes Turkish numbers above 1,000 in digits, because the model can drop the "bin" of "bin iki yüz elli". */
export function convertNumberWords(sentence) {
  const numbers = findMatches(
    getPattern('turkishThousands'),
    foldText(sentence),
  );
  return replaceSpans(sentence, numbers, ({ text }) => parseNumber(text));
}

function parseNumber(foldedWords) {
  let [thousands, remainder] = [0, 0];
  for (const word of foldedWords.split(' ')) {
    const value = getTextRules().turkishNumbers[word];
    if (value === 1000) {
      [thousands, remainder] = [remainder || 1, 0];
    } else if (value === 100) {
      remainder = (remainder || 1) * 100;
    } else {
      remainder += value;
    }
  }
  return thousands * 1000 + remainder;
}

function hasContext(folded, { requires, unless }) {
  if (requires && !compilePattern(requires).test(folded)) {
    return false;
  }
  return !(unless && compilePattern(unless).test(folded));
}

function replaceSpans(text, spans, getReplacement) {
  let result = '';
  let start = 0;
  for (const span of spans) {
    result += text.slice(start, span.start) + getReplacement(span);
    start = span.end;
  }
  return result + text.slice(start);
}
