import type { Repository } from '@/lib/database/repository';
import type { Maintenance } from '@/lib/records/maintenance';
import { confirmDelete } from '@/components/ui/ask';
import { t } from '@/lib/i18n';
import { deleteMaintenance } from './maintenance-data';

export function askToDeleteMaintenance(repository: Repository, record: Maintenance): Promise<boolean> {
  return confirmDelete({ title: t('maintenance.deleteTitle'), message: t('maintenance.deleteMessage') }, () => deleteMaintenance(repository, record.id));
}
