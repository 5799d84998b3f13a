import type { Moment } from '../dates';
import type { Transaction } from './store';
import { dayOf } from '../dates';
import { countedFromKm } from '../records/reminder-distance';

type Reading = { odometerKm: number | null; date?: Moment };

/**
 * Mark done and new reminders start from the car's latest reading, and so copy a mistyped one.
 * Call this once a reading is corrected: its copies follow, unless another record vouches for the old value.
 */
export async function correctCopiedReadings(tx: Transaction, carId: string, wrong: Reading | null, right: Reading): Promise<void> {
  const [wrongKm, rightKm] = [wrong?.odometerKm, right.odometerKm];
  // Moved to another day, it says nothing about the day on which it was copied.
  if (!wrongKm || !rightKm || wrongKm === rightKm || dayOf(wrong?.date ?? '') !== dayOf(right.date ?? ''))
    return;
  const { car, fillUps, maintenance, extras, reminders } = (await tx.logbook(carId))!;
  if ([car.initialOdometerKm, car.readingKm].includes(wrongKm) || [fillUps, maintenance, extras].some(records => records.some(record => record.odometerKm === wrongKm)))
    return;
  for (const reminder of reminders) {
    if (reminder.doneOdometerKm === wrongKm)
      await tx.update('reminders', reminder.id, { doneOdometerKm: rightKm });
    if (reminder.startOdometerKm === wrongKm)
      await tx.update('reminders', reminder.id, countedFromKm(reminder, rightKm));
  }
}
