import type { Repository } from '@/lib/database/repository';
import type { FillUp } from '@/lib/records/fill-up';
import { wrongReadingChoice } from '@/components/form/wrong-reading-choice';
import { ask } from '@/components/ui/ask';
import { fallbackKmFor } from '@/lib/database/copied-readings';
import { t } from '@/lib/i18n';
import { deleteFillUp } from './fill-up-data';
import { placeOf } from './odometer-order';

/** False if the user thinks better of it. */
export async function askToDeleteFillUp(repository: Repository, fillUp: FillUp): Promise<boolean> {
  const logbook = await repository.logbook(fillUp.carId);
  const { previous, next } = placeOf(logbook?.fillUps ?? [], fillUp.date, fillUp);
  const fallbackKm = logbook && !next ? fallbackKmFor({ ...logbook, fillUps: previous ? [previous] : [] }, fillUp.odometerKm) : null;
  // The gap that it followed is still there without it.
  const inheritsGap = previous !== undefined && fillUp.missedPrevious;
  const offersGap = next !== undefined && !next.missedPrevious && !inheritsGap;
  const plain = { value: 'plain', label: t('common.delete'), danger: true };
  const choice = await ask({
    title: t('fillUps.deleteTitle'),
    choices: offersGap
      ? [{ ...plain, detail: t('fillUps.deletePlainDetail') }, { value: 'gap', label: t('fillUps.deleteWithGap'), detail: t('fillUps.deleteWithGapDetail'), danger: true }]
      : [plain, ...wrongReadingChoice(fillUp.odometerKm, fallbackKm)],
  });
  if (choice !== null)
    await deleteFillUp(repository, fillUp, choice === 'wrongReading' ? fallbackKm : null, choice === 'gap' || inheritsGap ? next : undefined);
  return choice !== null;
}
