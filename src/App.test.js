import { screen } from '@testing-library/react-native';

import { pressControl, renderApp } from '../dev/testing/renderApp';

it('explains a failure to open the storage', async () => {
  await renderApp({ controls: { isStorageFull: true } });

  expect(screen.getByText('Lisan ran into a problem')).toBeOnTheScreen();
});

it('starts on Retry once the storage works', async () => {
  const { setControls } = await renderApp({
    controls: { isStorageFull: true },
  });
  await setControls({ isStorageFull: false });

  await pressControl('Retry');

  expect(await screen.findByText('Travel tools')).toBeOnTheScreen();
});

it('replaces a screen that throws with the error screen', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await renderApp({
    routes: {
      '/translate': () => ({
        translatedText: 'Merhaba',
        detectedLang: 'unknown',
      }),
    },
  });
  await pressControl('Text', 'tab');

  await pressControl('The bill, please.');

  expect(await screen.findByText('Lisan ran into a problem')).toBeOnTheScreen();
});
