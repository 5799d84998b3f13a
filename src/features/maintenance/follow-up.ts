import type { Item } from './items';
import type { Interval } from '@/features/reminders/presets';
import type { Done } from '@/features/reminders/reminder-data';
import type { Logbook } from '@/lib/database/logbook';
import type { Format } from '@/lib/format';
import type { Reminder } from '@/lib/records/reminder';
import { presetInterval } from '@/features/reminders/presets';
import { dayOf, instantOf } from '@/lib/dates';
import { isSet, usualInterval } from './intervals';
import { isReminderFor, itemKey, recordsByItem } from './items';

/** A service being entered. `id` is set once it has been saved. */
export type Service = Item & Done & { id?: string };

/** What saving a service can do about reminders. */
export type FollowUp = {
  /** The open reminder that this service would complete. */
  completes: Reminder | null;
  /** The suggested interval, if a next reminder is on offer. */
  next: Interval | null;
};

/** Only an item's newest service has a follow-up, so that back-filling old receipts makes no overdue pile. */
export function followUpOf({ maintenance, reminders }: Logbook, service: Service, format: Format): FollowUp {
  const previous = recordsByItem(maintenance).get(itemKey(service))?.findLast(other => other.id !== service.id);
  const related = reminders.filter(reminder => isReminderFor(service, reminder));
  const open = related.find(reminder => reminder.status !== 'done') ?? null;
  const predatesOpen = open !== null && (service.id !== undefined || dayOf(service.date) < (open.startDate ?? ''));
  if (predatesOpen || (previous && instantOf(previous.date) > instantOf(service.date)))
    return { completes: null, next: null };
  // A repeating reminder starts its own successor.
  if (open && isSet(open))
    return { completes: open, next: null };
  const own = [related.findLast(isSet), previous && usualInterval([previous, service], format.units.distance)].find(interval => interval && isSet(interval));
  const { repeatMonths, repeatKm } = own ?? presetInterval(service.itemType, format);
  return { completes: open, next: { repeatMonths, repeatKm } };
}
