import type { Transaction } from './store';

/**
 * Mark done and new reminders start from the car's latest reading, and so copy a mistyped one.
 * Call this once a reading is corrected: its copies follow, unless another record vouches for the old value.
 */
export async function correctCopiedReadings(tx: Transaction, carId: string, wrongKm: number | null | undefined, rightKm: number | null): Promise<void> {
  if (!wrongKm || !rightKm || wrongKm === rightKm)
    return;
  const { car, fillUps, maintenance, extras, reminders } = (await tx.logbook(carId))!;
  if ([car.initialOdometerKm, car.readingKm].includes(wrongKm) || [fillUps, maintenance, extras].some(records => records.some(record => record.odometerKm === wrongKm)))
    return;
  for (const { id, doneOdometerKm, startOdometerKm, dueOdometerKm, repeatKm } of reminders) {
    if (doneOdometerKm === wrongKm)
      await tx.update('reminders', id, { doneOdometerKm: rightKm });
    if (startOdometerKm === wrongKm)
      await tx.update('reminders', id, { startOdometerKm: rightKm, ...repeatKm !== null && dueOdometerKm === wrongKm + repeatKm && { dueOdometerKm: rightKm + repeatKm, distanceAlerted: false } });
  }
}
