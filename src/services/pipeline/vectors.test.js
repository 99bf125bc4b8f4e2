// The vectors that the server's pipeline passes too.
import diacritics from '../../../server/lisan/data/turkish_diacritics.json';
import vectors from '../../../server/tests/vectors/text_pipeline.json';
import { translateTexts } from '.';
import { recaseSentence } from './casing';
import { removeAddedDashes, removeLoops } from './cleanup';
import { restoreDiacritics } from './diacritics';
import { findGlossaryEntry } from './glossary';
import { normalizeText } from './normalization';
import { isQuestion, splitSentences } from './sentences';
import { attachEnding } from './suffixes';

const STEPS = {
  normalizeText,
  recaseSentence,
  restoreDiacritics: sentence => restoreDiacritics(sentence, diacritics),
  splitSentences,
  isQuestion,
  findGlossaryEntry: text => findGlossaryEntry(text)?.turkish ?? null,
  attachEnding,
  removeLoops,
  removeAddedDashes,
};

describe.each(Object.entries(vectors.steps))('%s', (step, stepVectors) => {
  it.each(stepVectors)('$name', vector => {
    expect(STEPS[step](...vector.arguments)).toEqual(vector.expected);
  });
});

describe('translateTexts', () => {
  it.each(vectors.translations)('$name', async vector => {
    const { text, source, target, modelOutputs } = vector;
    async function translateSentences(sentences) {
      expect(sentences).not.toEqual([]);
      expect(Object.keys(modelOutputs)).toEqual(
        expect.arrayContaining(sentences),
      );
      return sentences.map(sentence => modelOutputs[sentence]);
    }

    const results = await translateTexts({
      texts: [text],
      source,
      target,
      translateSentences,
      diacritics,
    });

    expect(results).toEqual([
      {
        translatedText: vector.expected,
        glossaryId: vector.expectedGlossaryId ?? null,
      },
    ]);
  });

  it('leaves Turkish as it was typed without diacritics data', async () => {
    const translateSentences = jest.fn(async () => ['Our plane is late']);

    await translateTexts({
      texts: ['Ucagimiz gecikti'],
      source: 'tr',
      target: 'en',
      translateSentences,
      diacritics: null,
    });

    expect(translateSentences.mock.calls).toEqual([
      [['Ucagimiz gecikti'], 'tr', 'en'],
    ]);
  });
});
