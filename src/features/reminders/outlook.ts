import type { Standing } from './standing';
import type { Logbook } from '@/lib/database/logbook';
import type { Day } from '@/lib/dates';
import type { Reminder } from '@/lib/records/reminder';
import { latestOdometerKm } from '@/lib/database/readings';
import { daysBetween } from '@/lib/dates';
import { expectedDay, paceOf } from './pace';
import { standingOf, STATUSES } from './standing';

/** An open reminder as lists show it. `expected` is when its odometer will be reached at the owner's pace. */
export type Outlook = Standing & { reminder: Reminder; expected: Day | null };

/** A car's open reminders, the most urgent first. */
export function outlooksOf(logbook: Logbook, today: Day): Outlook[] {
  const open = logbook.reminders.filter(reminder => reminder.status !== 'done');
  if (open.length === 0)
    return [];
  const [latestKm, pace] = [latestOdometerKm(logbook), paceOf(logbook, today)];
  const daysAway = ({ daysLeft, expected }: Outlook): number => Math.min(daysLeft ?? Infinity, expected === null ? Infinity : daysBetween(today, expected));
  return open
    .map((reminder) => {
      const standing = standingOf(reminder, today, latestKm);
      return { ...standing, reminder, expected: expectedDay(pace, standing.kmLeft) };
    })
    .sort((a, b) => STATUSES.indexOf(a.status) - STATUSES.indexOf(b.status) || daysAway(a) - daysAway(b) || (a.kmLeft ?? 0) - (b.kmLeft ?? 0));
}

/** Those that are due or overdue. */
export function pressingOf(logbook: Logbook, today: Day): Outlook[] {
  return outlooksOf(logbook, today).filter(outlook => outlook.status !== 'upcoming');
}
