import type { Repository } from '@/lib/database/repository';
import type { FillUp } from '@/lib/records/fill-up';
import { ask } from '@/components/ui/ask';
import { t } from '@/lib/i18n';
import { deleteFillUp } from './fill-up-data';
import { placeOf } from './odometer-order';

/** False if the user thinks better of it. */
export async function askToDeleteFillUp(repository: Repository, fillUp: FillUp): Promise<boolean> {
  const { previous, next } = placeOf((await repository.logbook(fillUp.carId))?.fillUps ?? [], fillUp.date, fillUp);
  // The gap that it followed is still there without it.
  const inheritsGap = previous !== undefined && fillUp.missedPrevious;
  const offersGap = next !== undefined && !next.missedPrevious && !inheritsGap;
  const plain = { value: 'plain', label: t('common.delete'), danger: true };
  const choice = await ask({
    title: t('fillUps.deleteTitle'),
    choices: offersGap
      ? [{ ...plain, detail: t('fillUps.deletePlainDetail') }, { value: 'gap', label: t('fillUps.deleteWithGap'), detail: t('fillUps.deleteWithGapDetail'), danger: true }]
      : [plain],
  });
  if (choice !== null)
    await deleteFillUp(repository, fillUp, { mistaken: choice === 'plain', leavesGapBefore: choice === 'gap' || inheritsGap ? next : undefined });
  return choice !== null;
}
