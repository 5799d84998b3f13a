import type { Interval } from './presets';
import type { Done } from './succession';
import type { Transaction } from '@/lib/database/store';
import type { Day } from '@/lib/dates';
import type { Reminder } from '@/lib/records/reminder';
import type { Draft } from '@/lib/records/tables';
import { pick } from 'es-toolkit/object/pick';
import { dayOf, daysAfter, toDay, toMoment } from '@/lib/dates';
import { newId } from '@/lib/device/ids';
import { InputError, UserError } from '@/lib/errors';
import { t } from '@/lib/i18n';
import { countedFromKm, dueAtKm } from '@/lib/records/reminder-distance';
import { parseColumn, parseRow } from '@/lib/records/tables';
import { alertTimeOn, chooseAlertDate } from './alert-day';
import { dueAfter, isSet } from './presets';

type Details = Partial<Draft<'reminders'>>;

export function addReminder(tx: Transaction, details: Details): Promise<Reminder> {
  const reminder = parseRow('reminders', { carId: null, title: null, ...details, id: newId() });
  return tx.insert('reminders', { ...reminder, alertDate: chooseAlertDate(reminder, new Date()) });
}

async function stored(tx: Transaction, id: string): Promise<Reminder> {
  const reminder = await tx.get('reminders', id);
  if (!reminder)
    throw new UserError(t('errors.recordGone'));
  return reminder;
}

/** An alert is armed again only if what it depends on has changed. */
export async function editReminder(tx: Transaction, id: string, details: Details): Promise<Reminder> {
  const before = await stored(tx, id);
  const after = parseRow('reminders', { ...before, ...details });
  const newDate = after.dueDate !== before.dueDate || after.leadDays !== before.leadDays;
  return tx.update('reminders', id, {
    ...after,
    ...newDate && { alertDate: chooseAlertDate(after, new Date()), notificationId: null, snoozedUntil: null },
    ...dueAtKm(before, after.dueOdometerKm),
  });
}

/** Starts a reminder that falls due one interval after `done`. */
export function startReminder(tx: Transaction, details: Details & Interval, done: Done): Promise<Reminder> {
  if (details.repeatKm !== null && done.odometerKm === null)
    throw new InputError({ odometerKm: t('reminders.needOdometer') });
  const interval = { repeatMonths: parseColumn('reminders', 'repeatMonths', details.repeatMonths), repeatKm: parseColumn('reminders', 'repeatKm', details.repeatKm) };
  return addReminder(tx, { ...details, ...dueAfter(dayOf(done.date), done.odometerKm, interval) });
}

/** What a repeating reminder hands on to its successor. */
const INHERITED = ['carId', 'title', 'itemType', 'leadDays', 'leadKm', 'repeatMonths', 'repeatKm'] as const;

/** Marks a reminder done and starts its successor, if it repeats. A second call changes nothing. */
export async function completeReminder(tx: Transaction, id: string, done: Done, maintenanceId: string | null = null): Promise<void> {
  const reminder = await stored(tx, id);
  if (reminder.status === 'done')
    return;
  // A linked record holds the reading itself, so that correcting the record corrects it everywhere.
  await tx.update('reminders', id, { status: 'done', lastDoneAt: done.date, doneOdometerKm: maintenanceId ? null : done.odometerKm, maintenanceId, notificationId: null, snoozedUntil: null });
  if (isSet(reminder))
    await startReminder(tx, { ...pick(reminder, INHERITED), previousId: id }, done);
}

/** Reopens a reminder. The successor that its completion started goes, unless it is done too, and leaves it any edits. */
export async function undoCompletion(tx: Transaction, id: string): Promise<void> {
  const reminder = await tx.update('reminders', id, { status: 'upcoming', lastDoneAt: null, doneOdometerKm: null, maintenanceId: null });
  for (const successor of await tx.list('reminders', { previousId: id, status: 'upcoming' })) {
    await tx.delete('reminders', successor.id);
    if (isSet(reminder))
      await editReminder(tx, id, pick(successor, INHERITED));
  }
}

/** Its successor then follows its predecessor, so that undoing that one cannot leave two open. */
export async function deleteReminder(tx: Transaction, { id, previousId }: Reminder): Promise<void> {
  await tx.delete('reminders', id);
  for (const successor of previousId === null ? [] : await tx.list('reminders', { previousId: id }))
    await tx.update('reminders', successor.id, { previousId });
}

/** Counts a reminder from a corrected start. A target that the owner has set since stays. */
export async function recountReminder(tx: Transaction, reminder: Reminder, { date, odometerKm }: Done): Promise<void> {
  const dueFrom = (start: Day | null): Day | null => start && dueAfter(start, null, reminder).dueDate;
  await editReminder(tx, reminder.id, {
    startDate: dayOf(date),
    ...reminder.dueDate === dueFrom(reminder.startDate) && { dueDate: dueFrom(dayOf(date)) },
    ...odometerKm !== null && countedFromKm(reminder, odometerKm),
  });
}

export function snoozeReminder(tx: Transaction, id: string): Promise<Reminder> {
  return tx.update('reminders', id, { snoozedUntil: toMoment(alertTimeOn(daysAfter(toDay(new Date()), 7))) });
}
