import type { Moment } from '../dates';
import type { Transaction } from './store';
import { dayOf, daysBetween } from '../dates';
import { countedFromKm } from '../records/reminder-distance';
import { latestOdometerKm } from './readings';

type Reading = { odometerKm: number | null; date?: Moment };

/** Moved further than this, a reading says nothing about the day on which it was copied. */
const NEAR_DAYS = 7;

/**
 * Mark done and new reminders start from the car's latest reading, and so copy a mistyped one.
 * Call this once a reading is corrected: its copies follow, unless another record vouches for the old value.
 */
export async function correctCopiedReadings(tx: Transaction, carId: string, wrong: Reading | null, right: Reading): Promise<void> {
  const [wrongKm, rightKm] = [wrong?.odometerKm, right.odometerKm];
  const daysMoved = wrong?.date && right.date ? Math.abs(daysBetween(dayOf(wrong.date), dayOf(right.date))) : 0;
  if (!wrongKm || !rightKm || wrongKm === rightKm || daysMoved > NEAR_DAYS)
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

/** Call this once a reading is deleted as a mistake: if it was the car's latest, its copies fall back to the one before. */
export async function withdrawCopiedReadings(tx: Transaction, carId: string, wrongKm: number): Promise<void> {
  const logbook = await tx.logbook(carId);
  const latestKm = logbook && latestOdometerKm({ ...logbook, reminders: logbook.reminders.filter(reminder => reminder.doneOdometerKm !== wrongKm) });
  if (latestKm !== null && latestKm < wrongKm)
    await correctCopiedReadings(tx, carId, { odometerKm: wrongKm }, { odometerKm: latestKm });
}
