import uuid from 'react-native-uuid';
import { createStore } from 'zustand/vanilla';

/**
 * One conversation in progress. Its `store` holds `{ title, turns, savedTurns }`.
 *
 * A turn's `status` is `pending`, `preparing`, `translated` or `failed`. Its `translatedText` is empty until
 * the translation succeeds. `onTranslation` then receives the History entry.
 */
export function createConversationSession(
  { translator, conversations },
  onTranslation,
) {
  const id = uuid.v4();
  const createdAt = new Date().toISOString();
  const initialTurns = [];
  const store = createStore(() => ({
    title: null,
    turns: initialTurns,
    savedTurns: initialTurns,
  }));
  const controllers = new Set();

  function updateTurn(turnId, fields) {
    store.setState(({ turns }) => ({
      turns: turns.map(turn =>
        turn.id === turnId ? { ...turn, ...fields } : turn,
      ),
    }));
  }

  async function translateTurn(turn, { forceOffline = false } = {}) {
    const request = {
      mode: 'conversation',
      text: turn.sourceText,
      source: turn.sourceLang,
      target: turn.targetLang,
      forceOffline,
    };
    const controller = new AbortController();
    controllers.add(controller);
    updateTurn(turn.id, { status: 'pending', request });
    try {
      const entry = await translator.translateText(request, {
        signal: controller.signal,
        onPreparing: () => updateTurn(turn.id, { status: 'preparing' }),
      });
      // Before the update, so that the reading does not wait for a render.
      onTranslation(entry);
      const { translatedText, offline } = entry;
      updateTurn(turn.id, { status: 'translated', translatedText, offline });
    } catch (error) {
      updateTurn(turn.id, { status: 'failed', error });
    } finally {
      controllers.delete(controller);
    }
  }

  return {
    store,
    translateTurn,

    /** Appends a turn with `{ speaker, sourceLang, targetLang, sourceText, previewText }`, and translates it. */
    addTurn(fields) {
      const turn = {
        ...fields,
        id: uuid.v4(),
        at: new Date().toISOString(),
        status: 'pending',
        translatedText: '',
      };
      store.setState(({ turns }) => ({ turns: [...turns, turn] }));
      translateTurn(turn);
    },

    /** Saves every turn, translated or not. A second call replaces the first save. */
    async saveSession({ title, langA, langB }) {
      const { turns } = store.getState();
      await conversations.saveSession({
        id,
        title,
        langA,
        langB,
        createdAt,
        turns,
      });
      store.setState({ title, savedTurns: turns });
    },

    cancelTranslations() {
      controllers.forEach(controller => controller.abort());
    },
  };
}
