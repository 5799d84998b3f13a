import { localDate } from '@/lib/dates';
import { field, launchApp, pickDate, save, see, tap } from '@/testing/app';
import { aFillUp, aReminder, aService, insertLogbook } from '@/testing/records';

const on = (day, odometerKm = null) => ({ date: `${day}T12:00:00Z`, odometerKm });
const counted = fields => aReminder({ startDate: '2025-08-01', startOdometerKm: 10000, dueDate: '2026-02-01', dueOdometerKm: 15000, repeatMonths: 6, repeatKm: 5000, ...fields });

async function open(screen, parts) {
  const repository = await launchApp({ url: `/cars/car/${screen}`, seed: seeded => insertLogbook(seeded, parts) });
  return (status = 'upcoming') => repository.list('reminders', { status });
}

describe.each([
  ['completed its predecessor', () => [aReminder({ id: 'done', dueOdometerKm: 9000, status: 'done', maintenanceId: 'first' }), counted({ previousId: 'done' })]],
  ['started it', () => [counted({})]],
])('a reminder stays with the service that %s', (_how, reminders) => {
  const openSecond = odometerKm => open('maintenance/second', { maintenance: [aService({ id: 'first', ...on('2025-08-01', 10000) }), aService({ id: 'second', ...on('2025-08-01', odometerKm) })], reminders: reminders() });

  it('when another of that day gets an earlier date', async () => {
    const stored = await openSecond(null);
    await pickDate('Date', localDate('2024-03-10'));
    await save();
    await see('Garage');
    expect(await stored()).toMatchObject([{ dueDate: '2026-02-01' }]);
  });

  it('when another of that day and reading gets a different item', async () => {
    const stored = await openSecond(10000);
    await tap('Brake pads', 'radio');
    await save();
    await see('Garage');
    expect(await stored()).toHaveLength(1);
  });
});

it('counts from the newest service once its own is dated before that', async () => {
  const stored = await open('maintenance/slip', { maintenance: [aService(on('2025-07-01', 11000)), aService({ id: 'slip', ...on('2025-08-01', 10000) })], reminders: [counted({})] });
  await pickDate('Date', localDate('2024-08-01'));
  await save();
  expect(await stored()).toMatchObject([{ dueDate: '2026-01-01', dueOdometerKm: 16000 }]);
});

it('is not handed to a later service that was told not to complete it', async () => {
  const stored = await open('maintenance/own', { maintenance: [aService({ id: 'own', ...on('2025-08-01', 10000) }), aService(on('2025-12-01', 14800))], reminders: [counted({})] });
  await save({ Shop: 'Riverside' });
  await see('Garage');
  expect(await stored()).toMatchObject([{ dueDate: '2026-02-01', dueOdometerKm: 15000 }]);
});

it('follows its service after the completion between them is deleted', async () => {
  const reminders = [aReminder({ id: 'older', dueOdometerKm: 1, status: 'done', maintenanceId: 'older' }), counted({ previousId: 'older' })];
  const stored = await open('maintenance/own', { maintenance: [aService({ id: 'older', ...on('2025-01-01', 5000) }), aService({ id: 'own', ...on('2025-08-01', 10000) })], reminders });
  await save({ Odometer: '10100' });
  expect(await stored()).toMatchObject([{ dueOdometerKm: 15100 }]);
});

it('is completed by a service whose wrong date had made it an old receipt', async () => {
  const stored = await open('maintenance/slip', { maintenance: [aService({ id: 'slip', ...on('2025-02-09', 11900) })], reminders: [counted({})] });
  await pickDate('Date', localDate('2025-09-02'));
  await save();
  expect(await stored()).toMatchObject([{ dueDate: '2026-03-02', dueOdometerKm: 16900 }]);
});

it.each([['15700', 20700], ['9000', 15000]])('takes Mark done for the last service, and then a receipt\'s reading of %s only if it is higher', async (reading, dueOdometerKm) => {
  const stored = await open('', { maintenance: [aService(on('2025-08-01', 10000))], reminders: [counted({})] });
  await tap('Mark done');
  await save();
  await tap('Service history');
  await see('Last done today');
  await tap('New maintenance record');
  await save({ Cost: '300', Odometer: reading });
  expect(await stored()).toMatchObject([{ dueOdometerKm }]);
  expect(await stored('done')).toMatchObject([{ doneOdometerKm: 10000 }]);
});

it('counts a preset from the reading at the time of a service that has none', async () => {
  const fillUps = [on('2025-02-25', 10500), on('2025-07-15', 15200)].map(({ odometerKm, date }) => aFillUp(odometerKm, 40, { date }));
  const stored = await open('reminders/new', { fillUps, maintenance: [aService(on('2025-03-01'))] });
  await tap('Oil change', 'radio');
  await save();
  expect(await stored()).toMatchObject([{ dueDate: '2025-09-01', dueOdometerKm: 15500 }]);
});

it('calls the odometer optional only while no reminder is to be counted from it', async () => {
  await open('maintenance/new', { reminders: [counted({})] });
  expect(await field('Odometer')).not.toHaveProp('placeholder', 'Optional');
  await tap(/^Complete the reminder/, 'switch');
  expect(await field('Odometer')).toHaveProp('placeholder', 'Optional');
});
