import type { Progress } from '../progress';
import type { ZipEntry } from '../zip/read-zip';
import type { Tables } from './tables';
import type { Moment } from '@/lib/dates';
import type { Table } from '@/lib/records/tables';
import { sum } from 'es-toolkit/math/sum';
import * as z from 'zod/mini';
import { SCHEMA_VERSION } from '@/lib/database/migrations';
import { UserError } from '@/lib/errors';
import { t } from '@/lib/i18n';
import { moment } from '@/lib/records/fields';
import { decodeText } from '../csv/read-csv';
import { checkLimit } from '../limits';
import { stageOf } from '../progress';
import { rowError } from '../row-errors';
import { readIntact } from '../zip/read-entry';
import { damaged } from '../zip/read-zip';
import { readTable } from './read-table';
import { collectTables, MANIFEST, nameOf, photosIn } from './tables';

/** A backup whose records have all been checked. Its photos are still in the archive. */
export type Backup = {
  exportedAt: Moment;
  tables: Tables;
  /** By path, relative to the manifest. */
  entries: ReadonlyMap<string, ZipEntry>;
  errorAt: (table: Table, row: object, problem: string) => UserError;
};

const versionSchema = z.object({ schemaVersion: z.int().check(z.gte(1)) });
const manifestSchema = z.object({ exportedAt: moment, counts: z.record(z.string(), z.int().check(z.gte(0))) });

async function readManifest(entry: ZipEntry): Promise<z.output<typeof manifestSchema>> {
  const text = decodeText(await readIntact(entry, 'csvBytes'), MANIFEST);
  try {
    const json: unknown = JSON.parse(text);
    if (versionSchema.parse(json).schemaVersion > SCHEMA_VERSION)
      throw new UserError(t('transfer.newerBackup'));
    return manifestSchema.parse(json);
  }
  catch (error) {
    throw error instanceof UserError ? error : damaged(MANIFEST);
  }
}

function checkReferences({ tables, entries, errorAt }: Backup): void {
  const cars = new Set(tables.cars.map(car => car.id));
  const carOfRecord = new Map(tables.maintenance.map(record => [record.id, record.carId]));

  function check<T extends Table>(table: T, column: keyof Tables[T][number] & string, exists: (value: string, row: Tables[T][number]) => boolean): void {
    for (const row of tables[table] as Tables[T][number][]) {
      const value = row[column] as string | null;
      if (value !== null && !exists(value, row))
        throw errorAt(table, row, t('transfer.danglingReference', { column, value }));
    }
  }

  for (const table of ['fillUps', 'maintenance', 'extras', 'reminders'] as const)
    check(table, 'carId', id => cars.has(id));
  check('settings', 'launchCarId', id => cars.has(id));
  check('attachments', 'maintenanceId', id => carOfRecord.has(id));
  check('reminders', 'maintenanceId', (id, reminder) => carOfRecord.get(id) === reminder.carId);
  check('cars', 'photoPath', path => entries.has(path));
  check('attachments', 'filePath', path => entries.has(path));
}

/** `manifest` may lie in a wrapper folder, as it does once a backup has been unpacked and zipped again. */
export async function openBackup(all: readonly ZipEntry[], manifest: ZipEntry, progress?: Progress): Promise<Backup> {
  const root = manifest.path.slice(0, -MANIFEST.length);
  const entries = new Map(all.filter(entry => entry.path.startsWith(root)).map(entry => [entry.path.slice(root.length), entry]));
  const { exportedAt, counts } = await readManifest(manifest);

  const rowNumbers = new Map<object, number>();
  const shareAt = (rows: number): number => rows / Math.max(1, sum(Object.values(counts)));
  const tables = await collectTables((table) => {
    const file = `${nameOf(table)}.csv`;
    const entry = entries.get(file);
    if (!entry)
      throw new UserError(t('transfer.missingFile', { file }));
    return readTable(table, entry, counts[nameOf(table)], rowNumbers, stageOf(progress, shareAt(rowNumbers.size), shareAt(rowNumbers.size + (counts[nameOf(table)] ?? 0))));
  });

  const backup: Backup = { exportedAt, tables, entries, errorAt: (table, row, problem) => rowError(nameOf(table), rowNumbers.get(row)!, problem) };
  checkReferences(backup);
  for (const path of photosIn(tables).keys())
    checkLimit('photoBytes', entries.get(path)!.size, path);
  return backup;
}
