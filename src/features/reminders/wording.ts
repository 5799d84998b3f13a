import type { Outlook } from './outlook';
import type { Interval } from './presets';
import type { Day } from '@/lib/dates';
import type { Format } from '@/lib/format';
import type { Reminder } from '@/lib/records/reminder';
import { daysBetween } from '@/lib/dates';
import { t } from '@/lib/i18n';

function joined(parts: (string | false)[], word: 'or' | 'and'): string {
  const [a = '', b] = parts.filter(part => part !== false);
  return b === undefined ? a : t(`reminders.${word}`, { a, b });
}

/** "at 15,000 km or on 10 Mar". */
export function describeTarget({ dueDate, dueOdometerKm }: Reminder, format: Format, day = format.day): string {
  return joined([dueOdometerKm !== null && t('reminders.atReading', { reading: format.distance(dueOdometerKm) }), dueDate !== null && t('reminders.onDay', { day: day(dueDate) })], 'or');
}

/** "400 km or 12 days left", or by how much it is over. */
export function describeLeft({ reminder, status, kmLeft, daysLeft }: Outlook, format: Format): string {
  const sign = status === 'overdue' ? -1 : 1;
  const shown = (left: number | null): left is number => left !== null && (sign > 0 || left < 0);
  const parts = [shown(kmLeft) && format.distance(kmLeft * sign), shown(daysLeft) && t('reminders.days', { count: daysLeft * sign })];
  if (status === 'overdue')
    return t('reminders.over', { amount: joined(parts, 'and') });
  if (daysLeft === 0)
    return t('reminders.dueToday');
  return parts.some(Boolean) ? t('reminders.left', { amount: joined(parts, 'or') }) : t('reminders.dueAt', { target: describeTarget(reminder, format) });
}

/** Said only when the distance will run out before the date does. */
export function describePace({ reminder, status, expected }: Outlook, today: Day, format: Format): string | null {
  if (expected === null || status === 'overdue' || (reminder.dueDate !== null && reminder.dueDate <= expected))
    return null;
  const count = daysBetween(today, expected);
  return count > 0 ? t('reminders.atPace', { count, day: format.day(expected) }) : t('reminders.atPaceNow');
}

/** "5,000 km or 6 months"; empty if neither is set. */
export function describeInterval({ repeatKm, repeatMonths }: Interval, format: Format): string {
  return joined([repeatKm !== null && format.distance(repeatKm), repeatMonths !== null && t('reminders.months', { count: repeatMonths })], 'or');
}
