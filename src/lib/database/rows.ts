import type { Row, Table } from '../records/tables';
import type { Connection, SqlValue } from './sql';
import { partition } from 'es-toolkit/array';
import { columnsOf } from '../records/tables';

/**
 * Rows go in many to a statement, as bound values. Numbers never travel as JSON,
 * in either direction: SQLite's decimal conversion can change a real's last bits.
 */
const VALUES_PER_STATEMENT = 2400;

function toSql(value: unknown): SqlValue {
  return typeof value === 'boolean' ? Number(value) : value as SqlValue;
}

/** Rows whose columns equal those in `where`, in the order they were inserted. */
export async function selectRows<T extends Table>(connection: Connection, table: T, where: Partial<Row<T>> = {}): Promise<Row<T>[]> {
  const conditions = Object.keys(where).map(name => `${name} IS ?`).join(' AND ') || 'TRUE';
  // Crossing from SQLite to JavaScript is paid by the cell, so all but the numbers cross as one.
  const [numbers, packed] = partition(columnsOf(table), column => column.kind === 'number');
  const cells = [...numbers.map(({ name }) => name), `json_array(${packed.map(({ name }) => name).join(',')}) AS packed`];
  const found = await connection.getAllAsync<Record<string, unknown>>(`SELECT ${cells.join(',')} FROM ${table} WHERE ${conditions} ORDER BY rowid`, Object.values(where).map(toSql));
  return found.map((source) => {
    const values = JSON.parse(source.packed as string) as unknown[];
    const row: Record<string, unknown> = {};
    packed.forEach(({ name, kind }, index) => row[name] = kind === 'boolean' ? values[index] === 1 : values[index]);
    numbers.forEach(({ name }) => row[name] = source[name]);
    return row as Row<T>;
  });
}

export async function insertRows<T extends Table>(connection: Connection, table: T, rows: readonly Row<T>[]): Promise<void> {
  const names = columnsOf(table).map(column => column.name);
  const slots = `(${names.map(() => '?').join(',')})`;
  const batchSize = Math.floor(VALUES_PER_STATEMENT / names.length);
  for (let start = 0; start < rows.length; start += batchSize) {
    const batch: readonly Record<string, unknown>[] = rows.slice(start, start + batchSize);
    const values: SqlValue[] = [];
    for (const row of batch) {
      for (const name of names)
        values.push(toSql(row[name]));
    }
    await connection.runAsync(`INSERT INTO ${table} (${names.join(',')}) VALUES ${batch.map(() => slots).join(',')}`, values);
  }
}

export async function updateRow<T extends Table>(connection: Connection, table: T, row: Row<T>): Promise<void> {
  const entries = Object.entries(row).filter(([name]) => name !== 'id');
  await connection.runAsync(`UPDATE ${table} SET ${entries.map(([name]) => `${name} = ?`).join(',')} WHERE id = ?`, [...entries.map(([, value]) => toSql(value)), row.id]);
}

export async function deleteRow(connection: Connection, table: Table, id: string): Promise<void> {
  await connection.runAsync(`DELETE FROM ${table} WHERE id = ?`, [id]);
}

export async function selectFilePaths(connection: Connection): Promise<Set<string>> {
  const rows = await connection.getAllAsync<{ path: string }>('SELECT photoPath AS path FROM cars WHERE photoPath IS NOT NULL UNION ALL SELECT filePath FROM attachments', []);
  return new Set(rows.map(row => row.path));
}
