// The steps immediately before and after the model, for sentences that no phrasebook or glossary entry answers.
import { getTextRules } from '../../constants/languageData';
import { LANGUAGES_BY_CODE, TURKISH } from '../../constants/languages';
import { capitalizeFirst, recaseSentence, startsWithUpperCase } from './casing';
import {
  removeAddedDashes,
  removeAddedLabels,
  removeAddedPunctuation,
  removeLoops,
} from './cleanup';
import { restoreDiacritics } from './diacritics';
import { maskDishNames, maskTurkishNames } from './names';
import { Placeholders } from './placeholders';
import { applyRewrites, convertNumberWords } from './rewrites';
import { getPattern } from './rules';
import { isQuestion } from './sentences';

/** Resolves to a Map from each sentence to its translation. One whose revealed token was altered is retried fully masked. */
export async function translateWithModel(sentences, options) {
  const inputs = [...new Set(sentences)].map(sentence =>
    prepareInput(sentence, options),
  );
  const modelInputs = inputs.filter(({ masked }) =>
    getPattern('unmaskedWord').test(masked),
  );
  const outputs = new Map([
    ...inputs.map(({ revealed }) => [revealed, revealed]),
    ...(await runModel(
      modelInputs.map(({ revealed }) => revealed),
      options,
    )),
  ]);
  const failures = inputs.filter(
    ({ placeholders, revealed }) =>
      !placeholders.hasRevealedTokens(outputs.get(revealed), revealed),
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
    masked = recaseSentence(masked, source);
    masked = maskDishNames(convertNumberWords(masked), placeholders);
  } else {
    masked = recaseSentence(masked, source);
  }
  if (LANGUAGES_BY_CODE[target].script === 'Latn') {
    masked = maskTurkishNames(masked, source, target, placeholders);
  }
  const rules = getTextRules().inputRewrites[`${source}-${target}`];
  const rewritten = applyRewrites(masked, rules, placeholders);
  masked = startsWithUpperCase(masked)
    ? capitalizeFirst(rewritten, source)
    : rewritten;
  if (
    /[\p{L}\p{N}]$/u.test(masked) &&
    !getPattern('questionMark').test(masked) &&
    isQuestion(masked, source)
  ) {
    masked += '?';
  }
  const revealed = placeholders.revealTokens(masked);
  return { sentence, masked, revealed, placeholders };
}

async function runModel(texts, { source, target, translateSentences }) {
  const pending = [...new Set(texts)];
  const modelInputs = pending.map(text =>
    punctuateLoneWord(text, source, target),
  );
  const outputs =
    pending.length > 0
      ? await translateSentences(modelInputs, source, target)
      : [];
  return new Map(
    pending.map((text, index) => [
      text,
      cleanOutput(outputs[index], text, target),
    ]),
  );
}

/** Some models read an unpunctuated word as a page title, and replace it: "Hasan" gives "Ischia Island". */
function punctuateLoneWord(text, source, target) {
  const ending = getTextRules().loneWordEndings[`${source}-${target}`] ?? '';
  return getPattern('loneWord').test(text) ? text + ending : text;
}

function cleanOutput(output, modelInput, target) {
  const withoutPunctuation = removeAddedPunctuation(output, modelInput);
  const withoutDashes = removeAddedDashes(
    withoutPunctuation,
    modelInput,
    target,
  );
  const withoutLabels = removeAddedLabels(withoutDashes, modelInput);
  return removeLoops(withoutLabels, modelInput).trim() || modelInput;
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
