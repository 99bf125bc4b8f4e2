import { readFileSync } from 'node:fs';

import {
  createEngineAdapters,
  describeWithModels,
} from '../../../dev/testing/models';
import diacritics from '../../../server/lisan/data/turkish_diacritics.json';
import { translateTexts } from '../pipeline';
import { loadTranslationModel } from '.';

const VECTORS_DIRECTORY = 'server/tests/vectors';
const CASES = ['travel-cases.jsonl', 'regression-cases.jsonl']
  .flatMap(name =>
    readFileSync(`${VECTORS_DIRECTORY}/${name}`, 'utf8').trim().split('\n'),
  )
  .map(line => JSON.parse(line));
const DIRECTIONS = ['en-tr', 'tr-en'];

describeWithModels(DIRECTIONS, 'travel cases on the JavaScript engine', () => {
  const models = {};

  beforeAll(async () => {
    const adapters = createEngineAdapters(DIRECTIONS);
    for (const direction of DIRECTIONS) {
      models[direction] = await loadTranslationModel(adapters, `/${direction}`);
    }
  });

  afterAll(() =>
    Promise.all(Object.values(models).map(model => model.release())),
  );

  function translateSentences(sentences, source, target) {
    return models[`${source}-${target}`].translateSentences(sentences);
  }

  // The default `forbiddenPattern` matches no text.
  test.each(CASES)(
    '$category: $text',
    async ({
      text,
      source,
      target,
      requiredPattern,
      forbiddenPattern = '(?!)',
    }) => {
      const [{ translatedText }] = await translateTexts({
        texts: [text],
        source,
        target,
        translateSentences,
        diacritics,
      });

      expect(translatedText).toMatch(new RegExp(requiredPattern, 'isu'));
      expect(translatedText).not.toMatch(new RegExp(forbiddenPattern, 'isu'));
    },
  );
});
