import { foldText } from '../../utils/text';
import { createInsertStatement } from '../storage/statements';
import { selectTurns } from './conversations';
import { formatCsv } from './csv';
import { convertRow, selectItemPage } from './items';

const LIST_PAGE_SIZE = 30;
const EXPORT_PAGE_SIZE = 1000;
const TABLES = ['translations', 'conversationTurns', 'conversationSessions'];

/** The translations on this device. `onChange` is called after every write. */
export function createHistory({ database, files, sharing, i18n, onChange }) {
  const exportPath = `${files.cacheDirectory}/lisan-history.csv`;

  async function getEntry(id) {
    const [row] = await database.execute(
      'SELECT * FROM translations WHERE id = ?',
      [id],
    );
    return row ? convertRow(row) : null;
  }

  async function addEntry(entry) {
    const searchText = foldText(`${entry.sourceText} ${entry.translatedText}`);
    await database.execute(
      ...createInsertStatement('translations', { ...entry, searchText }),
    );
    onChange();
  }

  async function setStarred(id, starred) {
    await database.execute('UPDATE translations SET starred = ? WHERE id = ?', [
      starred,
      id,
    ]);
    onChange();
  }

  /** Returns one record for a translation, and one for each turn of a saved conversation. */
  async function expandItem(item) {
    if (item.kind === 'entry') {
      return [item];
    }
    const turns = await selectTurns(database, item.id);
    return turns.map(turn => ({ ...item, ...turn, createdAt: turn.at }));
  }

  async function listRecords(filter) {
    const records = [];
    let cursor = null;
    do {
      const page = await selectItemPage(database, {
        filter,
        cursor,
        pageSize: EXPORT_PAGE_SIZE,
      });
      records.push(...(await Promise.all(page.items.map(expandItem))).flat());
      cursor = page.nextCursor;
    } while (cursor);
    return records;
  }

  return {
    getEntry,
    addEntry,
    setStarred,

    /** Resolves to `{ items, nextCursor }`: the translations and saved conversations that match `filter`. */
    listItems: (filter = {}, cursor = null) =>
      selectItemPage(database, { filter, cursor, pageSize: LIST_PAGE_SIZE }),

    /** Inverts the star of `entry`, or saves it with a star if it is not in History. */
    async toggleStar(entry) {
      const savedEntry = await getEntry(entry.id);
      if (savedEntry) {
        await setStarred(entry.id, !savedEntry.starred);
      } else {
        await addEntry({ ...entry, starred: true });
      }
    },

    async deleteEntry(id) {
      const entry = await getEntry(id);
      await database.execute('DELETE FROM translations WHERE id = ?', [id]);
      onChange();
      if (entry?.imageThumbPath) {
        await files.deletePath(
          `${files.dataDirectory}/${entry.imageThumbPath}`,
        );
      }
    },

    /** Deletes every translation, saved conversation and thumbnail, and the last export. */
    async clearHistory() {
      await database.executeTransaction(
        TABLES.map(table => [`DELETE FROM ${table}`, []]),
      );
      onChange();
      await files.deletePath(`${files.dataDirectory}/thumbnails`);
      await files.deletePath(exportPath);
    },

    /** Shares the items that match `filter` as a CSV file. The file remains, as the receiving app may read it later. */
    async exportItems(filter = {}) {
      await files.writeText(
        exportPath,
        formatCsv(await listRecords(filter), i18n),
      );
      await sharing.shareFile({ path: exportPath, mimeType: 'text/csv' });
    },
  };
}
