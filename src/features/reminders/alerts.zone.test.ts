import * as Notifications from 'expo-notifications';
import fc from 'fast-check';
import { openMemoryRepository } from '@/lib/database/connection';
import { daysAfter, localDate, now, toDay } from '@/lib/dates';
import { createFormat } from '@/lib/format';
import { deliverNotifications, phone, wipePhone } from '@/testing/phone';
import { aFillUp, aLogbook, aReminder, insertLogbook } from '@/testing/records';
import { planAlerts } from './alert-plan';
import { silenceReachedDistances } from './imported-alerts';
import { addReminder, completeReminder, editReminder, snoozeReminder } from './reminder-data';
import { keepAlertsInStep, syncAlerts } from './sync-alerts';

const HOUR = 3_600_000;
const nine = day => localDate(day, '09:00').getTime();
const pending = () => Array.from(deliverNotifications().scheduled.values(), request => request.trigger.date).sort();
const shown = () => deliverNotifications().shown.map(request => request.content.body);

async function start() {
  wipePhone();
  jest.useFakeTimers({ now: localDate('2026-03-01', '12:00') });
  const repository = await openMemoryRepository();
  await insertLogbook(repository);
  keepAlertsInStep(repository);
  // Timers run after every pending promise, so this waits for the sync that the write set off.
  const write = async work => (await Promise.all([repository.transaction(work), jest.advanceTimersByTimeAsync(0)]))[0];
  const jumpTo = (time) => {
    jest.setSystemTime(time);
    return syncAlerts(repository);
  };
  return { repository, write, jumpTo, add: fields => write(tx => addReminder(tx, { carId: 'car', title: 'Oil', ...fields })), drive: km => write(tx => tx.insert('fillUps', aFillUp(km))) };
}

it('fires a distance alert once, and again only after a new target or a correction', async () => {
  const { write, add, drive } = await start();
  const { id } = await add({ dueOdometerKm: 15000 });
  for (const km of [14600, 14800, 15100])
    await drive(km);
  await write(tx => editReminder(tx, id, { title: 'Oil and filter' }));
  expect(shown()).toEqual(['Due at 15,000 km']);
  await write(tx => editReminder(tx, id, { dueOdometerKm: 20000 }));
  const slip = await drive(19600);
  await write(tx => tx.delete('fillUps', slip.id));
  await drive(19700);
  expect(shown()).toEqual(['Due at 15,000 km', 'Due at 20,000 km', 'Due at 20,000 km']);
});

it('fires none for an import', async () => {
  const { write, add } = await start();
  await add({ dueOdometerKm: 15000 });
  await write(async (tx) => {
    await tx.insertMany('fillUps', [aFillUp(14900)]);
    await silenceReachedDistances(tx);
  });
  expect(shown()).toEqual([]);
});

it('fires a date alert once at nine, across a daylight-saving change, and a week later on request', async () => {
  const { repository, write, add, jumpTo } = await start();
  const { id } = await add({ dueDate: '2026-04-15' });
  expect(pending()).toEqual([nine('2026-04-08')]);
  expect(phone.notifications.scheduled.has((await repository.get('reminders', id)).notificationId)).toBe(true);
  await jumpTo(nine('2026-04-09'));
  await write(tx => editReminder(tx, id, { title: 'Renamed' }));
  await jumpTo(nine('2026-04-07'));
  expect([pending(), shown()]).toEqual([[], ['Due on 15 Apr 2026']]);
  await write(tx => snoozeReminder(tx, id));
  expect(pending()).toEqual([nine('2026-04-14')]);
});

it.each([
  ['completing', (tx, id) => completeReminder(tx, id, { date: now(), odometerKm: null })],
  ['deleting', (tx, id) => tx.delete('reminders', id)],
  ['dropping the date', (tx, id) => editReminder(tx, id, { dueDate: null, dueOdometerKm: 9000 })],
  ['deleting the car', tx => tx.delete('cars', 'car')],
  ['archiving the car', tx => tx.update('cars', 'car', { archived: true })],
])('cancels the alert on %s', async (_name, change) => {
  const { write, add } = await start();
  const { id } = await add({ dueDate: '2026-06-01' });
  await write(tx => change(tx, id));
  expect([pending(), phone.notifications.cancelled.length]).toEqual([[], 1]);
});

it('schedules nothing without permission, the soonest 60 with it, and rewords them for new units', async () => {
  const { repository, write, add } = await start();
  phone.notifications.permission = 'denied';
  for (let index = 70; index > 0; index--)
    await add({ dueDate: daysAfter('2026-06-01', index), leadDays: 0, dueOdometerKm: 16093.44 });
  expect(pending()).toEqual([]);
  phone.notifications.permission = 'granted';
  await syncAlerts(repository);
  expect([pending().length, pending().at(-1)]).toEqual([60, nine('2026-07-31')]);
  await write(tx => tx.update('settings', 'settings', { distanceUnit: 'mi' }));
  expect([...phone.notifications.scheduled.values()].filter(({ content }) => content.body.includes('10,000 mi'))).toHaveLength(60);
});

it('sets the alarms again at launch, since a force stop clears them, and not at every sync', async () => {
  const { repository, add } = await start();
  await add({ dueDate: '2026-06-10' });
  const schedule = jest.spyOn(Notifications, 'scheduleNotificationAsync').mockClear();
  keepAlertsInStep(repository);
  await syncAlerts(repository);
  expect(schedule).toHaveBeenCalledTimes(1);
  expect(pending()).toEqual([nine('2026-06-03')]);
});

it('saves although showing fails, and shows at the next chance', async () => {
  const { repository, add, drive } = await start();
  await add({ dueOdometerKm: 15000 });
  jest.spyOn(Notifications, 'scheduleNotificationAsync').mockRejectedValueOnce(new Error('busy'));
  await drive(14600);
  expect([shown(), (await repository.list('fillUps')).length]).toEqual([[], 1]);
  await syncAlerts(repository);
  expect(shown()).toHaveLength(1);
});

it('neither repeats nor skips an alert after a change of time zone', () => {
  const local = nine('2026-03-03');
  function plan(scheduledFor, at) {
    const reminders = [aReminder({ dueDate: '2026-03-10', alertDate: '2026-03-03', notificationId: `date:x:${scheduledFor}` })];
    return planAlerts([aLogbook({ reminders })], at, true, createFormat({ distanceUnit: 'km', volumeUnit: 'L', currency: '' })).scheduled.map(alert => alert.at);
  }
  expect([plan(local - 8 * HOUR, local - 20 * HOUR), plan(local - 8 * HOUR, local - HOUR), plan(local + 8 * HOUR, local + HOUR)]).toEqual([[local], [], [local + 8 * HOUR]]);
});

it('matches a simple model through any saves, edits, deletes, completions and clock jumps', async () => {
  const step = fc.record({ action: fc.constantFrom('add', 'add', 'edit', 'delete', 'complete', 'drive', 'undrive', 'jump', 'jump'), pick: fc.nat(9), days: fc.integer({ min: -5, max: 25 }), km: fc.integer({ min: 1, max: 3000 }) });
  await fc.assert(fc.asyncProperty(fc.array(step, { maxLength: 30, size: 'max' }), async (steps) => {
    const { write, add, drive, jumpTo } = await start();
    const open = [];
    const fillUps = [];
    let expectedShown = 0;
    for (const { action, pick, days, km } of steps) {
      const index = pick % open.length;
      const fields = { dueDate: daysAfter(toDay(new Date()), days), leadDays: pick, dueOdometerKm: km };
      const at = [nine(daysAfter(fields.dueDate, -pick)), nine(fields.dueDate)].find(time => time > Date.now());
      if (action === 'add') {
        open.push({ ...await add(fields), at, armed: true });
      }
      else if (action === 'drive') {
        fillUps.push(await drive(km));
      }
      else if (action === 'undrive' && fillUps.length > 0) {
        await write(tx => tx.delete('fillUps', fillUps.pop().id));
      }
      else if (action === 'jump') {
        await jumpTo(Date.now() + days * 13 * HOUR);
      }
      else if (action === 'edit' && open[index]) {
        const old = open[index];
        await write(tx => editReminder(tx, old.id, fields));
        open[index] = { ...old, ...fields, at: old.dueDate === fields.dueDate && old.leadDays === pick ? old.at : at, armed: old.armed || old.dueOdometerKm !== km };
      }
      else if (open[index]) {
        const [{ id }] = open.splice(index, 1);
        await write(tx => (action === 'delete' ? tx.delete('reminders', id) : completeReminder(tx, id, { date: now(), odometerKm: null })));
      }

      for (const reminder of open) {
        const reached = fillUps.some(fillUp => fillUp.odometerKm >= reminder.dueOdometerKm - 500);
        expectedShown += Number(reached && reminder.armed) + Number(reminder.at <= Date.now());
        Object.assign(reminder, { armed: !reached, at: reminder.at > Date.now() ? reminder.at : undefined });
      }
      expect(pending()).toEqual(open.flatMap(reminder => reminder.at ?? []).sort());
      expect(shown()).toHaveLength(expectedShown);
    }
  }), { numRuns: 30 });
});
