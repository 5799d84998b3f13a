import type { Moment } from '@/lib/dates';
import type { Reminder } from '@/lib/records/reminder';
import { cachedBy } from '@/lib/cached-by';
import { dayOf } from '@/lib/dates';

/** When, and at what reading, a job was done. */
export type Done = { date: Moment; odometerKm: number | null };

/** After a job with no reading, a reminder starts from another of the car's, so only the day has to match. */
export function isCountedFrom({ date, odometerKm }: Done, { startDate, startOdometerKm }: Reminder): boolean {
  return startDate === dayOf(date) && (odometerKm === null || odometerKm === startOdometerKm);
}

const supersededIn = cachedBy((reminders: readonly Reminder[]) => new Set(reminders.filter(({ status }) => status === 'done').map(({ previousId }) => previousId)));

/** A completion can be undone until the successor that it started is done too. */
export function canReopen(reminders: readonly Reminder[], { id }: Reminder): boolean {
  return !supersededIn(reminders).has(id);
}
