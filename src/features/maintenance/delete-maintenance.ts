import type { Undoing } from './maintenance-data';
import type { Repository } from '@/lib/database/repository';
import type { Maintenance } from '@/lib/records/maintenance';
import { ask } from '@/components/ui/ask';
import { t } from '@/lib/i18n';
import { deleteMaintenance } from './maintenance-data';
import { reopenableFrom } from './reminder-mistakes';
import { countedFrom } from './reminder-source';

/** False if the user thinks better of it. */
export async function askToDeleteMaintenance(repository: Repository, record: Maintenance): Promise<boolean> {
  const logbook = await repository.logbook(record.carId);
  const reopens = reopenableFrom(logbook?.reminders ?? [], record);
  const [removes] = logbook && !reopens ? countedFrom(logbook, record) : [];
  const undoing = await ask<Undoing>({
    title: t('maintenance.deleteTitle'),
    message: t('maintenance.deleteMessage'),
    choices: [
      ...reopens ? [{ value: { reopens }, label: t('maintenance.deleteAndReopen', { title: reopens.title }), danger: true }] : [],
      ...removes ? [{ value: { removes }, label: t('maintenance.deleteAndRemove', { title: removes.title }), danger: true }] : [],
      { value: {}, label: t('common.delete'), detail: reopens ? t('maintenance.staysDone') : removes && t('maintenance.staysOpen'), danger: true },
    ],
  });
  if (undoing)
    await deleteMaintenance(repository, record.id, undoing);
  return undoing !== null;
}
