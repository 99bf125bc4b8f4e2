import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { createTestSockets } from '../../../dev/testing/createTestSockets';
import {
  advanceTime,
  pressControl,
  renderApp,
} from '../../../dev/testing/renderApp';
import {
  getMicrophone,
  getReadings,
  getTranslatedTexts,
  holdMicrophone,
  layOutChat,
  releaseMicrophone,
  speakSentence,
} from '../../../dev/testing/speech';

const TRANSLATIONS = {
  'Two teas': 'İki çay',
  'Hemen geliyor': 'Coming right up',
};

async function openConversation({
  controls,
  settings,
  respond = ({ text }) => ({ translatedText: TRANSLATIONS[text] }),
} = {}) {
  const { sockets, createWebSocket } = createTestSockets();
  const app = await renderApp({
    controls: { subscription: 'active', ...controls },
    stores: { settings: { isOnboarded: true, ...settings } },
    routes: { '/translate': respond },
    createWebSocket,
  });
  await advanceTime(0);
  await pressControl('Conversation');
  return { ...app, sockets };
}

async function openWithOneTurn(options) {
  const app = await openConversation(options);
  await speakSentence(app, 'English', 'Two teas');
  return app;
}

function getHalf(speaker) {
  return within(screen.getByTestId(`half-${speaker}`));
}

async function submitTitle(title) {
  fireEvent.changeText(screen.getByLabelText('Title'), title);
  await pressControl('Save to History');
  await advanceTime(100);
}

function readSavedTurns({ adapters }) {
  return adapters.database.execute(
    'SELECT title, speaker, sourceText, translatedText FROM conversationTurns ' +
      'JOIN conversationSessions ON conversationSessions.id = sessionId ORDER BY conversationTurns.sequenceNumber',
  );
}

describe('turns', () => {
  it('shows a translation in the half of the other speaker', async () => {
    await openWithOneTurn();

    expect(getHalf('B').getByText('İki çay')).toBeOnTheScreen();
  });

  it('reads each turn in the other language', async () => {
    const app = await openWithOneTurn();

    await speakSentence(app, 'Turkish', 'Hemen geliyor');

    expect(getReadings(app)).toMatchObject([
      { text: 'İki çay', language: 'tr' },
      { text: 'Coming right up', language: 'en' },
    ]);
  });

  it('replays a turn', async () => {
    const app = await openWithOneTurn({ settings: { autoSpeak: false } });

    fireEvent.press(getHalf('B').getByText('İki çay'));

    expect(getReadings(app)).toMatchObject([
      { text: 'İki çay', language: 'tr' },
    ]);
  });

  it('disables the other microphone while one person speaks', async () => {
    const app = await openConversation();

    await holdMicrophone(app, 'English', 'Two teas');

    expect(getMicrophone('Turkish')).toBeDisabled();
  });

  it('does not read a late translation into the open microphone', async () => {
    let sendResponse;
    const app = await openWithOneTurn({
      respond: () => new Promise(resolve => (sendResponse = resolve)),
    });
    await holdMicrophone(app, 'Turkish', 'Hemen');

    await act(async () => sendResponse({ translatedText: 'İki çay' }));

    expect(getReadings(app)).toEqual([]);
  });

  it('retries a failed turn without speaking again', async () => {
    const app = await openConversation({
      controls: { serverFault: 'timeout' },
    });
    await speakSentence(app, 'Turkish', 'Hemen geliyor');
    await app.setControls({ serverFault: 'none' });

    await pressControl('Yeniden dene');

    expect(getHalf('A').getByText('Coming right up')).toBeOnTheScreen();
  });

  it('tells the listener that a turn was not translated', async () => {
    await openWithOneTurn({ controls: { serverFault: 'timeout' } });

    expect(getHalf('B').getByText('Çevrilemedi')).toBeOnTheScreen();
  });

  it('shows the prompts of each half in its own language', async () => {
    await openConversation({
      settings: { sourceLang: 'de', targetLang: 'ja' },
    });

    expect(getHalf('A').getByText('Halten und sprechen')).toBeOnTheScreen();
    expect(getHalf('B').getByText('押しながら話す')).toBeOnTheScreen();
  });

  it('gives the owner the language of the phone when the pair is swapped', async () => {
    await openWithOneTurn({ settings: { sourceLang: 'tr', targetLang: 'en' } });

    expect(getHalf('B').getByText('İki çay')).toBeOnTheScreen();
  });

  it('shows the same turns in the side-by-side layout', async () => {
    await openWithOneTurn();

    await pressControl('Show side by side');
    await layOutChat();

    expect(
      screen.getByRole('button', { name: 'İki çay (Two teas)' }),
    ).toBeOnTheScreen();
  });
});

describe('live translation', () => {
  it('shows the other speaker the translation of the partial transcript', async () => {
    const app = await openConversation();
    await holdMicrophone(app, 'English', 'Two');

    act(() => {
      app.sockets[0].acceptConnection();
      app.sockets[0].sendReply({ sequenceNumber: 1, translatedText: 'İki' });
    });

    expect(getHalf('B').getByText('İki')).toBeOnTheScreen();
  });

  it('translates the turn after the socket is lost', async () => {
    const app = await openConversation();
    await holdMicrophone(app, 'English', 'Two teas');

    app.sockets[0].close();
    await releaseMicrophone('English');

    expect(getHalf('B').getByText('İki çay')).toBeOnTheScreen();
  });

  it('closes the socket with the screen', async () => {
    const app = await openWithOneTurn();

    await pressControl('Close');
    await pressControl('Leave without saving');

    expect(app.sockets[0].readyState).toBe(3);
  });
});

describe('typing', () => {
  it('takes a typed turn when recognition fails', async () => {
    const app = await openConversation({
      controls: { recognizerFault: 'language_unsupported' },
    });
    await speakSentence(app, 'Turkish', 'Hemen geliyor');

    await pressControl('Yazın');
    fireEvent.changeText(screen.getByLabelText('Message'), 'Hemen geliyor');
    await pressControl('Çevir');

    expect(getHalf('A').getByText('Coming right up')).toBeOnTheScreen();
  });

  it('starts from the words that were heard before the connection dropped', async () => {
    const app = await openConversation({
      controls: { hasOfflineSpeechData: false },
    });
    await holdMicrophone(app, 'English', 'Two');
    await app.setControls({ isAirplaneMode: true });
    await advanceTime(500);

    await pressControl('Type instead');

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Two');
    expect(getTranslatedTexts(app)).toEqual([]);
  });

  it('keeps the draft when the dialog is cancelled', async () => {
    await openConversation();
    await pressControl('Type a message');
    fireEvent.changeText(screen.getByLabelText('Message'), 'Two teas');

    await pressControl('Cancel');
    await pressControl('Type a message');

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Two teas');
  });

  it('replaces the microphones with keyboards when access is denied', async () => {
    await openConversation({ controls: { microphonePermission: 'denied' } });

    expect(
      getHalf('A').getByRole('button', { name: 'Type' }),
    ).toBeOnTheScreen();
    expect(
      getHalf('B').getByRole('button', { name: 'Yazın' }),
    ).toBeOnTheScreen();
  });
});

describe('saving', () => {
  it('replaces the first save with the second', async () => {
    const app = await openWithOneTurn();
    await pressControl('Save');
    await submitTitle('Café');
    await speakSentence(app, 'Turkish', 'Hemen geliyor');

    await pressControl('Save');
    await submitTitle(' Tea garden ');

    expect(await readSavedTurns(app)).toEqual([
      {
        title: 'Tea garden',
        speaker: 'A',
        sourceText: 'Two teas',
        translatedText: 'İki çay',
      },
      {
        title: 'Tea garden',
        speaker: 'B',
        sourceText: 'Hemen geliyor',
        translatedText: 'Coming right up',
      },
    ]);
  });

  it('uses the first turn for a blank title', async () => {
    const app = await openWithOneTurn();

    await pressControl('Save');
    await submitTitle(' ');

    expect(await readSavedTurns(app)).toMatchObject([{ title: 'Two teas' }]);
  });

  it('saves a turn that could not be translated', async () => {
    const app = await openWithOneTurn({ controls: { serverFault: 'timeout' } });

    await pressControl('Save');
    await submitTitle('Café');

    expect(await readSavedTurns(app)).toMatchObject([
      { sourceText: 'Two teas', translatedText: '' },
    ]);
  });

  it('asks before leaving with unsaved turns', async () => {
    await openWithOneTurn();

    await pressControl('Close');

    expect(screen.getByText('Save before leaving?')).toBeOnTheScreen();
  });

  it('leaves after saving from that question', async () => {
    const app = await openWithOneTurn();
    await pressControl('Close');

    await submitTitle('Café');

    expect(screen.queryByTestId('half-A')).toBeNull();
    expect(await readSavedTurns(app)).toHaveLength(1);
  });

  it('stays open when the save fails', async () => {
    const app = await openWithOneTurn();
    await app.setControls({ isStorageFull: true });
    await pressControl('Close');

    await submitTitle('Café');

    expect(
      screen.getByText('It wasn’t saved. Your phone may be full.'),
    ).toBeOnTheScreen();
  });

  it('leaves without asking when every turn is saved', async () => {
    await openWithOneTurn();
    await pressControl('Save');
    await submitTitle('Café');

    await pressControl('Close');

    expect(screen.getByRole('tab', { name: 'Home' })).toBeOnTheScreen();
  });
});

describe('after the subscription has expired', () => {
  beforeEach(async () => {
    const app = await openWithOneTurn();
    await app.setControls({ subscription: 'expired', isForeground: false });
    await app.setControls({ isForeground: true });
  });

  it('replaces the microphones with an explanation', () => {
    expect(screen.getByText('Conversation needs Premium')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Speak English' })).toBeNull();
  });

  it('keeps the turns', async () => {
    await layOutChat();

    expect(screen.getByText('İki çay')).toBeOnTheScreen();
  });
});
