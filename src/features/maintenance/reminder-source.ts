import type { Logbook } from '@/lib/database/logbook';
import type { Maintenance } from '@/lib/records/maintenance';
import type { Reminder } from '@/lib/records/reminder';
import { sortBy } from 'es-toolkit/array';
import { isCountedFrom } from '@/features/reminders/succession';
import { dayOf, instantOf } from '@/lib/dates';
import { isReminderFor } from './items';

/** The service that a reminder is counted from: the one that completed its predecessor, or else the closest match. */
function sourceOf({ maintenance, reminders }: Logbook, reminder: Reminder): string | undefined {
  const matches = maintenance.filter(record => isCountedFrom(record, reminder) && isReminderFor(record, reminder));
  return reminders.find(({ id }) => id === reminder.previousId)?.maintenanceId
    ?? sortBy(matches, [record => record.odometerKm === null, record => instantOf(record.createdAt)])[0]?.id;
}

/** The open reminders that are counted from a record. */
export function countedFrom(logbook: Logbook, record: Maintenance): Reminder[] {
  return logbook.reminders.filter(reminder => reminder.status !== 'done' && isCountedFrom(record, reminder) && sourceOf(logbook, reminder) === record.id);
}

/** The completion that a new record is the receipt for: its item was marked done that day, with no record. */
export function markedDoneFor({ reminders }: Logbook, record: Maintenance): Reminder | undefined {
  return reminders.findLast(done => done.lastDoneAt !== null && done.maintenanceId === null && dayOf(done.lastDoneAt) === dayOf(record.date) && isReminderFor(record, done));
}
