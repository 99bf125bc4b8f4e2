import { createStore } from 'zustand/vanilla';

import { createTestSockets } from '../../../dev/testing/createTestSockets';
import { createLiveTranslator } from './liveTranslator';

jest.useFakeTimers();

const PAIR = { source: 'en', target: 'tr' };

function startTurn({ isOnline = true } = {}) {
  const { sockets, createWebSocket } = createTestSockets();
  const translator = createLiveTranslator({
    apiUrl: 'https://127.0.0.1/api/',
    installId: 'install-id',
    deviceStatus: createStore(() => ({ isOnline })),
    createWebSocket,
  });
  translator.startTurn(PAIR);
  return { translator, sockets, socket: sockets[0] };
}

function sendPartials(texts, intervalMs) {
  const turn = startTurn();
  turn.socket.acceptConnection();
  for (const text of texts) {
    turn.translator.translatePartial(text);
    jest.advanceTimersByTime(intervalMs);
  }
  return turn;
}

it('connects to the live route of the API', () => {
  expect(startTurn().socket.url).toBe('wss://127.0.0.1/api/translate/live');
});

it('opens no connection while offline', () => {
  expect(startTurn({ isOnline: false }).sockets).toEqual([]);
});

it('sends the install ID, then the text that was heard while connecting', () => {
  const { translator, socket } = startTurn();
  translator.translatePartial('Two');

  socket.acceptConnection();

  expect(socket.sentMessages).toEqual([
    { installId: 'install-id' },
    { sequenceNumber: 1, text: 'Two', source: 'en', target: 'tr' },
  ]);
});

it('sends only the newest text of each interval', () => {
  const { socket } = sendPartials(['Two', 'Two teas', 'Two teas please'], 100);

  expect(socket.sentMessages.slice(1).map(message => message.text)).toEqual([
    'Two',
    'Two teas please',
  ]);
});

it('discards a reply that is older than the preview', () => {
  const { translator, socket } = sendPartials(['Two', 'Two teas'], 500);

  socket.sendReply({ sequenceNumber: 2, translatedText: 'İki çay' });
  socket.sendReply({ sequenceNumber: 1, translatedText: 'İki' });

  expect(translator.store.getState().previewText).toBe('İki çay');
});

it('discards a reply to the previous turn', () => {
  const { translator, socket } = sendPartials(['Two'], 500);
  translator.endTurn();
  translator.startTurn({ source: 'tr', target: 'en' });

  socket.sendReply({ sequenceNumber: 1, translatedText: 'İki' });

  expect(translator.store.getState().previewText).toBe('');
});

it('keeps the preview after an error reply', () => {
  const { translator, socket } = sendPartials(['Two', 'Two teas'], 500);

  socket.sendReply({ sequenceNumber: 1, translatedText: 'İki' });
  socket.sendReply({
    sequenceNumber: 2,
    code: 'overloaded',
    message: 'the queue is full',
  });

  expect(translator.store.getState().previewText).toBe('İki');
});

it('reuses an open connection for the next turn', () => {
  const { translator, sockets } = sendPartials(['Two'], 500);

  translator.startTurn(PAIR);

  expect(sockets).toHaveLength(1);
});

it('reconnects for the next turn after the server has closed the connection', () => {
  const { translator, sockets, socket } = sendPartials(['Two'], 500);
  socket.close();

  translator.startTurn(PAIR);

  expect(sockets).toHaveLength(2);
});
