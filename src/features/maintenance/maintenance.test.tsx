import { screen } from '@testing-library/react-native';
import { createFormat } from '@/lib/format';
import { field, fill, launchApp, pause, pickDate, save, see, seeFigure, tap } from '@/testing/app';
import { storedFiles } from '@/testing/device';
import { phone } from '@/testing/phone';
import { aCar, aFillUp, aLogbook, aReminder, aService, insertLogbook } from '@/testing/records';
import { followUpOf } from './follow-up';
import { itemOfReminder } from './items';
import { describeLastDone } from './last-done';

const format = createFormat({ distanceUnit: 'km', volumeUnit: 'L', currency: '¥' });
const on = (day, odometerKm) => ({ date: `${day}T12:00:00Z`, odometerKm });
const fillUps = [on('2025-08-01', 10000), on('2025-08-15', 10500)].map(({ odometerKm, date }) => aFillUp(odometerKm, 40, { date }));
const open = (parts = {}) => launchApp({ url: '/cars/car', seed: repository => insertLogbook(repository, { fillUps, ...parts }) });

async function newRecord() {
  await tap('Add');
  await tap('Maintenance');
}

describe('what a service offers', () => {
  const offer = (parts, service = on('2026-03-01', 20000)) => followUpOf(aLogbook(parts), { itemType: 'oilChange', customLabel: null, ...service }, format);
  const earlier = [aService(on('2025-07-01', 12480))];

  it('is the owner\'s last interval, or else a preset', () => {
    expect(offer({}).next).toEqual({ repeatMonths: 6, repeatKm: 5000 });
    expect(offer({ maintenance: earlier }).next).toEqual({ repeatMonths: 8, repeatKm: 7500 });
  });

  it('is nothing for an old receipt', () => {
    expect(offer({ maintenance: earlier }, on('2024-01-01', 100))).toMatchObject({ completes: null, next: null });
  });

  it('is nothing for the receipt of a job that was marked done', () => {
    expect(offer({ reminders: [aReminder({ dueOdometerKm: 25000, startDate: '2026-03-01', previousId: 'done' })] })).toMatchObject({ completes: null, next: null });
  });

  it('is to complete the most urgent of an item\'s reminders', () => {
    const reminders = [30000, 19000].map(dueOdometerKm => aReminder({ dueOdometerKm }));
    expect(offer({ reminders, fillUps: [aFillUp(20000)] }).completes).toBe(reminders[1]);
  });

  it('is to complete a reminder with the same item or title, and no other', () => {
    const reminders = [{ itemType: 'oilChange', title: 'Lube' }, { title: 'OIL CHANGE' }, { itemType: 'tyres' }].map(fields => aReminder({ dueOdometerKm: 1, ...fields }));
    expect(reminders.map(reminder => offer({ reminders: [reminder] }).completes === reminder)).toEqual([true, true, false]);
  });
});

it('says how long ago an item was done', () => {
  expect(describeLastDone(on('2025-10-01', 10000), '2026-03-01', 14200, format)).toBe('Last done 4,200 km and 5 months ago');
});

it.each([['Oil and filter', 'Oil and filter'], ['oil change', null]])('keeps on its record what the title “%s” adds to a reminder\'s item', (title, notes) => {
  expect(itemOfReminder(aReminder({ title, itemType: 'oilChange', dueOdometerKm: 1 }))).toEqual({ itemType: 'oilChange', customLabel: null, notes });
});

it('keeps up to five photos, shows them, and removes the files of those that go', async () => {
  const repository = await open();
  await newRecord();
  phone.photos = Array.from({ length: 6 }).fill({ width: 10, height: 10 });
  await tap('Choose photo');
  await see(/^There is room for 5/);
  await save({ Cost: '600', Odometer: '11000' });
  await seeFigure('¥0.92/km');
  await tap(/^Oil change/);
  await tap('Photo 5');
  await tap('Next photo');
  await see('Photo 1 of 5');
  await tap('Close');
  await tap('Remove photo 1');
  expect(await storedFiles()).toHaveLength(5);
  await save();
  expect((await repository.list('attachments')).map(attachment => attachment.filePath).sort()).toEqual(await storedFiles());
  expect(await storedFiles()).toHaveLength(4);
  await tap(/^Oil change/);
  await tap('Delete');
  await tap('Delete');
  await seeFigure('¥0.64/km');
  expect(await storedFiles()).toEqual([]);
});

it('refuses a photo that a full disk cut off', async () => {
  await open();
  await newRecord();
  Object.assign(phone, { photos: [{ width: 10, height: 10 }], roomForPhotos: false });
  await tap('Take photo');
  await see(/^The storage is full/);
  expect(await storedFiles()).toEqual([]);
});

describe('a tap on Save while a photo is on its way', () => {
  async function saveEarly(roomForPhotos) {
    const repository = await open();
    await newRecord();
    Object.assign(phone, { photos: [{ width: 10, height: 10 }], pickerDelay: 5000, roomForPhotos });
    await tap('Choose photo');
    await save({ Cost: '600', Odometer: '11000' });
    await pause(5000);
    return repository;
  }

  it('waits for it', async () => {
    const repository = await saveEarly(true);
    await seeFigure('¥0.92/km');
    expect(await repository.list('attachments')).toHaveLength(1);
  });

  it('stops to say that it could not be kept, and a second tap saves without it', async () => {
    const repository = await saveEarly(false);
    await see(/^The storage is full/);
    expect(await repository.list('maintenance')).toEqual([]);
    await save();
    await seeFigure('¥0.92/km');
  });
});

it('suggests earlier names, allows a free job, and starts the next reminder', async () => {
  const repository = await open({ maintenance: [aService({ itemType: 'other', customLabel: 'Coolant', shop: 'Riverside' })] });
  await newRecord();
  await tap('Other', 'radio');
  await save({ Cost: '0' });
  await see('Fill this in');
  await tap('Coolant');
  await tap('Riverside');
  await tap('Create next reminder', 'switch');
  await fill({ 'Repeat \\(months': '', 'Repeat \\(km': '30000' });
  await save();
  await see('Needed for the next reminder’s distance');
  await save({ Odometer: '11000' });
  expect((await repository.list('maintenance')).slice(1)).toMatchObject([{ customLabel: 'Coolant', shop: 'Riverside', cost: 0 }]);
  expect(await repository.list('reminders')).toMatchObject([{ title: 'Coolant', dueOdometerKm: 41000, dueDate: null }]);
  await tap('Service history');
  await see('Upcoming: 30,000 km left');
});

it.each([
  [/^Delete and reopen “Oil change”/, [{ status: 'upcoming', dueOdometerKm: 11000 }]],
  [/stays done/, [{ status: 'done', maintenanceId: null }, { dueOdometerKm: 15900 }]],
])('completes the matching reminder from the form, and asks about it when the record is deleted: %s', async (answer, reminders) => {
  const repository = await open({ reminders: [aReminder({ dueOdometerKm: 11000, repeatKm: 5000 })] });
  await newRecord();
  await save({ Cost: '300', Odometer: '10900' });
  const [record] = await repository.list('maintenance');
  expect(await repository.list('reminders')).toMatchObject([{ status: 'done', maintenanceId: record.id }, { dueOdometerKm: 15900 }]);
  await tap(/ · 10,900 km/);
  await tap('Delete');
  await tap(answer);
  expect(await repository.list('reminders')).toMatchObject(reminders);
  expect(await repository.list('maintenance')).toEqual([]);
});

it('offers, without assuming it, to count a new reminder from a service of before', async () => {
  const repository = await open({ reminders: [aReminder({ dueOdometerKm: 15500, repeatKm: 5000, startDate: '2025-06-01' })] });
  await newRecord();
  await pickDate('Date', new Date(2025, 0, 10));
  expect(screen.getByRole('switch', { name: /^Complete the reminder/ })).not.toBeChecked();
  await tap(/^Complete the reminder/, 'switch');
  await save({ Cost: '300', Odometer: '5600' });
  expect(await repository.list('reminders')).toMatchObject([{ status: 'done' }, { dueOdometerKm: 10600 }]);
});

describe('correcting a service', () => {
  async function logged({ startDate, ...parts } = {}) {
    const repository = await open({ reminders: [aReminder({ dueOdometerKm: 11000, repeatKm: 5000, repeatMonths: 6, startDate })], ...parts });
    await newRecord();
    await save({ Cost: '300', Odometer: '19000' });
    await tap(/ · 19,000 km/);
    return repository;
  }

  it('moves the reminder that was counted from it', async () => {
    const repository = await logged();
    await pickDate('Date', new Date(2025, 7, 31));
    await save({ Odometer: '10900' });
    expect(await repository.list('reminders')).toMatchObject([{ lastDoneAt: expect.stringMatching(/^2025-08-31/) }, { dueOdometerKm: 15900, dueDate: '2026-02-28', startOdometerKm: 10900 }]);
  });

  it('leaves a target that the owner has set', async () => {
    const repository = await logged();
    await repository.update('reminders', (await repository.list('reminders'))[1].id, { dueOdometerKm: 22222 });
    await save({ Odometer: '10900' });
    expect((await repository.list('reminders'))[1].dueOdometerKm).toBe(22222);
  });

  it.each([['Reopen it', ['upcoming']], ['Keep it done', ['done', 'upcoming']]])('to another item asks about the reminder it completed: %s', async (answer, statuses) => {
    const repository = await logged();
    await tap('Tyres', 'radio');
    await save();
    await tap(answer);
    expect((await repository.list('reminders')).map(reminder => reminder.status)).toEqual(statuses);
    expect(await repository.list('maintenance')).toMatchObject([{ itemType: 'tyres' }]);
  });

  it.each([
    ['another service', { maintenance: [aService(on('2025-07-01', 6000))] }],
    ['the reminder', { startDate: '2025-07-01' }],
  ])('to a date before %s offers to reopen the reminder it completed', async (_what, parts) => {
    const repository = await logged(parts);
    await pickDate('Date', new Date(2023, 2, 1));
    await save({ Odometer: '1900' });
    await see(/looks like an older job/);
    await tap('Reopen it');
    expect(await repository.list('reminders')).toMatchObject([{ status: 'upcoming', dueOdometerKm: 11000 }]);
  });

  it('to another item completes that item\'s reminder', async () => {
    const repository = await open({ maintenance: [aService(on('2025-07-01', 10600))], reminders: [aReminder({ title: 'Pads', itemType: 'brakePads', dueOdometerKm: 12000, repeatKm: 30000 })] });
    await tap(/ · 10,600 km/);
    await tap('Brake pads', 'radio');
    await save();
    expect(await repository.list('reminders')).toMatchObject([{ status: 'done' }, { dueOdometerKm: 40600 }]);
  });

  it('that had no reading moves the reminder that was counted from the car\'s latest instead', async () => {
    const repository = await open({ maintenance: [aService({ ...on('2025-07-01', null), shop: 'Riverside' })], reminders: [aReminder({ startDate: '2025-07-01', startOdometerKm: 10500, dueOdometerKm: 15500, repeatKm: 5000 })] });
    await tap(/Riverside/);
    await save({ Odometer: '5000' });
    expect(await repository.list('reminders')).toMatchObject([{ dueOdometerKm: 10000 }]);
    await see('Overdue');
  });
});

it('names the Mark done that holds a reading in the way', async () => {
  await open({ reminders: [aReminder({ dueOdometerKm: 11000, status: 'done', doneOdometerKm: 19000 })] });
  await tap('Reminders');
  await tap(/^Update odometer/);
  await save({ Odometer: '11000' });
  await see(/^“Oil change” was marked done at 19,000 km/);
});

it('makes the linked record from Mark done', async () => {
  const repository = await open({ reminders: [aReminder({ dueOdometerKm: 10600 })] });
  await tap('Mark done');
  expect(await field('Odometer')).toHaveDisplayValue('10500');
  await tap('Also add a maintenance record', 'switch');
  await save({ Cost: '180' });
  await seeFigure('¥1.00/km');
  expect(screen.queryByText('Due')).toBeNull();
  expect(await repository.list('maintenance')).toMatchObject([{ itemType: 'oilChange', odometerKm: 10500, id: (await repository.list('reminders'))[0].maintenanceId }]);
});

describe('the reminder that a service started', () => {
  async function openService() {
    const repository = await open();
    await newRecord();
    await tap('Create next reminder', 'switch');
    await save({ Cost: '300', Odometer: '10900' });
    await tap(/^Oil change/);
    return repository;
  }

  it.each([[/^Delete with its reminder/, 0], [/The reminder stays/, 1]])('can go with the service: %s', async (answer, left) => {
    const repository = await openService();
    await tap('Delete');
    await tap(answer);
    expect(await repository.list('maintenance')).toEqual([]);
    expect(await repository.list('reminders')).toHaveLength(left);
  });

  it('can make way for another when the item was wrong', async () => {
    const repository = await openService();
    await tap('Tyres', 'radio');
    await tap('Create next reminder', 'switch');
    await save();
    await tap('Remove it');
    expect(await repository.list('reminders')).toMatchObject([{ title: 'Tyres', dueOdometerKm: 60900 }]);
  });
});

it('asks once about a reading far below the starting odometer', async () => {
  const repository = await open({ car: aCar({ initialOdometerKm: 85000 }), fillUps: [] });
  await newRecord();
  await save({ Cost: '300', Odometer: '8510' });
  await see(/starting odometer is 85,000 km/);
  await tap('Yes, save it');
  await tap(/^Oil change/);
  await save({ Cost: '310' });
  expect(await repository.list('maintenance')).toMatchObject([{ cost: 310 }]);
});
