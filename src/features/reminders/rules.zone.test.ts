import { openMemoryRepository } from '@/lib/database/connection';
import { latestOdometerKm } from '@/lib/database/readings';
import { localDate, toMoment } from '@/lib/dates';
import { createFormat } from '@/lib/format';
import { aCar, aFillUp, aLogbook, anExtra, aReminder, insertLogbook } from '@/testing/records';
import { chooseAlertDate } from './alert-day';
import { outlooksOf } from './outlook';
import { expectedDay, paceOf } from './pace';
import { completeReminder, undoCompletion } from './reminder-data';
import { standingOf } from './standing';
import { describeLeft, describePace } from './wording';

const format = createFormat({ distanceUnit: 'km', volumeUnit: 'L', currency: '¥' });
const on = day => ({ date: toMoment(localDate(day, '23:30')) });

describe('status', () => {
  it.each([[14499, 'upcoming'], [14500, 'due'], [15000, 'due'], [15001, 'overdue'], [null, 'upcoming']])('at %s km is %s', (km, status) => {
    expect(standingOf(aReminder({ dueOdometerKm: 15000 }), '2026-01-01', km).status).toBe(status);
  });

  it.each([['02', 'upcoming'], ['03', 'due'], ['10', 'due'], ['11', 'overdue']])('on March %s is %s', (day, status) => {
    expect(standingOf(aReminder({ dueDate: '2026-03-10' }), `2026-03-${day}`, null).status).toBe(status);
  });

  it('holds its boundaries in miles', () => {
    const mi = miles => miles * 1.609344;
    const reminder = aReminder({ dueOdometerKm: mi(95_000) + mi(5000), leadKm: mi(500) });
    expect([99_499, 99_500, 100_000, 100_001].map(miles => standingOf(reminder, '2026-01-01', mi(miles)).status)).toEqual(['upcoming', 'due', 'due', 'overdue']);
  });

  it('needs a date or an odometer', () => {
    expect(() => aReminder({})).toThrow('Give a due date');
  });

  it('sorts by urgency, lets the more urgent target win, and says what is left', () => {
    const reminders = [aReminder({ dueOdometerKm: 15400, dueDate: '2026-03-13' }), aReminder({ dueDate: '2027-01-01' }), aReminder({ dueOdometerKm: 99000, dueDate: '2026-02-28' })];
    const outlooks = outlooksOf(aLogbook({ fillUps: [aFillUp(15000)], reminders }), '2026-03-01');
    expect(outlooks.map(outlook => describeLeft(outlook, format))).toEqual(['1 day over', '400 km or 12 days left', '306 days left']);
  });

  it('takes the highest reading from any source', () => {
    const sources = [{ car: aCar({ initialOdometerKm: 900 }) }, { car: aCar({ readingKm: 900 }) }, { extras: [anExtra({ odometerKm: 900 })] }, { reminders: [aReminder({ dueOdometerKm: 1, doneOdometerKm: 900 })] }];
    expect(sources.map(source => latestOdometerKm(aLogbook({ fillUps: [aFillUp(500)], ...source })))).toEqual([900, 900, 900, 900]);
  });
});

it.each([['03', '08:59', '2026-03-03'], ['03', '09:00', '2026-03-10'], ['10', '09:00', null]])('saved on March %s at %s, alerts on %s', (day, time, alertDate) => {
  expect(chooseAlertDate({ dueDate: '2026-03-10', leadDays: 7 }, localDate(`2026-03-${day}`, time))).toBe(alertDate);
});

describe('pace', () => {
  const pace = (...rows) => paceOf(aLogbook({ fillUps: rows.map(([day, km]) => aFillUp(km, 40, on(day))) }), '2026-04-10');

  it('comes from the last 180 days, else from all readings, else is unknown', () => {
    expect(pace(['2020-01-01', 1], ['2026-03-01', 10000], ['2026-04-10', 11600]).kmPerDay).toBe(40);
    expect(pace(['2025-04-10', 1000], ['2026-04-01', 4000], ['2026-04-10', 4650]).kmPerDay).toBe(10);
    expect([pace(['2026-03-28', 1000], ['2026-04-10', 2000]), pace(['2026-01-01', 2000], ['2026-04-10', 2000]), pace()]).toEqual([null, null, null]);
  });

  it('predicts from the latest reading, without changing the status', () => {
    expect(expectedDay({ kmPerDay: 40, asOf: '2026-03-01' }, 2000)).toBe('2026-04-20');
    const logbook = aLogbook({ fillUps: [aFillUp(10000, 40, on('2026-03-01')), aFillUp(11600, 40, on('2026-04-10'))], reminders: [aReminder({ dueOdometerKm: 13600 })] });
    expect(describePace(outlooksOf(logbook, '2026-04-10')[0], '2026-04-10', format)).toMatch(/^About 50 days/);
    expect(outlooksOf(logbook, '2026-08-01')[0].status).toBe('upcoming');
  });
});

describe('completion', () => {
  async function complete(fields, day, odometerKm) {
    const repository = await openMemoryRepository();
    const reminder = aReminder({ dueDate: '2025-01-01', dueOdometerKm: 11000, ...fields });
    await insertLogbook(repository, { reminders: [reminder] });
    const run = () => repository.transaction(tx => completeReminder(tx, reminder.id, { ...on(day), odometerKm }));
    const error = await Promise.all([run(), run()]).then(() => null, failure => failure);
    return { repository, reminder, error, rows: await repository.list('reminders') };
  }

  it.each([
    [{ repeatMonths: 6, repeatKm: 5000 }, '2026-03-01', 12000, { dueDate: '2026-09-01', dueOdometerKm: 17000 }],
    [{ repeatMonths: 6 }, '2025-08-31', null, { dueDate: '2026-02-28', dueOdometerKm: null }],
    [{ repeatKm: 5000 }, '2026-03-01', 12000, { dueDate: null, dueOdometerKm: 17000 }],
  ])('repeating by %j makes one successor', async (repeat, day, km, due) => {
    expect((await complete(repeat, day, km)).rows).toMatchObject([{ status: 'done', doneOdometerKm: km }, { status: 'upcoming', ...due }]);
  });

  it('needs the odometer for a distance repeat, and then changes nothing', async () => {
    const { error, rows, reminder } = await complete({ repeatKm: 5000 }, '2026-03-01', null);
    expect([Object.keys(error.fields), rows]).toEqual([['odometerKm'], [reminder]]);
  });

  it('is undone exactly', async () => {
    const { repository, reminder } = await complete({ repeatMonths: 6 }, '2026-03-01', 12000);
    await repository.transaction(tx => undoCompletion(tx, reminder.id));
    expect(await repository.list('reminders')).toEqual([reminder]);
  });
});
