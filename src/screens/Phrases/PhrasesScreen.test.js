import { fireEvent, screen } from '@testing-library/react-native';

import { pressControl, renderApp } from '../../../dev/testing/renderApp';

async function openPhrases(controls) {
  await renderApp({ controls });
  await pressControl('Phrases');
}

function enterQuery(query) {
  fireEvent.changeText(
    screen.getByLabelText('Search phrases and dishes'),
    query,
  );
}

it('shows a category to a free user without a connection', async () => {
  await openPhrases({ isAirplaneMode: true });

  await pressControl('Eating out', 'radio');

  expect(screen.getByText('Hesap, lütfen.')).toBeOnTheScreen();
});

it('finds a dish that is typed without Turkish letters', async () => {
  await openPhrases();

  enterQuery('IMAM bayildi');

  expect(screen.getByText('İmam bayıldı')).toBeOnTheScreen();
});

it('lists a starred phrase under Starred', async () => {
  await openPhrases();
  await pressControl('Eating out', 'radio');
  await pressControl('Add star');

  await pressControl('Starred', 'radio');

  expect(screen.getByText('Hesap, lütfen.')).toBeOnTheScreen();
});

it('says that English replaces a language without phrases', async () => {
  await openPhrases({ languageTag: 'fi-FI' });

  expect(
    screen.getByText(
      'There are no Finnish phrases yet, so these are in English.',
    ),
  ).toBeOnTheScreen();
});

it('passes a query without matches to the Text screen', async () => {
  await openPhrases();
  enterQuery('xylophone');

  await pressControl('Translate it');

  expect(screen.getByLabelText('Text to translate')).toHaveDisplayValue(
    'xylophone',
  );
});
