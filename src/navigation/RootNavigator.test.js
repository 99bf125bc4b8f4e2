import { screen } from '@testing-library/react-native';

import {
  doublePressControl,
  pressControl,
  renderApp,
} from '../../dev/testing/renderApp';

async function openAboutScreen() {
  await renderApp();
  await pressControl('Settings', 'tab');
  await pressControl('About Lisan');
}

it('goes back one screen on a double tap', async () => {
  await openAboutScreen();
  await pressControl('Terms of use');

  await doublePressControl('Back');

  expect(
    screen.getByRole('heading', { name: 'About Lisan' }),
  ).toBeOnTheScreen();
});

it('opens one screen on a double tap', async () => {
  await openAboutScreen();
  await doublePressControl('Terms of use');

  await pressControl('Back');

  expect(
    screen.getByRole('heading', { name: 'About Lisan' }),
  ).toBeOnTheScreen();
});

it('closes only the picker on a double tap on its row', async () => {
  const snapshot = {
    base: 'USD',
    rates: { SEK: 10.5, TRY: 32.5 },
    fetchedAt: '2027-01-15T08:00:00.000Z',
  };
  await renderApp({ routes: { '/rates': () => snapshot } });
  await pressControl('Currency');
  await pressControl('Convert from: US Dollar');

  await doublePressControl('Swedish Krona, SEK', 'radio');

  expect(screen.getByRole('heading', { name: 'Currency' })).toBeOnTheScreen();
});
