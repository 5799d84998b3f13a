import type { TakenOffers } from './follow-up';
import type { Done } from '@/features/reminders/succession';
import type { Repository } from '@/lib/database/repository';
import type { Transaction } from '@/lib/database/store';
import type { Maintenance } from '@/lib/records/maintenance';
import type { Reminder } from '@/lib/records/reminder';
import { isSet } from '@/features/reminders/presets';
import { completeReminder, recountReminder, startReminder, undoCompletion } from '@/features/reminders/reminder-data';
import { correctCopiedReadings } from '@/lib/database/copied-readings';
import { transactionWithFiles } from '@/lib/database/unused-files';
import { now } from '@/lib/dates';
import { newId } from '@/lib/device/ids';
import { InputError } from '@/lib/errors';
import { t } from '@/lib/i18n';
import { laterService } from './follow-up';
import { itemName, itemOfReminder } from './items';
import { countedFrom, startedShortOf } from './reminder-source';

/** What a record did by mistake: the reminder that it completed, or the one that it started. */
export type Undoing = { reopens?: Reminder; removes?: Reminder };

type SaveOptions = Undoing & TakenOffers & {
  /** The record as it was, for an edit. */
  saved: Maintenance | null;
  photos: readonly string[];
};

async function setPhotos(tx: Transaction, maintenanceId: string, paths: readonly string[]): Promise<void> {
  const attached = await tx.list('attachments', { maintenanceId });
  for (const { id } of attached.filter(({ filePath }) => !paths.includes(filePath)))
    await tx.delete('attachments', id);
  for (const filePath of paths.filter(path => !attached.some(other => other.filePath === path)))
    await tx.insert('attachments', { id: newId(), maintenanceId, filePath, mimeType: 'image/jpeg', createdAt: now() });
}

async function addRecord(tx: Transaction, record: Maintenance): Promise<void> {
  await tx.insert('maintenance', record);
  for (const reminder of startedShortOf((await tx.logbook(record.carId))!, record))
    await recountReminder(tx, reminder, record);
}

/** The reminders that a record completed follow its new date. So do those counted from it, unless that puts it behind another service. */
async function correctRecord(tx: Transaction, before: Maintenance, after: Maintenance): Promise<void> {
  const logbook = await tx.logbook(after.carId);
  await tx.update('maintenance', after.id, after);
  for (const { id } of await tx.list('reminders', { maintenanceId: after.id }))
    await tx.update('reminders', id, { lastDoneAt: after.date });
  const overtakenBy = laterService(logbook!, before) ? undefined : laterService(logbook!, { ...before, date: after.date });
  for (const reminder of countedFrom(logbook!, before))
    await recountReminder(tx, reminder, overtakenBy ?? after);
  await correctCopiedReadings(tx, after.carId, before, after);
}

async function undo(tx: Transaction, { reopens, removes }: Undoing): Promise<void> {
  if (reopens)
    await undoCompletion(tx, reopens.id);
  if (removes)
    await tx.delete('reminders', removes.id);
}

/** The record, its photos and what it does to reminders, all or nothing. */
export function saveMaintenance(repository: Repository, record: Maintenance, { saved, photos, completes, next, ...undoing }: SaveOptions): Promise<void> {
  return transactionWithFiles(repository, async (tx) => {
    if (next && !isSet(next))
      throw new InputError({ repeatMonths: t('maintenance.needInterval') });
    await undo(tx, undoing);
    await (saved ? correctRecord(tx, saved, record) : addRecord(tx, record));
    await setPhotos(tx, record.id, photos);
    if (completes)
      await completeReminder(tx, completes.id, record, record.id);
    if (next)
      await startReminder(tx, { ...next, carId: record.carId, title: itemName(record), itemType: record.itemType === 'other' ? null : record.itemType, previousId: completes?.id }, record);
  });
}

export function deleteMaintenance(repository: Repository, id: string, undoing: Undoing): Promise<void> {
  return transactionWithFiles(repository, async (tx) => {
    await undo(tx, undoing);
    await tx.delete('maintenance', id);
  });
}

/** Completes a reminder, with a linked record if its cost and shop are given. A second call changes nothing. */
export function markDone(repository: Repository, reminder: Reminder, done: Done, paid: { cost: number | null; shop: string | null } | null): Promise<void> {
  return repository.transaction(async (tx) => {
    if ((await tx.get('reminders', reminder.id))?.status === 'done')
      return;
    const record = paid && await tx.insert('maintenance', { ...done, ...paid, ...itemOfReminder(reminder), id: newId(), carId: reminder.carId, createdAt: now() });
    await completeReminder(tx, reminder.id, done, record?.id);
  });
}
