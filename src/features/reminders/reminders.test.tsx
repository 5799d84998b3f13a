import { screen } from '@testing-library/react-native';
import { localDate } from '@/lib/dates';
import { launchApp, pause, restartApp, save, see, tap } from '@/testing/app';
import { phone } from '@/testing/phone';
import { aFillUp, aReminder, insertLogbook } from '@/testing/records';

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
