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

  await doublePressControl('Back');

  expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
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
  await renderApp();
  await pressControl('Text', 'tab');
  await pressControl('Translate from: English');

  await doublePressControl('Arabic', 'radio');

  expect(screen.getByRole('heading', { name: 'Text' })).toBeOnTheScreen();
});
