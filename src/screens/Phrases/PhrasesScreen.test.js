import { fireEvent, screen } from '@testing-library/react-native';

import { pressControl, renderApp } from '../../../dev/testing/renderApp';

async function openPhrases(options) {
  await renderApp(options);
  await pressControl('Phrases');
}

function enterQuery(query) {
  fireEvent.changeText(
    screen.getByLabelText('Search phrases and dishes'),
    query,
  );
}

it('shows a category to a free user without a connection', async () => {
  await openPhrases({ controls: { isAirplaneMode: true } });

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

it.each([
  [
    'fi',
    'tr',
    'There are no Finnish phrases yet, so these are in English and Turkish.',
  ],
  [
    'en',
    'el',
    'There are no Greek phrases yet, so these are in English and Turkish.',
  ],
  [
    'de',
    'el',
    'There are no Greek phrases yet, so these are in German and English.',
  ],
])(
  'names the languages that it shows for the pair %s to %s',
  async (sourceLang, targetLang, expected) => {
    await openPhrases({
      stores: { settings: { isOnboarded: true, sourceLang, targetLang } },
    });

    expect(screen.getByText(expected)).toBeOnTheScreen();
  },
);

it('translates a query without matches on the Text screen', async () => {
  await openPhrases({
    routes: { '/translate': () => ({ translatedText: 'ksilofon' }) },
  });
  enterQuery('xylophone');

  await pressControl('Translate it');

  expect(await screen.findByText('ksilofon')).toBeOnTheScreen();
});
