import type { Logbook } from '@/lib/database/logbook';
import type { Maintenance } from '@/lib/records/maintenance';
import type { Reminder } from '@/lib/records/reminder';
import { sortBy } from 'es-toolkit/array/sortBy';
import { isCountedFrom } from '@/features/reminders/succession';
import { dayOf, instantOf } from '@/lib/dates';
import { isReminderFor } from './items';

/** The service that a reminder is counted from: the one that completed its predecessor, or else the closest match. */
function sourceOf({ maintenance, reminders }: Logbook, reminder: Reminder): string | undefined {
  const predecessor = reminders.find(({ id }) => id === reminder.previousId);
  const matches = maintenance.filter(record => isCountedFrom(record, reminder));
  // After a Mark done, only the same reading shows that a record of that day is the same job.
  const likely = matches.filter(record => isReminderFor(record, reminder) && (!predecessor || record.odometerKm !== null));
  return (matches.find(({ id }) => id === predecessor?.maintenanceId) ?? sortBy(likely, [record => record.odometerKm === null, record => instantOf(record.createdAt)])[0])?.id;
}

/** The open reminders that are counted from a record. */
export function countedFrom(logbook: Logbook, record: Maintenance): Reminder[] {
  return logbook.reminders.filter(reminder => reminder.status !== 'done' && isCountedFrom(record, reminder) && sourceOf(logbook, reminder) === record.id);
}

/** The reminders that a Mark done of a record's item and day started from a lower reading. Its prefilled one is often out of date. */
export function startedShortOf({ reminders }: Logbook, record: Maintenance): Reminder[] {
  const marked = new Set<string | null>(reminders.filter(done => done.doneOdometerKm !== null && done.doneOdometerKm < (record.odometerKm ?? 0)).map(({ id }) => id));
  return reminders.filter(reminder => reminder.status !== 'done' && marked.has(reminder.previousId) && reminder.startDate === dayOf(record.date) && isReminderFor(record, reminder));
}
