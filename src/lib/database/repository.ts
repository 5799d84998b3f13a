import type { Language } from '../i18n';
import type { Logbook } from './logbook';
import type { Connection } from './sql';
import type { Reader, Touched, Transaction, Writer } from './store';
import { migrate } from './migrations';
import { atomically } from './sql';
import { createReader, createTransaction } from './store';

/** Announced after a commit. `source` is the label that the transaction was given, if any. */
export type Change = Readonly<Touched> & { source?: string };

export type Repository = Reader & Writer & {
  /** All of `work` or none of it. Inside, use only `tx`: a call on the repository would wait for the work itself. */
  transaction: <T>(work: (tx: Transaction) => Promise<T>, source?: string) => Promise<T>;
  subscribe: (listener: (change: Change) => void) => () => void;
};

/**
 * Every read and write takes its turn in one queue. SQLite's transactions belong to the
 * connection, so a query running beside one would join it and see, or lose, its work.
 * Nor may one turn run two queries at once: on Android, preparing them can race.
 */
export async function openRepository(connection: Connection, language: Language = 'en'): Promise<Repository> {
  await migrate(connection, language);

  const listeners = new Set<(change: Change) => void>();
  let logbooks = new Map<string, Logbook>();
  let queue: Promise<unknown> = Promise.resolve();

  function inTurn<T>(work: () => Promise<T>): Promise<T> {
    const result = queue.then(work);
    queue = result.catch(() => {});
    return result;
  }

  function read<T>(work: (reader: Reader) => Promise<T>): Promise<T> {
    return inTurn(() => work(createReader(connection, logbooks)));
  }

  function transaction<T>(work: (tx: Transaction) => Promise<T>, source?: string): Promise<T> {
    return inTurn(async () => {
      const draft = new Map(logbooks);
      const touched: Touched = { carIds: new Set(), tables: new Set() };
      const result = await atomically(connection, () => work(createTransaction(connection, draft, touched)));
      logbooks = draft;
      // Each listener runs on its own, so that a fault in one cannot make a committed write look failed.
      if (touched.tables.size > 0)
        listeners.forEach(listener => void Promise.resolve({ ...touched, source }).then(listener));
      return result;
    });
  }

  return {
    list: (table, where) => read(reader => reader.list(table, where)),
    get: (table, id) => read(reader => reader.get(table, id)),
    settings: () => read(reader => reader.settings()),
    logbook: carId => read(reader => reader.logbook(carId)),
    filePaths: () => read(reader => reader.filePaths()),
    insert: (table, draft) => transaction(tx => tx.insert(table, draft)),
    update: (table, id, patch) => transaction(tx => tx.update(table, id, patch)),
    delete: (table, id) => transaction(tx => tx.delete(table, id)),
    transaction,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
