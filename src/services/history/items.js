import { foldText } from '../../utils/text';

// Each term is an SQL parameter, and SQLite limits their number.
const MAX_SEARCH_TERM_COUNT = 32;

// Saved conversations with the columns that the conditions use. Negation keeps `sequenceNumber` unique in the union.
const SESSIONS = `(
  SELECT *, -rowid AS sequenceNumber, 'conversation' AS mode, 0 AS starred FROM conversationSessions
) AS sessions`;

/**
 * Selects one page of History, newest first. An item's `kind` is `entry` (a translation) or `session` (a saved
 * conversation, whose `sourceText` is its first turn).
 *
 * `filter` has the optional `mode`, `isStarred` and `query`. `cursor` is the `nextCursor` of the previous page.
 */
export async function selectItemPage(database, { filter, cursor, pageSize }) {
  const conditions = createConditions(filter, cursor);
  const whereClause = conditions.map(([sql]) => sql).join(' AND ') || '1';
  const parameters = conditions.flatMap(([, ...values]) => values);
  const rows = await database.execute(
    `SELECT 'entry' AS kind, id, createdAt, sequenceNumber, mode, starred, offline, sourceLang, targetLang,
      sourceText, translatedText, imageThumbPath, NULL AS title, NULL AS turnCount
    FROM translations WHERE ${whereClause}
    UNION ALL
    SELECT 'session', id, createdAt, sequenceNumber, mode, starred, 0, langA, langB,
      (SELECT sourceText FROM conversationTurns WHERE sessionId = sessions.id ORDER BY sequenceNumber LIMIT 1),
      NULL, NULL, title, (SELECT COUNT(*) FROM conversationTurns WHERE sessionId = sessions.id)
    FROM ${SESSIONS} WHERE ${whereClause}
    ORDER BY createdAt DESC, sequenceNumber DESC LIMIT ?`,
    [...parameters, ...parameters, pageSize + 1],
  );
  const items = rows.slice(0, pageSize).map(convertRow);
  return { items, nextCursor: rows.length > pageSize ? items.at(-1) : null };
}

export function convertRow({ searchText, starred, offline, ...columns }) {
  return { ...columns, starred: Boolean(starred), offline: Boolean(offline) };
}

/** Returns a list of `[sql, ...parameters]`. */
function createConditions({ mode, isStarred, query = '' }, cursor) {
  const conditions = foldText(query)
    .split(' ', MAX_SEARCH_TERM_COUNT)
    .filter(Boolean)
    .map(term => ['instr(searchText, ?) > 0', term]);
  if (mode) {
    conditions.push(['mode = ?', mode]);
  }
  if (isStarred) {
    conditions.push(['starred = 1']);
  }
  if (cursor) {
    conditions.push([
      // Android binds every parameter of a SELECT as text, hence the cast.
      'createdAt <= ? AND (createdAt < ? OR sequenceNumber < CAST(? AS INTEGER))',
      cursor.createdAt,
      cursor.createdAt,
      cursor.sequenceNumber,
    ]);
  }
  return conditions;
}
