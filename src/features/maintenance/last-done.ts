import type { Done } from '@/features/reminders/succession';
import type { Day } from '@/lib/dates';
import type { Format } from '@/lib/format';
import type { Maintenance } from '@/lib/records/maintenance';
import type { Reminder } from '@/lib/records/reminder';
import { dayOf, DAYS_PER_MONTH, daysBetween } from '@/lib/dates';
import { t } from '@/lib/i18n';
import { isReminderFor } from './items';

/** An item's last record, or a later Mark done that made none. */
export function lastDoneOf(record: Maintenance, reminders: readonly Reminder[]): Done {
  const marked = reminders.findLast(done => done.maintenanceId === null && dayOf(done.lastDoneAt ?? '') > dayOf(record.date) && isReminderFor(record, done));
  return marked ? { date: marked.lastDoneAt!, odometerKm: marked.doneOdometerKm } : record;
}

/** "4,200 km and 5 months ago". */
export function describeLastDone({ date, odometerKm }: Done, today: Day, latestKm: number | null, format: Format): string {
  const days = Math.max(0, daysBetween(dayOf(date), today));
  const km = odometerKm === null || latestKm === null ? 0 : latestKm - odometerKm;
  if (days === 0)
    return t('maintenance.doneToday');
  const time = days < 60 ? t('reminders.days', { count: days }) : t('reminders.months', { count: Math.round(days / DAYS_PER_MONTH) });
  return t('maintenance.ago', { amount: km > 0 ? t('reminders.and', { a: format.distance(km), b: time }) : time });
}
