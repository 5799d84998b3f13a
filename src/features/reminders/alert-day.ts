import type { Day } from '@/lib/dates';
import type { Reminder } from '@/lib/records/reminder';
import { daysAfter, localDate } from '@/lib/dates';

/** Alerts come at nine in the morning, by the phone's clock. */
export function alertTimeOn(day: Day): Date {
  return localDate(day, '09:00');
}

/** The start of the lead time; the due date itself if that has passed; none if both have. */
export function chooseAlertDate({ dueDate, leadDays }: Pick<Reminder, 'dueDate' | 'leadDays'>, now: Date): Day | null {
  return dueDate === null ? null : [daysAfter(dueDate, -leadDays), dueDate].find(day => alertTimeOn(day) > now) ?? null;
}
