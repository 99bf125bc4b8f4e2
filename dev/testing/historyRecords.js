import { createConversations } from '../../src/services/history/conversations';
import { createHistory } from '../../src/services/history/history';

const CREATED_AT = new Date(2027, 0, 15, 9, 0).toISOString();

export function createEntry(fields) {
  return {
    id: fields?.sourceText ?? 'entry',
    mode: 'text',
    sourceLang: 'en',
    targetLang: 'tr',
    sourceText: 'Where is the station?',
    translatedText: 'İstasyon nerede?',
    starred: false,
    offline: false,
    createdAt: CREATED_AT,
    ...fields,
  };
}

export function createSession({ id = 'session', createdAt = CREATED_AT } = {}) {
  const turns = [
    {
      speaker: 'A',
      sourceLang: 'en',
      targetLang: 'tr',
      sourceText: 'How much is this carpet?',
      translatedText: 'Bu halı ne kadar?',
    },
    {
      speaker: 'B',
      sourceLang: 'tr',
      targetLang: 'en',
      sourceText: 'Bin lira.',
      translatedText: 'A thousand lira.',
    },
  ];
  return {
    id,
    createdAt,
    title: 'Grand Bazaar',
    langA: 'en',
    langB: 'tr',
    turns: turns.map(turn => ({ ...turn, id: turn.speaker, at: createdAt })),
  };
}

/** Writes `entries` and `sessions` to a migrated `database`, as the app does. */
export async function seedHistory(database, { entries = [], sessions = [] }) {
  const dependencies = { database, files: {}, onChange: () => {} };
  for (const entry of entries) {
    await createHistory(dependencies).addEntry(createEntry(entry));
  }
  for (const session of sessions) {
    await createConversations(dependencies).saveSession(createSession(session));
  }
}
