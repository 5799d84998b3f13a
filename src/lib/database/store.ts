import type { Settings } from '../records/settings';
import type { Draft, Row, Table } from '../records/tables';
import type { Logbook } from './logbook';
import type { Connection } from './sql';
import { UserError } from '../errors';
import { t } from '../i18n';
import { parseRow, TABLES } from '../records/tables';
import { loadLogbook, patchLogbook } from './logbook';
import { deleteRow, insertRows, selectFilePaths, selectRows, updateRow } from './rows';

export type Reader = {
  /** Rows whose columns equal those in `where`, in the order they were inserted. */
  list: <T extends Table>(table: T, where?: Partial<Row<T>>) => Promise<Row<T>[]>;
  get: <T extends Table>(table: T, id: string) => Promise<Row<T> | null>;
  settings: () => Promise<Settings>;
  logbook: (carId: string) => Promise<Logbook | null>;
  /** Every photo file that a record names. */
  filePaths: () => Promise<Set<string>>;
};

/** Each checks the row against its schema and throws an InputError if it does not fit. */
export type Writer = {
  insert: <T extends Table>(table: T, draft: Draft<T>) => Promise<Row<T>>;
  update: <T extends Table>(table: T, id: string, patch: Partial<Draft<T>>) => Promise<Row<T>>;
  delete: (table: Table, id: string) => Promise<void>;
};

export type Transaction = Reader & Writer & {
  /** For imports: the rows must have come from `parseRow`. */
  insertMany: <T extends Table>(table: T, rows: readonly Row<T>[]) => Promise<void>;
  /** Deletes every car, and every record with them. */
  clear: () => Promise<void>;
};

/** What a transaction has written so far. */
export type Touched = { carIds: Set<string> | 'all'; tables: Set<Table> };

export function createReader(connection: Connection, logbooks: Map<string, Logbook>): Reader {
  return {
    list: (table, where) => selectRows(connection, table, where),
    get: async <T extends Table>(table: T, id: string) => (await selectRows(connection, table, { id } as Partial<Row<T>>))[0] ?? null,
    settings: async () => (await selectRows(connection, 'settings'))[0]!,
    filePaths: () => selectFilePaths(connection),
    async logbook(carId) {
      const logbook = logbooks.get(carId) ?? await loadLogbook(connection, carId);
      if (logbook)
        logbooks.set(carId, logbook);
      return logbook;
    },
  };
}

/** Writes to the database, and keeps `logbooks` and `touched` in step with it. */
export function createTransaction(connection: Connection, logbooks: Map<string, Logbook>, touched: Touched): Transaction {
  const reader = createReader(connection, logbooks);

  async function carIdOf(row: Row<Table>): Promise<string> {
    if ('carId' in row)
      return row.carId;
    return 'filePath' in row ? (await reader.get('maintenance', row.maintenanceId))!.carId : row.id;
  }

  async function note(table: Table, row: Row<Table>, deleted = false): Promise<void> {
    touched.tables.add(table);
    if (table === 'settings') {
      touched.carIds = 'all';
      return;
    }
    const carId = await carIdOf(row);
    if (touched.carIds !== 'all')
      touched.carIds.add(carId);
    const logbook = logbooks.get(carId);
    if (table === 'cars' && deleted)
      logbooks.delete(carId);
    else if (logbook)
      logbooks.set(carId, patchLogbook(logbook, table, row, deleted));
  }

  function noteEverything(): void {
    logbooks.clear();
    touched.carIds = 'all';
    TABLES.forEach(table => touched.tables.add(table));
  }

  return {
    ...reader,
    async insert(table, draft) {
      const row = parseRow(table, draft);
      await insertRows(connection, table, [row]);
      await note(table, row);
      return row;
    },
    async update<T extends Table>(table: T, id: string, patch: Partial<Draft<T>>) {
      const before = await reader.get(table, id);
      if (!before)
        throw new UserError(t('errors.recordGone'));
      // A record keeps its id and stays with its car.
      const row = parseRow(table, { ...before, ...patch, id, carId: 'carId' in before ? before.carId : undefined } as Draft<T>);
      await updateRow(connection, table, row);
      await note(table, row);
      return row;
    },
    async delete(table, id) {
      const row = await reader.get(table, id);
      if (!row)
        return;
      await deleteRow(connection, table, id);
      await note(table, row, true);
    },
    async insertMany(table, rows) {
      await insertRows(connection, table, rows);
      noteEverything();
    },
    async clear() {
      await connection.execAsync('DELETE FROM cars');
      noteEverything();
    },
  };
}
