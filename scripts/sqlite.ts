import type { Database, SqlJsStatic } from 'sql.js';
import type { Connection, SqlValue } from '@/lib/database/sql';
import initSqlJs from 'sql.js';

let engine: Promise<SqlJsStatic> | undefined;

/** Real SQLite for Node, in memory, empty or from a database file's bytes. */
export async function openSqlite(bytes?: Uint8Array): Promise<Connection & { database: Database }> {
  const database = new (await (engine ??= initSqlJs())).Database(bytes);
  return {
    database,
    execAsync: async sql => void database.exec(sql),
    runAsync: async (sql, params) => database.run(sql, params),
    async getAllAsync<T>(sql: string, params: SqlValue[]) {
      const [{ columns, values } = { columns: [], values: [] }] = database.exec(sql, params);
      return values.map(row => Object.fromEntries(columns.map((name, index) => [name, row[index]])) as T);
    },
  };
}
