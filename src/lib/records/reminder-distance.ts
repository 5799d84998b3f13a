import type { Reminder } from './reminder';

/** The reading one repeat after a start. */
export function kmAfter(startKm: number | null, repeatKm: number | null): number | null {
  return startKm === null || repeatKm === null ? null : startKm + repeatKm;
}

/** The columns that change with a reminder's distance target. A new one alerts afresh. */
export function dueAtKm(reminder: Reminder, dueOdometerKm: number | null): Partial<Reminder> {
  return dueOdometerKm === reminder.dueOdometerKm ? {} : { dueOdometerKm, distanceAlerted: false, snoozedUntil: null };
}

/** The columns that change when a reminder's start is corrected. A target that the owner has set since stays. */
export function countedFromKm(reminder: Reminder, startKm: number): Partial<Reminder> {
  const { startOdometerKm, dueOdometerKm, repeatKm } = reminder;
  return { startOdometerKm: startKm, ...dueOdometerKm === kmAfter(startOdometerKm, repeatKm) && dueAtKm(reminder, kmAfter(startKm, repeatKm)) };
}
