import type { Tank } from './consumption';
import type { Repository } from '@/lib/database/repository';
import type { Format } from '@/lib/format';
import type { FillUp } from '@/lib/records/fill-up';
import { correctCopiedReadings } from '@/lib/database/copied-readings';
import { InputError, UserError } from '@/lib/errors';
import { t } from '@/lib/i18n';
import { consumptionOf } from './consumption';
import { orderProblem, placeOf } from './odometer-order';

type SaveOptions = {
  /** The record as it was, for an edit. */
  saved: FillUp | null;
  /** Drop the car's starting odometer, so that cost per km counts from its first fill-up. */
  startHere?: boolean;
  /** Whether the next fill-up is now to be marked as following a missed one. Left out, its mark stays. */
  gapAfter?: boolean;
};

/** Returns the tank that the fill-up closes, if it closes one. */
export function saveFillUp(repository: Repository, fillUp: FillUp, { saved, startHere, gapAfter }: SaveOptions, format: Format): Promise<Tank | undefined> {
  return repository.transaction(async (tx) => {
    const logbook = await tx.logbook(fillUp.carId);
    if (!logbook)
      throw new UserError(t('errors.recordGone'));
    const place = placeOf(logbook.fillUps, fillUp.date, saved);
    const problem = orderProblem(place, fillUp.odometerKm, format);
    if (problem)
      throw new InputError({ odometerKm: problem });

    await (saved ? tx.update('fillUps', saved.id, fillUp) : tx.insert('fillUps', fillUp));
    await correctCopiedReadings(tx, fillUp.carId, saved, fillUp);
    if (startHere)
      await tx.update('cars', fillUp.carId, { initialOdometerKm: null });
    if (gapAfter !== undefined && place.next)
      await tx.update('fillUps', place.next.id, { missedPrevious: gapAfter });
    return consumptionOf((await tx.logbook(fillUp.carId))!.fillUps).tanks.findLast(tank => tank.fillUp.id === fillUp.id);
  });
}

/** Copies of its reading become `fallbackKm`, if that is given. `leavesGapBefore` is the later fill-up to mark as following a missed one. */
export function deleteFillUp(repository: Repository, fillUp: FillUp, fallbackKm: number | null, leavesGapBefore?: FillUp): Promise<void> {
  return repository.transaction(async (tx) => {
    await tx.delete('fillUps', fillUp.id);
    await correctCopiedReadings(tx, fillUp.carId, fillUp, { odometerKm: fallbackKm });
    if (leavesGapBefore)
      await tx.update('fillUps', leavesGapBefore.id, { missedPrevious: true });
  });
}
