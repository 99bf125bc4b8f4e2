import { foldText } from '../../utils/text';
import { createInsertStatement } from '../storage/statements';

/** The saved conversations. `onChange` is called after every write. */
export function createConversations({ database, onChange }) {
  return {
    /** Saves a session with its turns, and replaces an earlier save of the same `id`. */
    async saveSession({ id, title, langA, langB, createdAt, turns }) {
      const texts = turns.flatMap(turn => [
        turn.sourceText,
        turn.translatedText,
      ]);
      const searchText = foldText([title, ...texts].join(' '));
      await database.executeTransaction([
        ...createDeleteStatements(id),
        createInsertStatement('conversationSessions', {
          id,
          title,
          langA,
          langB,
          createdAt,
          searchText,
        }),
        ...turns.map(turn => createTurnStatement(id, turn)),
      ]);
      onChange();
    },

    async getSession(id) {
      const [session] = await database.execute(
        'SELECT * FROM conversationSessions WHERE id = ?',
        [id],
      );
      const turns = await selectTurns(database, id);
      return session ? { ...session, turns } : null;
    },

    async deleteSession(id) {
      await database.executeTransaction(createDeleteStatements(id));
      onChange();
    },
  };
}

export function selectTurns(database, sessionId) {
  return database.execute(
    'SELECT * FROM conversationTurns WHERE sessionId = ? ORDER BY sequenceNumber',
    [sessionId],
  );
}

function createTurnStatement(
  sessionId,
  { id, speaker, sourceLang, targetLang, sourceText, translatedText, at },
) {
  const row = {
    id,
    sessionId,
    speaker,
    sourceLang,
    targetLang,
    sourceText,
    translatedText,
    at,
  };
  return createInsertStatement('conversationTurns', row);
}

function createDeleteStatements(sessionId) {
  return [
    ['DELETE FROM conversationTurns WHERE sessionId = ?', [sessionId]],
    ['DELETE FROM conversationSessions WHERE id = ?', [sessionId]],
  ];
}
