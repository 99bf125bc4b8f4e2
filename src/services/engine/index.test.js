import {
  createEngineAdapters,
  describeWithModels,
} from '../../../dev/testing/models';
import { loadTranslationModel } from '.';

const LONG_TEXT = Array(200).fill(
  'My flight was cancelled and I need a hotel for tonight.',
);

describeWithModels(['en-tr', 'tr-en'], 'loadTranslationModel', () => {
  let adapters;
  let model;

  beforeAll(async () => {
    adapters = createEngineAdapters(['en-tr', 'tr-en']);
    model = await loadTranslationModel(adapters, '/en-tr');
  });

  afterAll(() => model.release());

  test('translates each English sentence into Turkish, in order', async () => {
    const translations = await model.translateSentences([
      LONG_TEXT[0],
      'The museum opens at nine.',
    ]);

    expect(translations).toEqual([
      'Uçuşum iptal edildi ve bu gece için bir otele ihtiyacım var.',
      'Müze dokuzda açılıyor.',
    ]);
  });

  test('translates with two models at the same time', async () => {
    const reverseModel = await loadTranslationModel(adapters, '/tr-en');

    const translations = await Promise.all([
      model.translateSentences(['The museum opens at nine.']),
      reverseModel.translateSentences(['Pasaportumu kaybettim.']),
    ]);
    await reverseModel.release();

    expect(translations).toEqual([
      ['Müze dokuzda açılıyor.'],
      ['I lost my passport.'],
    ]);
  });

  test('returns no translations for no sentences', async () => {
    expect(await model.translateSentences([])).toEqual([]);
  });

  test('cancels a long translation when its signal aborts', async () => {
    const controller = new AbortController();
    setTimeout(() => controller.abort(), 0);

    const translation = model.translateSentences(LONG_TEXT, {
      signal: controller.signal,
    });

    await expect(translation).rejects.toMatchObject({ code: 'cancelled' });
  });

  test('releases the encoder when the decoder fails to load', async () => {
    const encoder = { release: jest.fn() };
    const createSession = jest
      .fn()
      .mockResolvedValueOnce(encoder)
      .mockRejectedValueOnce(new Error('out of memory'));

    const loading = loadTranslationModel(
      { ...adapters, onnxRuntime: { createSession } },
      '/en-tr',
    );

    await expect(loading).rejects.toThrow('out of memory');
    expect(encoder.release).toHaveBeenCalledTimes(1);
  });
});

test('reads the source with one vocabulary and writes the target with another', async () => {
  const common = {
    scores: [0, 0, -1],
    normalization: { trie: [], replacements: {} },
  };
  const vocabularies = {
    source: {
      ...common,
      pieces: ['</s>', '<unk>', '▁eins'],
      types: [3, 2, 1],
      endId: 0,
    },
    target: {
      ...common,
      pieces: ['<unk>', '</s>', '▁one'],
      types: [2, 3, 1],
      endId: 1,
    },
  };
  const run = jest
    .fn()
    .mockResolvedValueOnce({})
    .mockResolvedValueOnce({ next_ids: { data: [2] } })
    .mockResolvedValueOnce({ next_ids: { data: [1] } });
  const model = await loadTranslationModel(
    {
      files: { readText: async () => JSON.stringify(vocabularies) },
      onnxRuntime: {
        createSession: async () => ({ inputMetadata: [], run }),
        createTensor: (_type, values) => values,
      },
    },
    '/de-en',
  );

  expect(await model.translateSentences(['eins'])).toEqual(['one']);
  expect(run).toHaveBeenNthCalledWith(1, {
    source_ids: [2, 0],
    source_mask: [1, 1],
  });
});
