import type { AlertPlan } from './alert-plan';
import type { Repository } from '@/lib/database/repository';
import type { Transaction } from '@/lib/database/store';
import { alertPermission, cancelAlert, pendingAlerts, scheduleAlert } from '@/lib/device/notifications';
import { createFormat } from '@/lib/format';
import { planAlerts, readAlertId } from './alert-plan';

/** Labels this routine's own writes, which must not set it off again. */
const SOURCE = 'alerts';

async function planAndRecord(tx: Transaction, permitted: boolean): Promise<AlertPlan> {
  const logbooks = [];
  for (const carId of new Set((await tx.list('reminders', { status: 'upcoming' })).map(reminder => reminder.carId)))
    logbooks.push((await tx.logbook(carId))!);
  const plan = planAlerts(logbooks, Date.now(), permitted, createFormat(await tx.settings()));
  for (const [id, bookkeeping] of plan.updates)
    await tx.update('reminders', id, bookkeeping);
  return plan;
}

async function sync(repository: Repository, afresh: boolean): Promise<void> {
  const permitted = await alertPermission() === 'granted';
  const pending = await pendingAlerts();
  const { scheduled, immediate, active } = await repository.transaction(tx => planAndRecord(tx, permitted), SOURCE);
  const isPending = (alert: AlertPlan['scheduled'][number]): boolean => pending.some(({ id, title, body }) => id === alert.id && title === alert.title && body === alert.body);
  // An alert whose time has come but which the system has yet to deliver is left to arrive.
  const isLate = (id: string): boolean => readAlertId(id).at <= Date.now() && active.has(readAlertId(id).reminderId);

  await Promise.allSettled(pending.filter(({ id }) => !isLate(id) && !scheduled.some(alert => alert.id === id)).map(({ id }) => cancelAlert(id)));
  await Promise.allSettled([
    ...scheduled.filter(alert => afresh || !isPending(alert)).map(alert => scheduleAlert(alert, alert.at)),
    // Recorded before it is shown, so that it cannot show twice; armed again if showing fails.
    ...immediate.map(alert => scheduleAlert(alert).catch(() => repository.transaction(tx => tx.update('reminders', alert.reminderId, { distanceAlerted: false }), SOURCE))),
  ]);
}

let running: Promise<void> = Promise.resolve();

/** Makes the phone's schedule match the database, one run at a time. Never throws: the next run tries again. */
export function syncAlerts(repository: Repository, { afresh = false } = {}): Promise<void> {
  running = running.then(() => sync(repository, afresh)).catch(() => {});
  return running;
}

/** Syncs now and after every write. */
export function keepAlertsInStep(repository: Repository): () => void {
  // A force stop clears Android's alarms while the library goes on listing them, so a launch sets them all again.
  void syncAlerts(repository, { afresh: true });
  return repository.subscribe(({ source }) => void (source === SOURCE || syncAlerts(repository)));
}
