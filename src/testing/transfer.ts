import { Buffer } from 'node:buffer';
import { randomUUID } from 'node:crypto';
import { omit } from 'es-toolkit/object/omit';
import { strToU8 } from 'fflate';
import { restoreBackup } from '@/features/transfer/backup/restore-backup';
import { readTables } from '@/features/transfer/backup/tables';
import { openFiles } from '@/features/transfer/open-files';
import { planImport } from '@/features/transfer/plain-csv/plan-import';
import { deleteUnusedFiles } from '@/lib/database/unused-files';
import { sourceOfBytes } from '@/lib/device/byte-source';
import { readFile, saveFile } from '@/lib/device/files';
import { ALERT_COLUMNS } from '@/lib/records/reminder';
import { parseRow } from '@/lib/records/tables';
import { aCar } from './records';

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

export async function planOf(content, { answers = {}, stored = null, cars = stored ? [aCar()] : [], units = {} } = {}) {
  const files = await openFiles([sourceOfBytes('log.csv', typeof content === 'string' ? strToU8(content) : content)]);
  const settings = parseRow('settings', { schemaVersion: 1, ...units });
  return { files, ...await planImport(files, { stored: { cars, fillUpsOf: async id => stored?.filter(({ carId }) => carId === id) ?? [] }, settings, answers, newId: randomUUID }) };
}

export async function rowsOf(content, options = {}) {
  const { plan, problem, questions } = await planOf(content, options);
  if (!plan)
    throw new Error(problem ?? questions.find(({ answer }) => answer === null).prompt);
  return plan.fillUps.sort((a, b) => a.odometerKm - b.odometerKm);
}
