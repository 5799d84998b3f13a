import type { Reader } from '@/lib/database/store';
import type { PhotoFolder } from '@/lib/device/file-paths';
import type { Column, Row, Table } from '@/lib/records/tables';
import { ALERT_COLUMNS } from '@/lib/records/reminder';
import { columnsOf, TABLES } from '@/lib/records/tables';
import { writeCsv } from '../csv/write-csv';
import { checkLimit } from '../limits';

export type Tables = { [T in Table]: Row<T>[] };

export const MANIFEST = 'manifest.json';

/** The tables of a CSV export. A backup has them all. */
export const EXPORTED = ['cars', 'fillUps', 'maintenance', 'extras', 'reminders'] as const;

/** A table's name in file names, in the manifest and in messages. */
export function nameOf(table: Table): string {
  return table.toLowerCase();
}

export function csvColumns(table: Table): Column[] {
  const local: readonly string[] = { reminders: ALERT_COLUMNS, settings: ['id'] }[table as string] ?? [];
  return columnsOf(table).filter(column => !local.includes(column.name));
}

export function tableToCsv(table: Table, rows: readonly Row<Table>[]): Uint8Array {
  checkLimit('rows', rows.length, nameOf(table));
  const bytes = writeCsv(csvColumns(table).map(column => column.name), rows);
  checkLimit('csvBytes', bytes.length, nameOf(table));
  return bytes;
}

export async function collectTables(rowsOf: (table: Table) => Promise<Row<Table>[]> | Row<Table>[]): Promise<Tables> {
  const tables: Partial<Record<Table, Row<Table>[]>> = {};
  for (const table of TABLES)
    tables[table] = await rowsOf(table);
  return tables as Tables;
}

export function readTables(reader: Reader): Promise<Tables> {
  return collectTables(table => reader.list(table));
}

/** Each photo path that the tables name, with the folder for its kind. */
export function photosIn({ cars, attachments }: Tables): Map<string, PhotoFolder> {
  return new Map([
    ...cars.flatMap(({ photoPath }) => (photoPath === null ? [] : [[photoPath, 'photos'] as const])),
    ...attachments.map(({ filePath }) => [filePath, 'attachments'] as const),
  ]);
}

/** The tables with each photo path replaced by its entry in `paths`. A photo with no entry is left out. */
export function withPhotoPaths(tables: Tables, paths: ReadonlyMap<string, string>): Tables {
  return {
    ...tables,
    cars: tables.cars.map(car => ({ ...car, photoPath: paths.get(car.photoPath ?? '') ?? null })),
    attachments: tables.attachments.filter(({ filePath }) => paths.has(filePath)).map(attachment => ({ ...attachment, filePath: paths.get(attachment.filePath)! })),
  };
}
