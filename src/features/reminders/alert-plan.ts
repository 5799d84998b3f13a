import type { Logbook } from '@/lib/database/logbook';
import type { Alert } from '@/lib/device/notifications';
import type { Format } from '@/lib/format';
import type { ALERT_COLUMNS, Reminder } from '@/lib/records/reminder';
import { latestOdometerKm } from '@/lib/database/readings';
import { instantOf } from '@/lib/dates';
import { t } from '@/lib/i18n';
import { alertTimeOn } from './alert-day';
import { isWithinLeadKm } from './standing';
import { describeTarget } from './wording';

/** iOS keeps 64 pending notifications. Later ones are scheduled as earlier ones pass. */
const MAX_SCHEDULED = 60;

type Bookkeeping = Pick<Reminder, (typeof ALERT_COLUMNS)[number]>;
type ReminderAlert = Alert & { reminderId: string };

export type AlertPlan = {
  scheduled: (ReminderAlert & { at: number })[];
  immediate: ReminderAlert[];
  /** The ids of the reminders that may alert at all. */
  active: Set<string>;
  /** The reminders whose bookkeeping must change. */
  updates: Map<string, Bookkeeping>;
};

export function readAlertId(id: string): { reminderId: string; at: number } {
  const [, reminderId = '', at] = id.split(':');
  return { reminderId, at: Number(at) };
}

/**
 * When the date alert is still to fire. Its id ends in the instant it was scheduled for, so that
 * after a change of time zone it neither fires a second time nor is skipped.
 */
function dateAlertInstant({ alertDate, notificationId }: Reminder, now: number): number | null {
  const scheduledFor = notificationId === null ? null : readAlertId(notificationId).at;
  if (alertDate === null || (scheduledFor !== null && scheduledFor <= now))
    return null;
  const local = alertTimeOn(alertDate).getTime();
  return local > now ? local : scheduledFor;
}

/** The alerts that the open reminders call for. Nothing is planned without permission, or for an archived car. */
export function planAlerts(logbooks: readonly Logbook[], now: number, permitted: boolean, format: Format): AlertPlan {
  const timed: AlertPlan['scheduled'] = [];
  const immediate: AlertPlan['immediate'] = [];
  const states = logbooks.flatMap((logbook) => {
    const { car, reminders } = logbook;
    const active = permitted && !car.archived;
    const latestKm = latestOdometerKm(logbook);
    return reminders.filter(reminder => reminder.status !== 'done').map((reminder) => {
      const alert = (kind: string, at: number): ReminderAlert => ({
        id: `${kind}:${reminder.id}:${at}`,
        reminderId: reminder.id,
        carId: car.id,
        title: t('reminders.alertTitle', { car: car.name, title: reminder.title }),
        body: t('reminders.dueAt', { target: describeTarget(reminder, format, format.fullDay) }),
      });
      const dateAt = dateAlertInstant(reminder, now);
      const snoozeAt = reminder.snoozedUntil !== null && instantOf(reminder.snoozedUntil) > now ? instantOf(reminder.snoozedUntil) : null;
      const reached = isWithinLeadKm(reminder, latestKm);
      if (active && dateAt !== null)
        timed.push({ ...alert('date', dateAt), at: dateAt });
      if (active && snoozeAt !== null && snoozeAt !== dateAt)
        timed.push({ ...alert('snooze', snoozeAt), at: snoozeAt });
      if (active && reached && !reminder.distanceAlerted)
        immediate.push(alert('distance', now));
      return { reminder, active, dateAt, snoozeAt, distanceAlerted: reached && (active || reminder.distanceAlerted) };
    });
  });

  const scheduled = timed.sort((a, b) => a.at - b.at).slice(0, MAX_SCHEDULED);
  const updates: AlertPlan['updates'] = new Map();
  for (const { reminder, dateAt, snoozeAt, distanceAlerted } of states) {
    const next: Bookkeeping = {
      alertDate: dateAt === null ? null : reminder.alertDate,
      snoozedUntil: snoozeAt === null ? null : reminder.snoozedUntil,
      notificationId: scheduled.find(alert => alert.id.startsWith(`date:${reminder.id}:`))?.id ?? null,
      distanceAlerted,
    };
    if (Object.entries(next).some(([column, value]) => reminder[column as keyof Bookkeeping] !== value))
      updates.set(reminder.id, next);
  }
  return { scheduled, immediate, active: new Set(states.filter(state => state.active).map(state => state.reminder.id)), updates };
}
