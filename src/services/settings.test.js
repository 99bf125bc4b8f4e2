import {
  createTestDevice,
  startServices,
} from '../../dev/testing/createTestDevice';

async function loadSettingsState(options) {
  const { settings } = await startServices(await createTestDevice(options));
  return settings.getState();
}

it.each([
  ['en-GB', { sourceLang: 'en', targetLang: 'tr' }],
  ['tr-TR', { sourceLang: 'tr', targetLang: 'en' }],
  ['de-AT', { sourceLang: 'de', targetLang: 'tr' }],
])(
  'derives the default pair from the locale %s',
  async (languageTag, expectedPair) => {
    expect(
      await loadSettingsState({ controls: { languageTag } }),
    ).toMatchObject(expectedPair);
  },
);

it.each(['{"state": {"sourceL', 'null', '[]', '{"state": 7}'])(
  'uses the defaults when the stored value is %s',
  async settings => {
    expect(await loadSettingsState({ stores: { settings } })).toMatchObject({
      sourceLang: 'en',
      speechRate: 1,
    });
  },
);

it('resets an invalid setting and keeps the others', async () => {
  const settings = { sourceLang: 'sv', speechRate: 9 };

  expect(await loadSettingsState({ stores: { settings } })).toMatchObject({
    sourceLang: 'sv',
    speechRate: 1,
  });
});

it('keeps the install ID when the settings are corrupt', async () => {
  const device = await createTestDevice();
  const { installId } = await startServices(device);

  device.storedValues.set('settings', '{');

  expect((await startServices(device)).installId).toBe(installId);
});

it('tells the user when a change cannot be saved', async () => {
  const device = await createTestDevice();
  const { settings } = await startServices(device);
  device.controls.setState({ isStorageFull: true });

  settings.setState({ autoSpeak: false });
  await Promise.resolve();

  expect(device.events).toContainEqual({
    type: 'showError',
    message: 'That change wasn’t saved. Your phone may be full.',
  });
});
