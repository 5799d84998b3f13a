import type { Repository } from '@/lib/database/repository';
import type { Maintenance } from '@/lib/records/maintenance';
import { ask } from '@/components/ui/ask';
import { t } from '@/lib/i18n';
import { deleteMaintenance } from './maintenance-data';
import { reopenableFrom } from './mistaken-completion';

/** False if the user thinks better of it. */
export async function askToDeleteMaintenance(repository: Repository, record: Maintenance): Promise<boolean> {
  const completed = reopenableFrom((await repository.logbook(record.carId))?.reminders ?? [], record);
  const plain = { value: false, label: t('common.delete'), danger: true };
  const reopen = await ask({
    title: t('maintenance.deleteTitle'),
    message: t('maintenance.deleteMessage'),
    choices: completed
      ? [{ value: true, label: t('maintenance.deleteAndReopen', { title: completed.title }), danger: true }, { ...plain, detail: t('maintenance.staysDone') }]
      : [plain],
  });
  if (reopen !== null)
    await deleteMaintenance(repository, record.id, reopen ? completed : null);
  return reopen !== null;
}
