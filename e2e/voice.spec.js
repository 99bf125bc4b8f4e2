import { expect, test } from './support/fixtures';
import { requireModels } from './support/models';
import { getReadings, holdMicrophone, speakSentence } from './support/speech';

const TURNS = [
  {
    language: 'en',
    text: 'Where is the station?',
    expected: /istasyon|İstasyon/,
  },
  { language: 'tr', text: 'Otelin arkasında.', expected: /hotel/i },
  { language: 'en', text: 'How much is a ticket?', expected: /bilet/i },
  { language: 'tr', text: 'Bugün ücretsiz.', expected: /free/i },
];

test.beforeEach(() => requireModels('tr'));

test('shows and reads the translation of a spoken sentence', async ({
  phone,
}) => {
  await phone.launchApp();
  await phone.openScreen('Voice');

  await speakSentence(phone, 'en', 'Where is the station?');

  await expect(phone.getText('İstasyon nerede?')).toBeVisible();
  expect(await getReadings(phone)).toEqual([
    { text: 'İstasyon nerede?', language: 'tr' },
  ]);
});

test('shows the other person a translation while the button is still held', async ({
  phone,
  page,
}) => {
  await phone.launchApp({ controls: { subscription: 'active' } });
  await phone.openScreen('Conversation');

  await holdMicrophone(phone, 'en', 'Where is the station?');

  await expect(
    page.getByTestId('half-B').getByText('İstasyon nerede?'),
  ).toBeVisible();
  expect(await getReadings(phone)).toEqual([]);
});

test('reopens a saved four-turn conversation after a restart', async ({
  phone,
  page,
}) => {
  await phone.launchApp({ controls: { subscription: 'active' } });
  await phone.openScreen('Conversation');
  for (const [index, { language, text }] of TURNS.entries()) {
    await speakSentence(phone, language, text);
    await expect.poll(() => getReadings(phone)).toHaveLength(index + 1);
  }
  await phone.pressControl('Save');
  await phone.getControl('Title', 'textbox').fill('At the hotel desk');
  await phone.pressControl('Save to History');
  await phone.getControl('Saved').waitFor();

  await phone.restartApp();
  await phone.openScreen('History');
  await phone.getText('At the hotel desk').click();

  const bubbles = page.getByRole('button', { name: /\(.+\)$/ });
  await expect(bubbles).toContainText(TURNS.map(turn => turn.text));
  await expect(bubbles).toContainText(TURNS.map(turn => turn.expected));
});
