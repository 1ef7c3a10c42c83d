import initSqlJs from 'sql.js';

/** Opens real SQLite in memory, behind the expo-sqlite calls that the app uses. */
export async function openMemoryConnection(fileBytes) {
  const { Database } = await initSqlJs();
  const database = new Database(fileBytes && Uint8Array.from(fileBytes));
  return {
    execAsync: async (sql) => database.exec(sql),
    runAsync: async (sql, parameters) => database.run(sql, parameters),
    async getAllAsync(sql, parameters) {
      const [{ columns, values } = { values: [] }] = database.exec(sql, parameters);
      return values.map((row) =>
        Object.fromEntries(columns.map((name, index) => [name, row[index]])),
      );
    },
    async withTransactionAsync(task) {
      database.run('BEGIN');
      try {
        await task();
        database.run('COMMIT');
      } catch (error) {
        database.run('ROLLBACK');
        throw error;
      }
    },
    exportFile: () => database.export(),
  };
}
