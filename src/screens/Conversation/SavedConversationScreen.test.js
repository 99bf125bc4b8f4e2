import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  advanceTime,
  pressControl,
  renderApp,
} from '../../../dev/testing/renderApp';
import { getReadings, layOutChat } from '../../../dev/testing/speech';
import { createConversations } from '../../services/history/conversations';

const CREATED_AT = '2027-01-14T12:00:00.000Z';
const SESSION = {
  id: 'session',
  title: 'Tea garden',
  langA: 'en',
  langB: 'tr',
  createdAt: CREATED_AT,
  turns: [
    {
      id: 'first',
      speaker: 'A',
      sourceLang: 'en',
      targetLang: 'tr',
      sourceText: 'Two teas',
      translatedText: 'İki çay',
      at: CREATED_AT,
    },
    {
      id: 'second',
      speaker: 'B',
      sourceLang: 'tr',
      targetLang: 'en',
      sourceText: 'Hemen geliyor',
      translatedText: '',
      at: CREATED_AT,
    },
  ],
};

async function openSavedConversation() {
  const app = await renderApp();
  const conversations = createConversations({
    ...app.adapters,
    onChange: jest.fn(),
  });
  await act(() => conversations.saveSession(SESSION));
  await pressControl('History', 'tab');
  fireEvent.press(await screen.findByText('Tea garden'));
  await layOutChat();
  return { ...app, conversations };
}

it('shows the languages, the date and the number of turns', async () => {
  await openSavedConversation();

  expect(
    screen.getByText('English – Turkish · 14 Jan 2027 · 2 messages'),
  ).toBeOnTheScreen();
});

it('marks a turn that has no translation', async () => {
  await openSavedConversation();

  expect(screen.getByText(/^Türkçe · .* · Not translated$/)).toBeOnTheScreen();
});

it('replays a turn', async () => {
  const app = await openSavedConversation();

  await pressControl('İki çay (Two teas)');

  expect(getReadings(app)).toMatchObject([{ text: 'İki çay', language: 'tr' }]);
});

it('shares the transcript as text', async () => {
  const app = await openSavedConversation();

  await pressControl('Share');

  expect(app.events).toContainEqual({
    type: 'shareText',
    text: 'Tea garden\n\nEnglish: Two teas\n→ İki çay\n\nTurkish: Hemen geliyor',
  });
});

it('deletes the conversation after a confirmation', async () => {
  const { conversations } = await openSavedConversation();
  await pressControl('Delete conversation');

  await pressControl('Delete');
  await advanceTime(100);

  expect(await conversations.getSession('session')).toBeNull();
});
