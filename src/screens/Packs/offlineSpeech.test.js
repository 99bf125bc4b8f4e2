import { screen } from '@testing-library/react-native';

import { describeWithModels } from '../../../dev/testing/models';
import {
  createPackServer,
  createRealBasePack,
} from '../../../dev/testing/packs';
import { pressControl, renderApp } from '../../../dev/testing/renderApp';
import { getReadings, speakSentence } from '../../../dev/testing/speech';

// Simulated time, which passes much faster than the real model loads.
const WAIT_OPTIONS = { timeout: 3_600_000 };

describeWithModels(['en-tr', 'tr-en'], 'in airplane mode with a pack', () => {
  let basePack;

  beforeAll(() => {
    basePack = createRealBasePack();
  });

  async function openWithPack(destination) {
    const app = await renderApp({
      ...createPackServer([basePack]).deviceOptions,
      controls: { subscription: 'active' },
    });
    await pressControl('Offline packs');
    await pressControl('Download English pack');
    await screen.findByText(/Installed$/, {}, WAIT_OPTIONS);
    await pressControl('Back');
    await app.setControls({ isAirplaneMode: true });
    await pressControl(destination);
    return app;
  }

  it.each([
    ['Voice', 'English', 'The museum opens at nine.', /^Müze dokuzda/],
    ['Conversation', 'Turkish', 'Müze dokuzda açılıyor.', /^The museum opens/],
  ])(
    '%s reads the translation of spoken %s aloud',
    async (destination, languageName, text, expected) => {
      const app = await openWithPack(destination);

      await speakSentence(app, languageName, text);
      await screen.findByText(expected, {}, WAIT_OPTIONS);

      expect(getReadings(app)).toMatchObject([
        { text: expect.stringMatching(expected) },
      ]);
    },
  );
});
