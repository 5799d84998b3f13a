import type { Repository } from '@/lib/database/repository';
import type { Car } from '@/lib/records/car';
import { ask, confirmDelete } from '@/components/ui/ask';
import { t } from '@/lib/i18n';
import { goTo } from '@/lib/navigation';
import { routes } from '@/lib/routes';
import { deleteCar, setArchived } from './car-data';

export async function showCarMenu(repository: Repository, car: Car): Promise<void> {
  const choice = await ask({
    title: car.name,
    choices: [
      { value: 'edit', label: t('common.edit') },
      car.archived ? { value: 'archive', label: t('cars.unarchive') } : { value: 'archive', label: t('cars.archive'), detail: t('cars.archiveDetail') },
      { value: 'delete', label: t('common.delete'), danger: true },
    ],
  });
  if (choice === 'edit')
    goTo(routes.editCar(car.id));
  if (choice === 'archive')
    await setArchived(repository, car.id, !car.archived);
  if (choice === 'delete')
    await confirmDelete({ title: t('cars.deleteTitle', { name: car.name }), message: t('cars.deleteMessage') }, () => deleteCar(repository, car.id));
}
