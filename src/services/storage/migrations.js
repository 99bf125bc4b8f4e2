// Migration N brings the schema to version N. A released migration never changes: append a new one.
const MIGRATIONS = [
  [
    `CREATE TABLE translations (
      sequenceNumber INTEGER PRIMARY KEY AUTOINCREMENT,
      id TEXT NOT NULL UNIQUE,
      mode TEXT NOT NULL,
      sourceLang TEXT NOT NULL,
      targetLang TEXT NOT NULL,
      detectedLang TEXT,
      sourceText TEXT NOT NULL,
      translatedText TEXT NOT NULL,
      glossaryId TEXT,
      starred INTEGER NOT NULL,
      offline INTEGER NOT NULL,
      createdAt TEXT NOT NULL,
      imageThumbPath TEXT,
      searchText TEXT NOT NULL
    )`,
    'CREATE INDEX translationsByDate ON translations (createdAt)',
    'CREATE INDEX translationsByMode ON translations (mode, createdAt)',
    'CREATE INDEX translationsByStarred ON translations (starred, createdAt)',
    `CREATE TABLE conversationSessions (
      id TEXT PRIMARY KEY,
      title TEXT NOT NULL,
      langA TEXT NOT NULL,
      langB TEXT NOT NULL,
      createdAt TEXT NOT NULL,
      searchText TEXT NOT NULL
    )`,
    'CREATE INDEX conversationSessionsByDate ON conversationSessions (createdAt)',
    `CREATE TABLE conversationTurns (
      sequenceNumber INTEGER PRIMARY KEY,
      id TEXT NOT NULL,
      sessionId TEXT NOT NULL,
      speaker TEXT NOT NULL,
      sourceLang TEXT NOT NULL,
      targetLang TEXT NOT NULL,
      sourceText TEXT NOT NULL,
      translatedText TEXT NOT NULL,
      at TEXT NOT NULL
    )`,
    'CREATE INDEX conversationTurnsBySession ON conversationTurns (sessionId)',
  ],
];

/** Applies each pending migration in a transaction of its own. */
export async function migrateDatabase(database, migrations = MIGRATIONS) {
  const [{ user_version: currentVersion }] = await database.execute(
    'PRAGMA user_version',
  );
  for (
    let version = currentVersion + 1;
    version <= migrations.length;
    version++
  ) {
    const statements = [
      ...migrations[version - 1],
      `PRAGMA user_version = ${version}`,
    ];
    await database.executeTransaction(statements.map(sql => [sql, []]));
  }
}
