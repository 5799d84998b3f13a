import type { Moment } from '../dates';
import type { Logbook } from './logbook';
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

/** What the copies of a deleted reading could fall back to. Null if it has none, or if what `remains` has reached it. */
export function fallbackKmFor(remains: Logbook, wrongKm: number): number | null {
  const uncopied = remains.reminders.filter(({ doneOdometerKm, startOdometerKm }) => doneOdometerKm !== wrongKm && (startOdometerKm !== wrongKm || doneOdometerKm !== null));
  const latestKm = latestOdometerKm({ ...remains, reminders: uncopied });
  return uncopied.length < remains.reminders.length && latestKm && latestKm < wrongKm ? latestKm : null;
}
