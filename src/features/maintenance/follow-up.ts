import type { Item } from './items';
import type { Interval } from '@/features/reminders/presets';
import type { Done } from '@/features/reminders/succession';
import type { Logbook } from '@/lib/database/logbook';
import type { Format } from '@/lib/format';
import type { Reminder } from '@/lib/records/reminder';
import { outlooksOf } from '@/features/reminders/outlook';
import { presetInterval } from '@/features/reminders/presets';
import { dayOf, instantOf } from '@/lib/dates';
import { isSet, usualInterval } from './intervals';
import { isReminderFor, itemKey, newestOther, recordsByItem } from './items';

/** A service being entered. `id` is set once it has been saved. */
export type Service = Item & Done & { id?: string };

/** What saving a service can do about reminders. */
export type FollowUp = {
  /** The open reminder that this service would complete. */
  completes: Reminder | null;
  /** The service is no newer than that reminder, so it may be an old receipt: completing is offered but not assumed. */
  doubtful: boolean;
  /** The suggested interval, if a next reminder is on offer. */
  next: Interval | null;
};

/** Only an item's newest service has a follow-up, so that back-filling old receipts makes no overdue pile. */
export function followUpOf(logbook: Logbook, service: Service, format: Format): FollowUp {
  const { maintenance, reminders } = logbook;
  const ofItem = recordsByItem(maintenance).get(itemKey(service)) ?? [];
  const previous = newestOther(maintenance, service);
  const related = reminders.filter(reminder => isReminderFor(service, reminder));
  const day = dayOf(service.date);
  const open = outlooksOf(logbook, day).find(({ reminder }) => isReminderFor(service, reminder))?.reminder ?? null;
  const started = open?.startDate ?? '';
  // A successor began when the job was marked done, so a service up to that day is the same job or an older one.
  const alreadyDone = open !== null && (ofItem.some(other => other.id === service.id) || (open.previousId !== null && day <= started));
  if (alreadyDone || (previous && instantOf(previous.date) > instantOf(service.date)))
    return { completes: null, doubtful: false, next: null };
  const completion = { completes: open, doubtful: day < started };
  // A repeating reminder starts its own successor.
  if (open && isSet(open))
    return { ...completion, next: null };
  const own = [related.findLast(isSet), previous && usualInterval([previous, service], format.units.distance)].find(interval => interval && isSet(interval));
  const { repeatMonths, repeatKm } = own ?? presetInterval(service.itemType, format);
  return { ...completion, next: { repeatMonths, repeatKm } };
}
