import { describeWithModels } from '../../../dev/testing/models';
import {
  createRealBasePack,
  createRealPack,
  createTestPack,
  startPackServices,
} from '../../../dev/testing/packs';

const ENGLISH_REQUEST = {
  text: 'My brother bought a red bicycle.',
  source: 'en',
  target: 'tr',
};
const TURKISH_REQUEST = {
  text: 'kardesim kirmizi bir bisiklet aldi',
  source: 'tr',
  target: 'en',
};
const SWEDISH_REQUEST = {
  text: 'Min bror köpte en röd cykel.',
  source: 'sv',
  target: 'tr',
};

/** Starts the services with `installedPacks` on disk. `sessions` records each ONNX session. */
async function startTranslator(installedPacks) {
  const { device, files, packs, offlineTranslator, onnxRuntime, subscription } =
    await startPackServices();
  for (const { archive, ...pack } of installedPacks) {
    await files.writeBytes('/cache/archive.zip', archive);
    await packs.installed.installPack(pack, '/cache/archive.zip');
  }
  const sessions = [];
  const { createSession } = onnxRuntime;
  onnxRuntime.createSession = async (graphPath, dataPath) => {
    const session = await createSession(graphPath, dataPath);
    sessions.push({
      direction: graphPath.split('/').at(-2),
      release: jest.spyOn(session, 'release'),
    });
    return session;
  };

  async function listLoadedDirections() {
    await packs.installed.runExclusively(() => {});
    const openSessions = sessions.filter(
      ({ release }) => release.mock.calls.length === 0,
    );
    return [...new Set(openSessions.map(({ direction }) => direction))];
  }

  /** Calls `action` once, after the next translation has loaded its model. */
  function runDuringTranslation(action) {
    const { createTensor } = onnxRuntime;
    jest
      .spyOn(onnxRuntime, 'createTensor')
      .mockImplementationOnce((...parameters) => {
        action();
        return createTensor(...parameters);
      });
  }

  return {
    ...offlineTranslator,
    device,
    packs,
    subscription,
    sessions,
    listLoadedDirections,
    runDuringTranslation,
  };
}

describe('without a usable model', () => {
  it('translates a phrasebook sentence without a pack or Premium', async () => {
    const { offlineTranslator } = await startPackServices({
      controls: { subscription: 'none' },
    });

    const result = await offlineTranslator.translateText({
      text: 'Thank you',
      source: 'en',
      target: 'tr',
    });

    expect(result.translatedText).toMatch(/^Teşekkür ederim/);
  });

  it('returns the ID of a glossary match', async () => {
    const { translateText } = await startTranslator([]);

    const result = await translateText({
      text: 'İçli köfte',
      source: 'tr',
      target: 'en',
    });

    expect(result.glossaryId).toBe('icli-kofte');
  });

  it('rejects with pack_required when the pair has no pack', async () => {
    const { translateText } = await startTranslator([createTestPack('tr-en')]);

    await expect(translateText(SWEDISH_REQUEST)).rejects.toMatchObject({
      code: 'pack_required',
    });
  });

  it('rejects with pack_required when the base was deleted', async () => {
    const { translateText, packs } = await startTranslator([
      createTestPack('tr-en'),
      createTestPack('tr-sv'),
    ]);

    await packs.deletePack('tr-en');

    await expect(translateText(SWEDISH_REQUEST)).rejects.toMatchObject({
      code: 'pack_required',
    });
  });

  it('rejects with pack_locked after Premium has ended', async () => {
    const { translateText, subscription } = await startTranslator([
      createTestPack('tr-en'),
    ]);

    subscription.store.setState({ isPremium: false });

    await expect(translateText(ENGLISH_REQUEST)).rejects.toMatchObject({
      code: 'pack_locked',
    });
  });

  it('rejects with pack_damaged when the model does not load', async () => {
    const { translateText } = await startTranslator([createTestPack('tr-en')]);

    await expect(translateText(ENGLISH_REQUEST)).rejects.toMatchObject({
      code: 'pack_damaged',
    });
  });
});

describeWithModels(['en-tr', 'tr-en'], 'with the real base pack', () => {
  let basePack, translator;

  beforeAll(() => {
    basePack = createRealBasePack();
  });

  beforeEach(async () => {
    translator = await startTranslator([basePack]);
  });

  afterEach(() => translator.packs.deletePack('tr-en'));

  it('translates a sentence that is in no phrasebook', async () => {
    expect(await translator.translateText(ENGLISH_REQUEST)).toEqual({
      translatedText: 'Kardeşim kırmızı bisiklet aldı.',
      glossaryId: null,
    });
  });

  it('translates Turkish that was typed without its letters', async () => {
    const result = await translator.translateText(TURKISH_REQUEST);

    expect(result.translatedText).toMatch(
      /my brother .* a red (bike|bicycle)/i,
    );
  });

  it('loads no model for a phrasebook sentence', async () => {
    await translator.translateText({ ...ENGLISH_REQUEST, text: 'Thank you' });

    expect(translator.sessions).toEqual([]);
  });

  it('loads each direction once when the speakers alternate', async () => {
    await Promise.all(
      [ENGLISH_REQUEST, TURKISH_REQUEST, ENGLISH_REQUEST].map(request =>
        translator.translateText(request),
      ),
    );

    expect(translator.sessions.map(({ direction }) => direction)).toEqual([
      'en-tr',
      'en-tr',
      'tr-en',
      'tr-en',
    ]);
  });

  it('rejects with cancelled when the signal aborts during a translation', async () => {
    const controller = new AbortController();
    translator.runDuringTranslation(() => controller.abort());

    const translation = translator.translateText(ENGLISH_REQUEST, {
      signal: controller.signal,
    });

    await expect(translation).rejects.toMatchObject({ code: 'cancelled' });
  });

  it.each([
    [
      'the app enters the background',
      ({ device }) => device.controls.setState({ isForeground: false }),
    ],
    ['the pack is deleted', ({ packs }) => packs.deletePack('tr-en')],
  ])(
    'releases the model only after the running translation when %s',
    async (_event, action) => {
      translator.runDuringTranslation(() => action(translator));

      const result = await translator.translateText(ENGLISH_REQUEST);

      expect(result.translatedText).toBe('Kardeşim kırmızı bisiklet aldı.');
      expect(await translator.listLoadedDirections()).toEqual([]);
    },
  );

  describeWithModels(['sv-en'], 'and a real Swedish pack', () => {
    let swedishPack;

    beforeAll(() => {
      swedishPack = createRealPack('tr-sv', ['sv-en']);
    });

    beforeEach(async () => {
      translator = await startTranslator([basePack, swedishPack]);
    });

    it('translates through English even if the base is deleted during the first step', async () => {
      translator.runDuringTranslation(() =>
        translator.packs.deletePack('tr-en'),
      );

      const result = await translator.translateText(SWEDISH_REQUEST);

      expect(result.translatedText).toBe('Kardeşim kırmızı bisiklet aldı.');
    });

    it('releases the models of the previous pair', async () => {
      await translator.translateText(SWEDISH_REQUEST);

      await translator.translateText(ENGLISH_REQUEST);

      expect(await translator.listLoadedDirections()).toEqual(['en-tr']);
    });
  });
});
