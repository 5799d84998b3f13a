import type { Undoing } from './maintenance-data';
import type { Logbook } from '@/lib/database/logbook';
import type { Maintenance } from '@/lib/records/maintenance';
import type { Reminder } from '@/lib/records/reminder';
import { canReopen } from '@/features/reminders/succession';
import { isOldReceipt } from './follow-up';
import { isReminderFor, itemKey } from './items';
import { countedFrom } from './reminder-source';

/** A reminder that a record completed or started, and why its correction puts that in doubt. */
export type Mistake = { reminder: Reminder; remedy: keyof Undoing; because: 'otherItem' | 'olderJob' | 'startedOther' };

/** The reminder that a record completed, if it can still be reopened. */
export function reopenableFrom(reminders: readonly Reminder[], record: Maintenance): Reminder | null {
  return reminders.findLast(reminder => reminder.maintenanceId === record.id && canReopen(reminders, reminder)) ?? null;
}

export function mistakeIn(logbook: Logbook, saved: Maintenance, corrected: Maintenance): Mistake | null {
  const isForOther = (reminder: Reminder): boolean => itemKey(saved) !== itemKey(corrected) && !isReminderFor(corrected, reminder);
  const reminder = reopenableFrom(logbook.reminders, saved);
  if (!reminder) {
    const [started] = countedFrom(logbook, saved);
    return started && isForOther(started) ? { reminder: started, remedy: 'removes', because: 'startedOther' } : null;
  }
  if (isForOther(reminder))
    return { reminder, remedy: 'reopens', because: 'otherItem' };
  return isOldReceipt(logbook, corrected, reminder) && !isOldReceipt(logbook, saved, reminder) ? { reminder, remedy: 'reopens', because: 'olderJob' } : null;
}
