// Edits of a sentence that select the sense that a traveler means.
import { lowerEnglishInitial } from './casing';
import { findTerms } from './menuItems';
import { compilePattern, findMatches, getPattern } from './rules';
import { foldText } from './spelling';

// Shorter dish names, such as "çay" and "dolma", are known to the model or have another meaning.
const MIN_DISH_NAME_LENGTH = 9;

export function applyRewrites(sentence, rules = [], placeholders) {
  let rewritten = sentence;
  let folded = foldText(sentence);
  for (const rule of rules) {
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

/** Replaces the dishes in a Turkish sentence about food with placeholders for their English names. */
export function maskDishNames(sentence, placeholders) {
  if (!getPattern('foodContext').test(foldText(sentence))) {
    return sentence;
  }
  const dishes = findTerms(sentence).filter(
    ({ entry, start, end }) =>
      entry.description && end - start >= MIN_DISH_NAME_LENGTH,
  );
  return replaceSpans(sentence, dishes, ({ entry }) =>
    placeholders.addValue(lowerEnglishInitial(entry.english)),
  );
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
