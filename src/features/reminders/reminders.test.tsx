import { fireEvent, screen } from '@testing-library/react-native';
import { localDate } from '@/lib/dates';
import { createFormat } from '@/lib/format';
import { fill, launchApp, pause, pickDate, restartApp, save, see, tap } from '@/testing/app';
import { phone } from '@/testing/phone';
import { aCar, aFillUp, aLogbook, aReminder, aService, insertLogbook } from '@/testing/records';
import { updateProblem } from './odometer-update';

const open = (reminders = [], url = '/cars/car') => launchApp({ url, seed: repository => insertLogbook(repository, { fillUps: [aFillUp(14000)], reminders }) });

it.each(['granted', 'denied'])('check 7: a fill-up within the lead makes a reminder due, with permission %s', async (answer) => {
  await open();
  Object.assign(phone.notifications, { permission: 'undetermined', answer });
  await pause(1000);
  expect(phone.notifications.asked).toBe(0);
  await tap('Reminders');
  await tap('Add reminder');
  await save({ 'Title': 'Oil', 'Due odometer': '15000' });
  await see('Upcoming');
  expect(phone.notifications.asked).toBe(1);
  await tap('Back');
  await tap('Fill-up');
  await save({ Odometer: '14600', Litres: '40', Total: '320' });
  await see('Due');
  expect(phone.notifications.shown.map(({ content }) => [content.title, content.body])).toEqual(answer === 'granted' ? [['Test: Oil', 'Due at 15,000 km']] : []);
  await tap('Back');
  await see('1 due');
  await tap('Settings');
  await see(answer === 'granted' ? 'On' : 'Enable notifications');
});

it('check 8: marking a 6-month reminder done starts the next', async () => {
  jest.useFakeTimers({ now: localDate('2026-03-01', '12:00') });
  const repository = await open([aReminder({ dueDate: '2026-03-02', repeatMonths: 6 })], '/cars/car/reminders');
  await tap('Mark done');
  await save();
  await see('Done');
  await see('Upcoming');
  await pause(1000);
  expect((await repository.list('reminders'))[1].dueDate).toBe('2026-09-01');
  expect(Array.from(phone.notifications.scheduled.values(), request => request.trigger.date)).toEqual([localDate('2026-08-25', '09:00').getTime()]);
  await tap('Undo');
  await see('Due');
});

it('makes a repeating reminder from a preset in three taps', async () => {
  const repository = await open([], '/cars/car/reminders');
  await tap('Add reminder');
  await tap('Oil change', 'radio');
  await tap('Save');
  expect(await repository.list('reminders')).toMatchObject([{ title: 'Oil change', itemType: 'oilChange', dueOdometerKm: 19000, repeatKm: 5000, repeatMonths: 6 }]);
});

it('asks for a preset\'s due odometer when the car has no reading to count from', async () => {
  const repository = await launchApp({ url: '/cars/car/reminders', seed: insertLogbook });
  await tap('Add reminder');
  await tap('Oil change', 'radio');
  await save();
  await see(/^This car has no reading/);
  await save({ 'Due odometer': '95000' });
  expect(await repository.list('reminders')).toMatchObject([{ dueOdometerKm: 95000, repeatKm: 5000 }]);
});

it('follows an updated odometer, and its correction', async () => {
  await open([aReminder({ dueOdometerKm: 15000 })], '/cars/car/reminders');
  await tap(/^Update odometer/);
  await save({ Odometer: '13000' });
  await see('Your records already show 14,000 km');
  await save({ Odometer: '15200' });
  await see('200 km over');
  await tap(/^Update odometer/);
  await save({ Odometer: '14200' });
  expect(await screen.findByText('Upcoming')).toBeOnTheScreen();
});

it('turns overdue at midnight', async () => {
  jest.useFakeTimers({ now: localDate('2026-03-10', '23:58') });
  await open([aReminder({ dueDate: '2026-03-10' })]);
  await see('Due today');
  await pause(180_000);
  expect(screen.getByText('Overdue')).toBeOnTheScreen();
});

it.each([['car', 'Reminders'], ['deleted', 'Garage']])('a tapped alert for %s opens %s from a cold start', async (carId, title) => {
  await open();
  phone.notifications.lastResponse = { notification: { request: { content: { data: { carId } } } } };
  await restartApp();
  await pause(1000);
  expect(await screen.findByRole('heading', { name: title })).toBeOnTheScreen();
  expect(phone.notifications.lastResponse).toBeNull();
});

describe('the reminder form', () => {
  async function add() {
    const repository = await open([], '/cars/car/reminders');
    jest.setSystemTime(localDate('2026-03-01', '12:00'));
    await tap('Add reminder');
    return repository;
  }

  it('counts a preset\'s targets from the interval as changed', async () => {
    const repository = await add();
    await tap('Tyres', 'radio');
    await tap('Oil change', 'radio');
    await fill({ 'Repeat \\(months': '99999999', 'Repeat \\(km': '' });
    await save({ 'Repeat \\(months': '12', 'Repeat \\(km': '10000' });
    expect(await repository.list('reminders')).toMatchObject([{ title: 'Oil change', dueDate: '2027-03-01', dueOdometerKm: 24000 }]);
  });

  it('keeps what was typed when a preset is tapped', async () => {
    const repository = await add();
    await fill({ 'Title': 'Winter tyres', 'Due odometer': '20000' });
    await tap('Tyres', 'radio');
    await save();
    expect(await repository.list('reminders')).toMatchObject([{ title: 'Winter tyres', itemType: 'tyres', dueOdometerKm: 20000, dueDate: '2030-03-01', repeatKm: 50000 }]);
  });

  it('fills a field again that was emptied before the preset', async () => {
    const repository = await add();
    await fill({ 'Due odometer': '2' });
    await fill({ 'Due odometer': '' });
    await tap('Tyres', 'radio');
    await save();
    expect(await repository.list('reminders')).toMatchObject([{ dueOdometerKm: 64000 }]);
  });

  it('counts from today again under Other', async () => {
    const repository = await add();
    await repository.insert('maintenance', aService({ odometerKm: 8000 }));
    await pause(20);
    await tap('Oil change', 'radio');
    await tap('Other', 'radio');
    await save({ 'Title': 'Coolant', 'Repeat \\(km': '40000' });
    expect(await repository.list('reminders')).toMatchObject([{ dueOdometerKm: 54000, dueDate: null }]);
  });

  it.each([
    [{ dueDate: '2026-09-01', dueOdometerKm: 19000 }, '12', '8000', { dueDate: '2027-03-01', dueOdometerKm: 22000 }],
    [{ dueDate: '2026-09-01', dueOdometerKm: 19000 }, '', '', { dueDate: '2026-09-01', dueOdometerKm: 19000, repeatKm: null }],
    [{ dueDate: '2026-08-15', dueOdometerKm: 18000 }, '12', '8000', { dueDate: '2026-08-15', dueOdometerKm: 18000, repeatKm: 8000 }],
  ])('moves a saved target only if it was counted, and has an interval still: %j, %s, %s', async (targets, months, km, expected) => {
    const repository = await open([aReminder({ id: 'oil', startDate: '2026-03-01', startOdometerKm: 14000, repeatMonths: 6, repeatKm: 5000, ...targets })], '/cars/car/reminders/oil');
    await fill({ 'Repeat \\(months': '1', 'Repeat \\(km': '5' });
    await save({ 'Repeat \\(months': months, 'Repeat \\(km': km });
    expect(await repository.get('reminders', 'oil')).toMatchObject(expected);
  });
});

it('asks about a reading with a digit too few at Mark done', async () => {
  await open([aReminder({ id: 'oil', dueOdometerKm: 14200, repeatKm: 5000 })], '/cars/car/mark-done/oil');
  await save({ Odometer: '1410' });
  await see(/^An earlier record, of .*, already has 14,000 km/);
});

it('asks about the latest reading on a job dated long before it', async () => {
  await launchApp({ url: '/cars/car/mark-done/oil', seed: repository => insertLogbook(repository, { fillUps: [aFillUp(11000), aFillUp(14000)], reminders: [aReminder({ id: 'oil', dueOdometerKm: 9000 })] }) });
  await pickDate('Date', localDate('2000-12-01'));
  await save();
  await see(/^A later record, of .*, has only 11,000 km/);
});

it('corrects a reading that Mark done took from a mistyped fill-up', async () => {
  const repository = await open([aReminder({ dueOdometerKm: 12000, repeatKm: 5000 })], '/cars/car');
  await tap('Reminders');
  await tap('Mark done');
  await save();
  await tap('Back');
  await tap(/^40 L/);
  await save({ Odometer: '11400' });
  expect(await repository.list('reminders')).toMatchObject([{ doneOdometerKm: 11400 }, { startOdometerKm: 11400, dueOdometerKm: 16400 }]);
});

it.each([
  ['moves its target and ends its snooze', 19000, { dueOdometerKm: 16400, snoozedUntil: null }],
  ['keeps a target of the owner\'s own, and its snooze', 11000, { dueOdometerKm: 11000, snoozedUntil: '2999-01-01T09:00:00Z' }],
])('correcting the reading that a reminder started from %s', async (_name, dueOdometerKm, expected) => {
  const repository = await open([aReminder({ startOdometerKm: 14000, dueOdometerKm, repeatKm: 5000, snoozedUntil: '2999-01-01T09:00:00Z' })]);
  await tap(/^40 L/);
  await save({ Odometer: '11400' });
  expect(await repository.list('reminders')).toMatchObject([{ startOdometerKm: 11400, ...expected }]);
});

it.each([[52400, 57000], [520400, 525000]])('takes a lowered starting odometer for a correction only if no record bears it out: %i', async (recordedKm, dueOdometerKm) => {
  const parts = { fillUps: [aFillUp(recordedKm)], car: aCar({ initialOdometerKm: 520000 }), reminders: [aReminder({ startOdometerKm: 520000, dueOdometerKm: 525000, repeatKm: 5000 })] };
  const repository = await launchApp({ url: '/cars/car/edit', seed: seeded => insertLogbook(seeded, parts) });
  await save({ 'Starting odometer': '52000' });
  expect(await repository.list('reminders')).toMatchObject([{ dueOdometerKm }]);
});

it('keeps a copied reading when its record moves to another day', async () => {
  const repository = await open([aReminder({ startOdometerKm: 14000, dueOdometerKm: 19000, repeatKm: 5000 })]);
  await tap(/^40 L/);
  await pickDate('Date', localDate('2000-03-01'));
  await save({ Odometer: '4000' });
  expect(await repository.list('fillUps')).toMatchObject([{ odometerKm: 4000 }]);
  expect(await repository.list('reminders')).toMatchObject([{ dueOdometerKm: 19000 }]);
});

it('stops naming a snooze that has passed', async () => {
  await open([aReminder({ dueOdometerKm: 13000, snoozedUntil: '2020-01-01T09:00:00Z' })], '/cars/car/reminders');
  await see('Overdue');
  expect(screen.queryByText(/^Alerts again/)).toBeNull();
});

it('corrects a copied reading whose record also moves by a day', async () => {
  const parts = { fillUps: [aFillUp(17000, 40, { date: '2025-04-01T12:00:00Z' })], reminders: [aReminder({ startOdometerKm: 17000, dueOdometerKm: 22000, repeatKm: 5000 })] };
  const repository = await launchApp({ url: '/cars/car', seed: seeded => insertLogbook(seeded, parts) });
  await tap(/^40 L/);
  await pickDate('Date', localDate('2025-03-31'));
  await save({ Odometer: '11000' });
  expect(await repository.list('reminders')).toMatchObject([{ dueOdometerKm: 16000 }]);
});

describe('deleting a reading that Mark done also has', () => {
  const updatedTo = readingKm => ({ readingKm, readingDate: '2025-04-01T12:00:00Z' });
  async function askToDelete(screenName, slips, car) {
    const reminders = [aReminder({ dueOdometerKm: 1, status: 'done', doneOdometerKm: 19600 }), aReminder({ startOdometerKm: 19600, dueOdometerKm: 24600, repeatKm: 5000 })];
    const parts = { car: aCar(car), fillUps: [aFillUp(14000), ...slips.map(slip => aFillUp(slip, 40, { id: 'slip' }))], reminders };
    const repository = await launchApp({ url: `/cars/car/${screenName}`, seed: seeded => insertLogbook(seeded, parts) });
    await tap('Delete');
    return repository;
  }

  it.each([
    ['odometer', /^Delete as a wrong reading/, [], updatedTo(19600), 14000],
    ['fill-ups/slip', /^Delete as a wrong reading/, [19600], {}, 14000],
    ['fill-ups/slip', 'Delete', [19600], {}, 19600],
  ])('under %s follows the answer %s', async (screenName, answer, slips, car, km) => {
    const repository = await askToDelete(screenName, slips, car);
    await tap(answer);
    expect(await repository.list('fillUps')).toHaveLength(1);
    expect(await repository.list('reminders')).toMatchObject([{ doneOdometerKm: km }, { dueOdometerKm: km + 5000 }]);
  });

  it('does not doubt one that the car has passed', async () => {
    await askToDelete('fill-ups/slip', [19600], updatedTo(19700));
    await see('Delete this fill-up?');
    expect(screen.queryByText('Delete as a wrong reading')).toBeNull();
  });
});

it('leaves one open reminder, with its latest interval, when a completion is undone past a deleted one', async () => {
  const link = (id, previousId, fields) => aReminder({ id, previousId, dueOdometerKm: 15000, repeatKm: 5000, ...fields });
  const repository = await open([link('a', null, { status: 'done' }), link('b', 'a', { status: 'done' }), link('c', 'b', { repeatKm: 8000 })], '/cars/car/reminders');
  fireEvent.press((await screen.findAllByRole('button', { name: 'Delete' }))[0]);
  await see('Delete “Oil change”?');
  await tap('Delete');
  await tap('Undo');
  expect(await repository.list('reminders')).toMatchObject([{ id: 'a', status: 'upcoming', repeatKm: 8000 }]);
});

it.each([['granted', 'You will be reminded in a week'], ['denied', /^Enable notifications/]])('promises a snoozed alert only if it can come: %s', async (permission, message) => {
  await open([aReminder({ dueOdometerKm: 13000 })], '/cars/car/reminders');
  phone.notifications.permission = permission;
  await tap('Remind me in a week');
  await see(message);
});

it('accepts the latest reading as it is shown in the other unit', () => {
  const format = createFormat({ distanceUnit: 'mi', volumeUnit: 'L', currency: '$' });
  const problem = miles => updateProblem(aLogbook({ fillUps: [aFillUp(11002)] }), format.units.distance.toStored(miles), format);
  expect([problem(6836.3), problem(6836.2)]).toEqual([null, 'Your records already show 6,836.3 mi']);
});
