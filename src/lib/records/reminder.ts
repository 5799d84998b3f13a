import * as z from 'zod/mini';
import { day, flag, id, km, moment, optional, positiveKm, says, text, whole } from './fields';
import { ITEM_TYPES } from './maintenance';

export const reminderSchema = z.object({
  id,
  carId: id,
  title: text,
  itemType: optional(z.enum(ITEM_TYPES)),
  dueDate: optional(day),
  dueOdometerKm: optional(positiveKm),
  leadDays: z._default(whole(0, 365, 'errors.leadDaysRange'), 7),
  leadKm: z._default(km, 500),
  repeatMonths: optional(whole(1, 240, 'errors.repeatMonthsRange')),
  repeatKm: optional(positiveKm),
  /** Only `done` is a fact. Whether an open reminder is due or overdue is worked out when it is shown. */
  status: z._default(z.pipe(z.enum(['upcoming', 'due', 'overdue', 'done']), z.transform(status => (status === 'done' ? 'done' : 'upcoming'))), 'upcoming'),
  /** Where the wait began, for the progress bar. */
  startDate: optional(day),
  startOdometerKm: optional(km),
  lastDoneAt: optional(moment),
  /** The reading given at Mark done, unless a linked maintenance record holds it. */
  doneOdometerKm: optional(positiveKm),
  maintenanceId: optional(id),
  /** The reminder whose completion started this one. It may have been deleted since. */
  previousId: optional(id),
  alertDate: optional(day),
  snoozedUntil: optional(moment),
  distanceAlerted: flag(false),
  notificationId: optional(text),
}).check(z.refine(reminder => reminder.dueDate !== null || reminder.dueOdometerKm !== null, { ...says('errors.noDueTarget'), path: ['dueDate'] }));

export type Reminder = z.output<typeof reminderSchema>;

/** What this phone has scheduled or shown. It is never exported, and an import works it out afresh. */
export const ALERT_COLUMNS = ['alertDate', 'snoozedUntil', 'distanceAlerted', 'notificationId'] as const;
