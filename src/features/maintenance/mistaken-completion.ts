import type { Logbook } from '@/lib/database/logbook';
import type { Maintenance } from '@/lib/records/maintenance';
import type { Reminder } from '@/lib/records/reminder';
import { canReopen } from '@/features/reminders/succession';
import { dayOf, instantOf } from '@/lib/dates';
import { isReminderFor, itemKey, recordsByItem } from './items';

/** A reminder that a record completed, and why its correction puts that in doubt. */
export type MistakenCompletion = { reminder: Reminder; because: 'otherItem' | 'olderJob' };

/** The reminder that a record completed, if it can still be reopened. */
export function reopenableFrom(reminders: readonly Reminder[], record: Maintenance): Reminder | null {
  return reminders.findLast(reminder => reminder.maintenanceId === record.id && canReopen(reminders, reminder)) ?? null;
}

/** Whether a record dated like this one is older than the reminder, or than another service of its item. */
function isOldReceipt({ maintenance }: Logbook, record: Maintenance, { startDate }: Reminder): boolean {
  const newest = recordsByItem(maintenance).get(itemKey(record))?.findLast(other => other.id !== record.id);
  return dayOf(record.date) < (startDate ?? '') || (newest !== undefined && instantOf(newest.date) > instantOf(record.date));
}

export function mistakenCompletion(logbook: Logbook, saved: Maintenance, corrected: Maintenance): MistakenCompletion | null {
  const reminder = reopenableFrom(logbook.reminders, saved);
  if (!reminder)
    return null;
  if (itemKey(saved) !== itemKey(corrected) && !isReminderFor(corrected, reminder))
    return { reminder, because: 'otherItem' };
  return isOldReceipt(logbook, corrected, reminder) && !isOldReceipt(logbook, saved, reminder) ? { reminder, because: 'olderJob' } : null;
}
