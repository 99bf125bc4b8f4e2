import {
  createTestDevice,
  startServices,
} from '../../dev/testing/createTestDevice';

const REQUEST = { mode: 'text', text: "It's here", source: 'en', target: 'tr' };

async function startTranslator(respond = () => ({ translatedText: 'Burada' })) {
  return startServices(
    await createTestDevice({ routes: { '/translate': respond } }),
  );
}

it('saves the translation to History', async () => {
  const { translator, history } = await startTranslator();

  const { id } = await translator.translateText(REQUEST);

  expect(await history.getEntry(id)).toMatchObject({
    mode: 'text',
    sourceText: "It's here",
    translatedText: 'Burada',
    offline: false,
  });
});

it('identifies a request by the install ID', async () => {
  const { translator, installId } = await startTranslator((_body, config) => ({
    translatedText: config.headers['X-Install-Id'],
  }));

  expect((await translator.translateText(REQUEST)).translatedText).toBe(
    installId,
  );
});

it('gives a request a timeout of ten seconds', async () => {
  const respond = jest.fn(() => ({ translatedText: 'Burada' }));
  const { translator } = await startTranslator(respond);

  await translator.translateText(REQUEST);

  expect(respond).toHaveBeenCalledWith(
    expect.anything(),
    expect.objectContaining({ timeout: 10_000 }),
  );
});

it('records a detected third language as the source', async () => {
  const { translator } = await startTranslator(() => ({
    translatedText: 'Burada',
    detectedLang: 'de',
  }));

  expect(
    await translator.translateText({ ...REQUEST, detect: true }),
  ).toMatchObject({ sourceLang: 'de', targetLang: 'tr' });
});

it('charges nothing for a request that is cancelled as it completes', async () => {
  const { translator, quota } = await startTranslator();
  const controller = new AbortController();

  await Promise.allSettled([
    translator.runTranslation(
      { mode: 'text', signal: controller.signal },
      async () => controller.abort(),
    ),
  ]);

  expect(quota.store.getState().translationsUsed).toBe(0);
});

it('rejects identical languages', async () => {
  const { translator } = await startTranslator();

  await expect(
    translator.translateText({ ...REQUEST, target: 'en' }),
  ).rejects.toMatchObject({ code: 'identical_languages' });
});
