import { fireEvent, screen } from '@testing-library/react-native';

import { pressControl, renderApp } from '../../../dev/testing/renderApp';

async function searchSourceLanguages(query, options) {
  await renderApp(options);
  await pressControl('Translate from: English');
  fireEvent.changeText(screen.getByLabelText('Search languages'), query);
}

it('sets the selected language', async () => {
  await searchSourceLanguages('almanca');

  await pressControl('German', 'radio');

  expect(
    screen.getByRole('button', { name: 'Translate from: German' }),
  ).toBeOnTheScreen();
});

it('marks a language that the server cannot translate', async () => {
  await searchSourceLanguages('German', {
    routes: {
      '/languages': () => ({ sources: ['en', 'tr'], targets: ['de'] }),
    },
  });

  expect(
    await screen.findByRole('radio', { name: 'German, Unavailable' }),
  ).toBeOnTheScreen();
});

it('says when no language matches', async () => {
  await searchSourceLanguages('klingon');

  expect(await screen.findByText('No language found')).toBeOnTheScreen();
});
