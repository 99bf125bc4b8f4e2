import dayjs from 'dayjs';
import Papa from 'papaparse';

import { getLanguageName } from '../../utils/languages';

// Without it, Excel decodes the file in the system's legacy code page.
const BYTE_ORDER_MARK = '\uFEFF';
// Papa Parse's default pattern does not match a text that has several lines.
const FORMULA_PATTERN = /^\s*[=+\-@]/;
const COLUMNS = [
  'date',
  'mode',
  'sourceLang',
  'targetLang',
  'sourceText',
  'translatedText',
  'starred',
  'title',
];

/** Formats History `records` as CSV, with headers and names in the language of `i18n`. */
export function formatCsv(records, i18n) {
  const rows = records.map(record => ({
    ...record,
    date: dayjs(record.createdAt).format('YYYY-MM-DD HH:mm:ss'),
    mode: i18n.t(`history.modes.${record.mode}`),
    sourceLang: getLanguageName(record.sourceLang, i18n.language),
    targetLang: getLanguageName(record.targetLang, i18n.language),
    starred: record.starred ? '★' : '',
  }));
  const table = {
    fields: COLUMNS.map(column => i18n.t(`history.export.columns.${column}`)),
    data: rows.map(row => COLUMNS.map(column => row[column])),
  };
  return (
    BYTE_ORDER_MARK +
    Papa.unparse(table, { escapeFormulae: FORMULA_PATTERN, quotes: true })
  );
}
