import type { Day } from '@/lib/dates';
import type { Reminder } from '@/lib/records/reminder';
import { daysBetween } from '@/lib/dates';
import { compareKm } from '@/lib/units';

/** From the most urgent. */
export const STATUSES = ['overdue', 'due', 'upcoming', 'done'] as const;
export type Status = (typeof STATUSES)[number];

/** Where a reminder stands today. What is left is negative once passed, and null if there is no such target. */
export type Standing = { status: Status; daysLeft: number | null; kmLeft: number | null; progress: number };

function kmLeftOf({ dueOdometerKm }: Reminder, latestKm: number | null): number | null {
  if (dueOdometerKm === null || latestKm === null)
    return null;
  return compareKm(dueOdometerKm, latestKm) === 0 ? 0 : dueOdometerKm - latestKm;
}

export function isWithinLeadKm(reminder: Reminder, latestKm: number | null): boolean {
  const kmLeft = kmLeftOf(reminder, latestKm);
  return kmLeft !== null && compareKm(kmLeft, reminder.leadKm) <= 0;
}

function shareUsed(left: number | null, whole: number | null): number {
  if (left === null)
    return 0;
  return left <= 0 ? 1 : Math.max(0, 1 - left / Math.max(whole ?? 0, left));
}

export function standingOf(reminder: Reminder, today: Day, latestKm: number | null): Standing {
  const { dueDate, dueOdometerKm, startDate, startOdometerKm } = reminder;
  const daysLeft = dueDate === null ? null : daysBetween(today, dueDate);
  const kmLeft = kmLeftOf(reminder, latestKm);
  const progress = Math.max(
    shareUsed(daysLeft, startDate === null || dueDate === null ? null : daysBetween(startDate, dueDate)),
    shareUsed(kmLeft, startOdometerKm === null || dueOdometerKm === null ? reminder.repeatKm : dueOdometerKm - startOdometerKm),
  );
  let status: Status = 'upcoming';
  if (reminder.status === 'done')
    status = 'done';
  else if ((daysLeft ?? 0) < 0 || (kmLeft ?? 0) < 0)
    status = 'overdue';
  else if ((daysLeft ?? Infinity) <= reminder.leadDays || isWithinLeadKm(reminder, latestKm))
    status = 'due';
  return { status, daysLeft, kmLeft, progress };
}
