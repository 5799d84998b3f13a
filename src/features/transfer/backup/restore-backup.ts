import type { Progress } from '../progress';
import type { Backup } from './open-backup';
import type { Tables } from './tables';
import type { Repository } from '@/lib/database/repository';
import type { Reader, Transaction } from '@/lib/database/store';
import type { PhotoFolder } from '@/lib/device/file-paths';
import { groupBy } from 'es-toolkit/array/groupBy';
import { chooseAlertDate } from '@/features/reminders/alert-day';
import { silenceReachedDistances } from '@/features/reminders/imported-alerts';
import { SCHEMA_VERSION } from '@/lib/database/migrations';
import { createFormat } from '@/lib/format';
import { SETTINGS_ID } from '@/lib/records/settings';
import { TABLES } from '@/lib/records/tables';
import { checkFillUpOrder } from '../fill-up-order';
import { readIntact } from '../zip/read-entry';
import { collectTables, photosIn, withPhotoPaths } from './tables';

export type RestoreMode = 'replace' | 'merge';

export type PhotoStore = {
  save: (folder: PhotoFolder, bytes: Uint8Array) => Promise<string>;
  /** Deletes those of the paths that no record names. */
  deleteUnused: (paths: string[]) => Promise<void>;
};

/** What a merge adds: rows whose id is new, without the attachments of a record that is skipped. */
async function newRows(reader: Reader, { tables }: Backup): Promise<Tables> {
  const fresh = await collectTables(async (table) => {
    const stored = new Set((await reader.list(table)).map(row => row.id));
    return tables[table].filter(row => !stored.has(row.id));
  });
  const records = new Set(fresh.maintenance.map(record => record.id));
  return { ...fresh, attachments: fresh.attachments.filter(attachment => records.has(attachment.maintenanceId)) };
}

async function writeRows(tx: Transaction, { settings: [settings], ...tables }: Tables, { errorAt }: Backup): Promise<void> {
  const format = createFormat(await tx.settings());
  for (const fillUps of Object.values(groupBy(tables.fillUps, fillUp => `car ${fillUp.carId}`)))
    checkFillUpOrder(await tx.list('fillUps', { carId: fillUps[0]!.carId }), fillUps, format, (fillUp, problem) => errorAt('fillUps', fillUp, problem));

  const reminders = tables.reminders.map(reminder => ({ ...reminder, alertDate: chooseAlertDate(reminder, new Date()) }));
  for (const table of TABLES.filter(name => name !== 'settings'))
    await tx.insertMany(table, table === 'reminders' ? reminders : tables[table]);
  if (settings)
    await tx.update('settings', SETTINGS_ID, { ...settings, schemaVersion: SCHEMA_VERSION });
  await silenceReachedDistances(tx);
}

/**
 * All or nothing. Photos are written under fresh names first, then the records in one transaction,
 * and only then is anything deleted. Returns the rows that were added.
 */
export async function restoreBackup(repository: Repository, backup: Backup, mode: RestoreMode, store: PhotoStore, progress?: Progress): Promise<Tables> {
  const incoming = mode === 'merge' ? await newRows(repository, backup) : backup.tables;
  const photos = photosIn(incoming);
  const written = new Map<string, string>();
  const before = await repository.filePaths();
  try {
    for (const [path, folder] of photos) {
      await progress?.(written.size / photos.size);
      written.set(path, await store.save(folder, await readIntact(backup.entries.get(path)!, 'photoBytes')));
    }
    await repository.transaction(async (tx) => {
      if (mode === 'replace')
        await tx.clear();
      await writeRows(tx, withPhotoPaths(incoming, written), backup);
    });
    return incoming;
  }
  finally {
    await store.deleteUnused([...before, ...written.values()]);
  }
}
