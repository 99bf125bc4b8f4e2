// The steps immediately before and after the model, for sentences that no phrasebook or glossary entry answers.
import { getTextRules } from '../../constants/languageData';
import { TURKISH } from '../../constants/languages';
import { capitalizeFirst, recaseSentence, startsWithUpperCase } from './casing';
import { removeAddedDashes, removeLoops } from './cleanup';
import { restoreDiacritics } from './diacritics';
import { Placeholders } from './placeholders';
import { applyRewrites, maskDishNames } from './rewrites';
import { getPattern, hasLetters, replaceMatches } from './rules';
import { isQuestion } from './sentences';

/** Resolves to a Map from each sentence to its translation. One whose revealed token was altered is retried fully masked. */
export async function translateWithModel(sentences, options) {
  const inputs = [...new Set(sentences)].map(sentence =>
    prepareInput(sentence, options),
  );
  const outputs = await runModel(
    inputs.map(({ revealed }) => revealed),
    options,
  );
  const failures = inputs.filter(
    ({ placeholders, revealed }) =>
      !placeholders.hasRevealedTokens(outputs.get(revealed)),
  );
  const retries = await runModel(
    failures.map(({ masked }) => masked),
    options,
  );
  return new Map(
    inputs.map(input => {
      const isRevealed = !failures.includes(input);
      const output = isRevealed
        ? outputs.get(input.revealed)
        : retries.get(input.masked);
      return [input.sentence, finishOutput(output, input, isRevealed, options)];
    }),
  );
}

function prepareInput(sentence, { source, target, diacritics }) {
  const placeholders = new Placeholders();
  let masked = placeholders.maskTokens(sentence, source);
  if (source === TURKISH) {
    masked = diacritics ? restoreDiacritics(masked, diacritics) : masked;
    masked = maskDishNames(recaseSentence(masked, source), placeholders);
  } else {
    masked = recaseSentence(masked, source);
  }
  const rules = getTextRules().inputRewrites[`${source}-${target}`];
  masked = applyRewrites(masked, rules, placeholders);
  if (
    getPattern('unpunctuatedEnding').test(masked) &&
    isQuestion(masked, source)
  ) {
    masked += '?';
  }
  const revealed = placeholders.revealTokens(masked);
  return { sentence, masked, revealed, placeholders };
}

async function runModel(texts, { source, target, translateSentences }) {
  const outputs = new Map(texts.map(text => [text, text]));
  const pending = [...outputs.keys()].filter(text =>
    hasLetters(replaceMatches('protectedToken', text, '')),
  );
  if (pending.length > 0) {
    const translations = await translateSentences(pending, source, target);
    pending.forEach((text, index) =>
      outputs.set(text, cleanOutput(translations[index], text, target)),
    );
  }
  return outputs;
}

function cleanOutput(output, modelInput, target) {
  const withoutDashes = removeAddedDashes(output, modelInput, target);
  return removeLoops(withoutDashes, modelInput).trim() || modelInput;
}

function finishOutput(output, input, isRevealed, { source, target }) {
  const { sentence, placeholders } = input;
  const rules = getTextRules().outputRewrites[`${source}-${target}`];
  const restored = applyRewrites(
    placeholders.restoreValues(output, target, isRevealed),
    rules,
    placeholders,
  );
  const needsCapital =
    startsWithUpperCase(sentence) &&
    restored.search(getPattern('protectedToken')) !== 0;
  return needsCapital ? capitalizeFirst(restored, target) : restored;
}
