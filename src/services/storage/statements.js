/** Returns `[sql, parameters]` that insert `row`, whose keys are column names. */
export function createInsertStatement(table, row) {
  const columns = Object.keys(row);
  const placeholders = columns.map(() => '?');
  return [
    `INSERT INTO ${table} (${columns.join(', ')}) VALUES (${placeholders.join(', ')})`,
    Object.values(row),
  ];
}
