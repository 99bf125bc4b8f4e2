import { createStore } from 'zustand/vanilla';

import { openLiveConnection } from '../../api/liveTranslation';

const SEND_INTERVAL_MS = 300;

/**
 * Translates the partial transcripts of one turn at a time. `store` holds the newest result as `previewText`.
 * The results are only a preview, so an error or a lost connection just ends the updates for that turn.
 */
export function createLiveTranslator(services) {
  const store = createStore(() => ({ previewText: '' }));
  let connection = null;
  let languagePair = null;
  let pendingText = null;
  let throttleTimer = null;
  let lastSentNumber = 0;
  let lastHandledNumber = 0;

  function sendPendingText() {
    if (
      pendingText === null ||
      throttleTimer !== null ||
      !connection?.isOpen()
    ) {
      return;
    }
    lastSentNumber += 1;
    connection.sendRequest({
      sequenceNumber: lastSentNumber,
      text: pendingText,
      ...languagePair,
    });
    pendingText = null;
    throttleTimer = setTimeout(() => {
      throttleTimer = null;
      sendPendingText();
    }, SEND_INTERVAL_MS);
  }

  function handleReply({ sequenceNumber, translatedText }) {
    if (translatedText && sequenceNumber > lastHandledNumber) {
      lastHandledNumber = sequenceNumber;
      store.setState({ previewText: translatedText });
    }
  }

  /** Discards the preview, the unsent text and every reply that is still to come. */
  function endTurn() {
    pendingText = null;
    lastHandledNumber = lastSentNumber;
    store.setState({ previewText: '' });
  }

  return {
    store,
    /** Connects before the first word. The server closes an idle connection, so any turn may need a new one. */
    startTurn({ source, target }) {
      languagePair = { source, target };
      if (!connection && services.deviceStatus.getState().isOnline) {
        connection = openLiveConnection(services, {
          onOpen: sendPendingText,
          onReply: handleReply,
          onClose: () => (connection = null),
        });
      }
    },
    translatePartial(text) {
      pendingText = text;
      sendPendingText();
    },
    endTurn,
    closeConnection() {
      endTurn();
      connection?.closeConnection();
    },
  };
}
