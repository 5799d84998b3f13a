import { Buffer } from 'node:buffer';
import { omit } from 'es-toolkit/object';
import { restoreBackup } from '@/features/transfer/backup/restore-backup';
import { readTables } from '@/features/transfer/backup/tables';
import { openFiles } from '@/features/transfer/open-files';
import { deleteUnusedFiles } from '@/lib/database/unused-files';
import { sourceOfBytes } from '@/lib/device/byte-source';
import { readFile, saveFile } from '@/lib/device/files';
import { ALERT_COLUMNS } from '@/lib/records/reminder';

/** Every field but alert bookkeeping, with each photo's bytes in place of its path. */
export async function contentsOf(repository) {
  const tables = await readTables(repository);
  const photo = async path => path && Buffer.from(await readFile(path)).toString('hex');
  return {
    ...tables,
    cars: await Promise.all(tables.cars.map(async car => ({ ...car, photoPath: await photo(car.photoPath) }))),
    attachments: await Promise.all(tables.attachments.map(async attachment => ({ ...attachment, filePath: await photo(attachment.filePath) }))),
    reminders: tables.reminders.map(reminder => omit(reminder, ALERT_COLUMNS)),
  };
}

export async function restore(repository, bytes, mode = 'replace', save = saveFile) {
  const { backup } = await openFiles([sourceOfBytes('backup.zip', bytes)]);
  return restoreBackup(repository, backup, mode, { save, deleteUnused: paths => deleteUnusedFiles(repository, paths) });
}
