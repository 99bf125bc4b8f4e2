import { foldText } from '../../utils/text';
import { createInsertStatement } from '../storage/statements';

/** The translations on this device. `onChange` is called after every write. */
export function createHistory({ database, onChange }) {
  return {
    async addEntry(entry) {
      const searchText = foldText(
        `${entry.sourceText} ${entry.translatedText}`,
      );
      await database.execute(
        ...createInsertStatement('translations', { ...entry, searchText }),
      );
      onChange();
    },

    async getEntry(id) {
      const [row] = await database.execute(
        'SELECT * FROM translations WHERE id = ?',
        [id],
      );
      return row ? convertRowToEntry(row) : null;
    },

    async setStarred(id, starred) {
      await database.execute(
        'UPDATE translations SET starred = ? WHERE id = ?',
        [starred, id],
      );
      onChange();
    },
  };
}

function convertRowToEntry({ searchText, starred, offline, ...columns }) {
  return { ...columns, starred: Boolean(starred), offline: Boolean(offline) };
}
