import type { Logbook } from '@/lib/database/logbook';
import type { Repository } from '@/lib/database/repository';
import type { Reminder } from '@/lib/records/reminder';
import { wrongReadingChoice } from '@/components/form/wrong-reading-choice';
import { ask, confirmDelete } from '@/components/ui/ask';
import { toast } from '@/components/ui/toast';
import { fallbackKmFor } from '@/lib/database/copied-readings';
import { transactionWithFiles } from '@/lib/database/unused-files';
import { alertPermission } from '@/lib/device/notifications';
import { t } from '@/lib/i18n';
import { usePreferences } from '@/lib/preferences/store';
import { forgetReading } from './odometer-update';
import { deleteReminder, snoozeReminder, undoCompletion } from './reminder-data';
import { askForAlerts } from './use-alert-permission';

export function askToDeleteReminder(repository: Repository, reminder: Reminder): Promise<boolean> {
  return confirmDelete({ title: t('reminders.deleteTitle', { title: reminder.title }) }, () => repository.transaction(tx => deleteReminder(tx, reminder)));
}

/** Deletes the reading given under Update odometer. False if the user thinks better of it. */
export async function askToForgetReading(repository: Repository, logbook: Logbook): Promise<boolean> {
  const km = logbook.car.readingKm!;
  const fallbackKm = fallbackKmFor({ ...logbook, car: { ...logbook.car, readingKm: null } }, km);
  const choice = await ask<string>({
    title: t('reminders.forgetReading', { reading: usePreferences.getState().format.distance(km) }),
    choices: [{ value: 'plain', label: t('common.delete'), danger: true }, ...wrongReadingChoice(km, fallbackKm)],
  });
  if (choice !== null)
    await forgetReading(repository, logbook.car, choice === 'wrongReading' ? fallbackKm : null);
  return choice !== null;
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
