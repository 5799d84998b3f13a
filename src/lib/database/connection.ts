import type { SQLiteDatabase } from 'expo-sqlite';
import type { Repository } from './repository';
import { openDatabaseAsync } from 'expo-sqlite';
import { deviceLanguage } from '../device/language';
import { openRepository } from './repository';

const DATABASE_NAME = 'tankful.db';

let opened: { database: Promise<SQLiteDatabase>; repository: Promise<Repository> } | undefined;

/** The app's one repository, opened on first use. */
export function getRepository(): Promise<Repository> {
  if (!opened) {
    const database = openDatabaseAsync(DATABASE_NAME);
    opened = { database, repository: database.then(connection => openRepository(connection, deviceLanguage())) };
  }
  return opened.repository;
}

/** The next `getRepository` opens the database afresh, also after an attempt that failed. */
export async function closeRepository(): Promise<void> {
  const closing = opened;
  opened = undefined;
  await closing?.database.then(database => database.closeAsync(), () => {});
}

/** The same repository on a database that lives in memory. */
export async function openMemoryRepository(): Promise<Repository> {
  return openRepository(await openDatabaseAsync(':memory:', { useNewConnection: true }));
}
