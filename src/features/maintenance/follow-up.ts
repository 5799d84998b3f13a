import type { Item } from './items';
import type { Interval } from '@/features/reminders/presets';
import type { Done } from '@/features/reminders/succession';
import type { Logbook } from '@/lib/database/logbook';
import type { Format } from '@/lib/format';
import type { Maintenance } from '@/lib/records/maintenance';
import type { Reminder } from '@/lib/records/reminder';
import { outlooksOf } from '@/features/reminders/outlook';
import { isSet, presetInterval } from '@/features/reminders/presets';
import { dayOf, instantOf } from '@/lib/dates';
import { usualInterval } from './intervals';
import { isReminderFor, itemKey, recordsByItem } from './items';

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

export type TakenOffers = { completes: Reminder | null; next: (Interval & { leadKm: number }) | null };

/** The newest service of an item, apart from this one. */
function newestOther({ maintenance }: Logbook, service: Service): Maintenance | undefined {
  return recordsByItem(maintenance).get(itemKey(service))?.findLast(other => other.id !== service.id);
}

/** The item's newest service, if that is later than this one. */
export function laterService(logbook: Logbook, service: Service): Maintenance | undefined {
  const other = newestOther(logbook, service);
  return other && instantOf(other.date) > instantOf(service.date) ? other : undefined;
}

/** Whether a service is older than a reminder, or than another service of its item. */
export function isOldReceipt(logbook: Logbook, service: Service, { startDate }: Reminder): boolean {
  return dayOf(service.date) < (startDate ?? '') || laterService(logbook, service) !== undefined;
}

/** A saved service had its offer when it was entered, unless a wrong date made it look like an old receipt. */
function wasOffered(logbook: Logbook, service: Service, open: Reminder): boolean {
  const saved = recordsByItem(logbook.maintenance).get(itemKey(service))?.findLast(other => other.id === service.id);
  return saved !== undefined && (!isOldReceipt(logbook, saved, open) || isOldReceipt(logbook, service, open));
}

/** Only an item's newest service has a follow-up, so that back-filling old receipts makes no overdue pile. */
export function followUpOf(logbook: Logbook, service: Service, format: Format): FollowUp {
  const previous = newestOther(logbook, service);
  const related = logbook.reminders.filter(reminder => isReminderFor(service, reminder));
  const day = dayOf(service.date);
  const open = outlooksOf(logbook, day).find(({ reminder }) => isReminderFor(service, reminder))?.reminder ?? null;
  const started = open?.startDate ?? '';
  // A successor began when the job was marked done, so a service up to that day is the same job or an older one.
  const alreadyDone = open !== null && (wasOffered(logbook, service, open) || (open.previousId !== null && day <= started));
  if (alreadyDone || laterService(logbook, service))
    return { completes: null, doubtful: false, next: null };
  const completion = { completes: open, doubtful: day < started };
  // A repeating reminder starts its own successor.
  if (open && isSet(open))
    return { ...completion, next: null };
  const own = [related.findLast(isSet), previous && usualInterval([previous, service], format.units.distance)].find(interval => interval && isSet(interval));
  const { repeatMonths, repeatKm } = own ?? presetInterval(service.itemType, format);
  return { ...completion, next: { repeatMonths, repeatKm } };
}
