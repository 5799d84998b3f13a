import type { Repository } from '@/lib/database/repository';
import type { Extra } from '@/lib/records/extra';
import { confirmDelete } from '@/components/ui/ask';
import { t } from '@/lib/i18n';

export function askToDeleteExtra(repository: Repository, extra: Extra): Promise<boolean> {
  return confirmDelete({ title: t('extras.deleteTitle') }, () => repository.delete('extras', extra.id));
}
