export type SqlValue = string | number | null;

/** The part of an expo-sqlite database that the repository uses. */
export type Connection = {
  execAsync: (sql: string) => Promise<void>;
  runAsync: (sql: string, params: SqlValue[]) => Promise<unknown>;
  getAllAsync: <T>(sql: string, params: SqlValue[]) => Promise<T[]>;
};

export async function atomically<T>(connection: Connection, work: () => Promise<T>): Promise<T> {
  await connection.execAsync('BEGIN IMMEDIATE');
  try {
    const result = await work();
    await connection.execAsync('COMMIT');
    return result;
  }
  catch (error) {
    // After a full disk SQLite has rolled back by itself, and the first error is the one that explains.
    await connection.execAsync('ROLLBACK').catch(() => {});
    throw error;
  }
}
