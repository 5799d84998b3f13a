import type { Repository } from '@/lib/database/repository';
import type { Reminder } from '@/lib/records/reminder';
import { ask, confirmDelete } from '@/components/ui/ask';
import { toast } from '@/components/ui/toast';
import { transactionWithFiles } from '@/lib/database/unused-files';
import { alertPermission } from '@/lib/device/notifications';
import { t } from '@/lib/i18n';
import { deleteReminder, snoozeReminder, undoCompletion } from './reminder-data';
import { askForAlerts } from './use-alert-permission';

export function askToDeleteReminder(repository: Repository, reminder: Reminder): Promise<boolean> {
  return confirmDelete({ title: t('reminders.deleteTitle', { title: reminder.title }) }, () => repository.transaction(tx => deleteReminder(tx, reminder)));
}

/** Undoes Mark done. A linked record may hold costs and photos, so it goes only if the user says so. */
export async function undoDone(repository: Repository, { id, maintenanceId }: Reminder): Promise<void> {
  const dropRecord = maintenanceId !== null && await ask({
    title: t('reminders.undoTitle'),
    choices: [{ value: false, label: t('reminders.undoKeep') }, { value: true, label: t('reminders.undoDrop'), danger: true }],
  });
  if (dropRecord === null)
    return;
  await transactionWithFiles(repository, async (tx) => {
    await undoCompletion(tx, id);
    if (dropRecord)
      await tx.delete('maintenance', maintenanceId);
  });
}

export async function snooze(repository: Repository, reminder: Reminder): Promise<void> {
  await repository.transaction(tx => snoozeReminder(tx, reminder.id));
  await askForAlerts(repository);
  if (await alertPermission() === 'granted')
    toast(t('reminders.snoozed'));
  else
    toast(t('reminders.cannotAlert'), 'failed');
}
