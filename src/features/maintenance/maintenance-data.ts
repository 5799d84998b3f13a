import type { Interval } from '@/features/reminders/presets';
import type { Done } from '@/features/reminders/reminder-data';
import type { Repository } from '@/lib/database/repository';
import type { Transaction } from '@/lib/database/store';
import type { Maintenance } from '@/lib/records/maintenance';
import type { Reminder } from '@/lib/records/reminder';
import { completeReminder, startReminder } from '@/features/reminders/reminder-data';
import { transactionWithFiles } from '@/lib/database/unused-files';
import { now } from '@/lib/dates';
import { newId } from '@/lib/device/ids';
import { InputError } from '@/lib/errors';
import { t } from '@/lib/i18n';
import { isSet } from './intervals';
import { itemName, itemOfReminder } from './items';

type SaveOptions = {
  isNew: boolean;
  photos: readonly string[];
  completes?: Reminder | null;
  next?: (Interval & { leadKm: number }) | null;
};

async function setPhotos(tx: Transaction, maintenanceId: string, paths: readonly string[]): Promise<void> {
  const attached = await tx.list('attachments', { maintenanceId });
  for (const { id } of attached.filter(({ filePath }) => !paths.includes(filePath)))
    await tx.delete('attachments', id);
  for (const filePath of paths.filter(path => !attached.some(other => other.filePath === path)))
    await tx.insert('attachments', { id: newId(), maintenanceId, filePath, mimeType: 'image/jpeg', createdAt: now() });
}

/** The record, its photos and what it does to reminders, all or nothing. */
export function saveMaintenance(repository: Repository, record: Maintenance, { isNew, photos, completes, next }: SaveOptions): Promise<void> {
  return transactionWithFiles(repository, async (tx) => {
    if (next && !isSet(next))
      throw new InputError({ repeatMonths: t('maintenance.needInterval') });
    await (isNew ? tx.insert('maintenance', record) : tx.update('maintenance', record.id, record));
    await setPhotos(tx, record.id, photos);
    if (completes)
      await completeReminder(tx, completes.id, record, record.id);
    if (next)
      await startReminder(tx, { ...next, carId: record.carId, title: itemName(record), itemType: record.itemType === 'other' ? null : record.itemType, previousId: completes?.id }, record);
  });
}

export function deleteMaintenance(repository: Repository, id: string): Promise<void> {
  return transactionWithFiles(repository, tx => tx.delete('maintenance', id));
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
