import type { Column, Row, Table } from '../records/tables';
import type { Connection, SqlValue } from './sql';
import { columnsOf } from '../records/tables';

/** Rows go in many to a statement, as bound values: SQLite's reading of a decimal in JSON can change a real's last bits. */
const VALUES_PER_STATEMENT = 2400;

function toSql(value: unknown): SqlValue {
  return typeof value === 'boolean' ? Number(value) : value as SqlValue;
}

/**
 * Left to itself, SQLite may write a real into JSON with 15 digits, which changes it. Text of 20 digits
 * is exact but slow to write, so a value that is exactly some thousandths, as typed ones are, goes as their count.
 */
function asJson({ name, kind }: Column): string {
  const thousandths = `CAST(${name} * 1000 + 0.5 AS INTEGER)`;
  return kind === 'number' ? `iif(${thousandths} / 1000.0 <> ${name}, format('%!.20g', ${name}), ${thousandths})` : name;
}

function fromJson(value: unknown, kind: Column['kind']): unknown {
  if (value === null || kind === 'text')
    return value;
  if (kind === 'boolean')
    return value === 1;
  return typeof value === 'number' ? value / 1000 : Number(value);
}

function rowsAsJson(table: Table, where: object): string {
  const conditions = Object.keys(where).map(name => `${name} IS ?`).join(' AND ') || 'TRUE';
  return `SELECT json_group_array(json_array(${columnsOf(table).map(asJson).join(',')})) FROM (SELECT * FROM ${table} WHERE ${conditions} ORDER BY rowid)`;
}

function rowsFromJson(table: Table, json: string): object[] {
  const columns = columnsOf(table);
  return (JSON.parse(json) as unknown[][]).map((values) => {
    const row: Record<string, unknown> = {};
    columns.forEach(({ name, kind }, index) => row[name] = fromJson(values[index], kind));
    return row;
  });
}

/**
 * Of each table named, the rows whose columns equal those given, in the order they were inserted.
 * Crossing from SQLite to JavaScript is paid by the statement and by the cell, so all is one statement and each table one cell.
 */
export async function selectTables<T extends Table>(connection: Connection, wanted: { [K in T]: Partial<Row<K>> }): Promise<{ [K in T]: Row<K>[] }> {
  const parts = Object.entries(wanted) as [T, object][];
  const sql = `SELECT ${parts.map(([table, where]) => `(${rowsAsJson(table, where)}) AS ${table}`).join(',')}`;
  const [found] = await connection.getAllAsync<Record<T, string>>(sql, parts.flatMap(([, where]) => Object.values(where).map(toSql)));
  return Object.fromEntries(parts.map(([table]) => [table, rowsFromJson(table, found![table])])) as { [K in T]: Row<K>[] };
}

export async function selectRows<T extends Table>(connection: Connection, table: T, where: Partial<Row<T>> = {}): Promise<Row<T>[]> {
  return (await selectTables<T>(connection, { [table]: where } as { [K in T]: Partial<Row<K>> }))[table];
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
