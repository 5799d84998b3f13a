import { randomUUID } from 'node:crypto';
import { dayOf, timeOf } from '@/lib/dates';
import { aCar, aFillUp } from '@/testing/records';
import { planOf, rowsOf } from '@/testing/transfer';

/** Puts a date, and a reading 500 km past the last, before each row. */
const log = (header, ...rows) => [`date,odometer,${header}`, ...rows.map((row, index) => `2025-01-1${index},${10000 + index * 500},${row}`)].join('\n');
const TWO = log('litres,total', '40,80', '35,70');

it.each([
  log('Fuel,Price per litre,Total', '95,2,80', '98,2,70'),
  log('Fuel,Price per litre,Total', 'Diesel,2,80', 'E10,2,70'),
  log('Fuel,Total', '40,80', '35,70'),
  log('Litres,Price (c/L)', '40,200', '35,200'),
  log('PPL,Cost', '200,£80', '200,£70'),
  log('Litres,PPL', '40,2', '35,2'),
  log('Litres,Price,Cost', '40,200,80', '35,200,'),
  log('Litres,Cost,Total', '40,80,80', '35,70,150'),
  log('Litres,Amount,Total', '40,10,80', '35,10,70'),
  log('Fuel added,Total litres,Cost', '40,40,80', '35,75,70'),
  log('Unit price,Total,Paid', '2,80,Visa', '2,70,cash'),
  log('单价,金额,实付金额', '2.5,100,80', '2,70,'),
  log('Price per litre,Total,Discount,Paid', '2.5,100,20,80', '2,70,,70'),
  log('Price per litre,Paid,Car wash,Total', '2,80,,80', '2,70,15,85'),
  log('litres,total,notes', '40,80,a', '35,70').replace('\n2025-01-11', '\nDate,Odometer,Litres,Total$&'),
  log('Amount,Price', '80,2', '70,2'),
  'date,km,Total km,litres,total\n2025-01-10,480,10000,40,80\n2025-01-11,500,10500,35,70',
  `${TWO}\n\nServices\nDate,Odometer,Labour,Parts\n2025-02-01,11000,120,300`,
  TWO.replace('\n2025-01-11', '\nDate,Odometer,Labour,Parts\n2025-01-10,10200,120,300\nDate,Odometer,Litres,Total$&'),
  ...[',,,0.00', ',,,#DIV/0!', ',,75,150', 'January 2025,,,', '2025,,,', '2025年2月,,,'].map(row => `${TWO}\n${row}`),
])('finds the two fill-ups in a homemade log (case %#)', async (text) => {
  expect((await rowsOf(text)).map(row => [row.odometerKm, row.litres, row.totalCost])).toEqual([[10000, 40, 80], [10500, 35, 70]]);
});

it.each([
  [`${TWO}\ndate,odometer,total,litres\n2025-02-01,11000,60,30`, 'Row 4 of log.csv: another table of fill-ups'],
  [`${TWO}\n,,30,60`, 'Row 4 of fillups: invalid date'],
  [`${TWO}\n,11500,75,150`, 'Row 4 of fillups: invalid date'],
  [log('Fuel,Total', '95,80', '95,70'), 'the column “Fuel” seems to hold words or fuel grades'],
  [log('time,litres,total', 'noonish,40,80'), 'Row 2 of fillups: invalid time'],
  [log('Amount,Price', '40,80'), 'What does the column “Amount” hold?'],
  [log('litres,total,full', '40,80,Y', '35,70,X'), 'What does X in the column “full” mean?'],
  [log('litres,total,full', '40,80,F', '35,70,F'), 'What does F in the column “full” mean?'],
])('stops at what it cannot settle (case %#)', async (text, message) => {
  await expect(rowsOf(text)).rejects.toThrow(message);
});

it.each([
  ['Tank', 'Full', 'Partial', { isFull: false }],
  ['Full/Partial', 'F', 'P', { isFull: false }],
  ['Full/Partial', 'F', 'F', { isFull: true }],
  ['Full', 'T', 'F', { isFull: false }],
  ['Filled?', 'yes', 'no', { isFull: false }],
  ['是否加滿', '是', '否', { isFull: false }],
  ['Missed the previous fill-up', 'no', 'yes', { missedPrevious: true }],
  ['上一次加油漏记了', '', '是', { missedPrevious: true }],
  ['Partial distance', '480', '500', { isFull: true }],
  ['Filled AdBlue', 'no', 'yes', { isFull: true }],
  ['Reimbursed', 'Full', 'Partial', { isFull: true }],
  ['Missed receipt', '', 'yes', { missedPrevious: false }],
])('reads the column %s, holding %s and %s', async (name, first, second, marks) => {
  expect(await rowsOf(log(`litres,total,${name}`, `40,80,${first}`, `35,70,${second}`))).toMatchObject([{ isFull: true, missedPrevious: false }, marks]);
});

it('takes an odometer to be in the unit of its trips, but not of a converted copy', async () => {
  expect((await rowsOf(log('miles,litres,total', ',40,80', '500,35,70')))[0].odometerKm).toBe(16093.44);
  expect((await rowsOf(log('miles,litres,total', '6214,40,80', '6524,35,70')))[0].odometerKm).toBe(10000);
});

it.each([['8am', '08:00'], ['5 pm', '17:00'], ['8.30', '08:30'], ['8.30pm', '20:30'], ['下午3点', '15:00']])('reads the time %s from a column of its own', async (time, expected) => {
  expect(timeOf((await rowsOf(log('time,litres,total', `${time},40,80`)))[0].date)).toBe(expected);
});

it.each([['日期,里程,油量,金额', '25/1/15', '2025-01-15'], ['date,odometer,litres,total', '25/11/3', '2025-11-03']])('asks whether a short year comes first under %s', async (header, date, day) => {
  const text = `${header}\n${date},10000,40,80`;
  await expect(rowsOf(text)).rejects.toThrow('Which date is it?');
  expect(dayOf((await rowsOf(text, { answers: { 'order log.csv': 'ymd' } }))[0].date)).toBe(day);
});

describe('the car that rows go to', () => {
  const [golf, polo] = [aCar({ id: randomUUID(), name: 'Golf' }), aCar({ id: randomUUID(), name: 'Polo', plate: 'AB 1' })];
  const naming = (...cars) => log('litres,total,car', ...cars.map(car => `40,80,${car}`));

  it.each(['POLO', 'AB 1', polo.id])('is the one they name (case %#)', async (cell) => {
    expect((await planOf(naming('Golf', cell), { cars: [golf, polo], answers: { car: cell } })).plan.car).toBe(polo);
  });

  it.each([['', [golf, polo]], ['Van', [golf]]])('is not assumed where it is in doubt (case %#)', async (cell, cars) => {
    await expect(rowsOf(naming(cell), { cars })).rejects.toThrow('Add the fill-ups to');
  });

  it('is never shown as an id', async () => {
    expect((await planOf(naming(golf.id, polo.id), { cars: [golf] })).questions[0].options.map(({ label }) => label)).toEqual(['Golf', 'Car 2']);
    expect((await planOf(naming(golf.id))).plan.car.name).toBe('Imported car');
  });
});

it('needs an answer about a long gap after the stored fill-ups, and offers one within a file', async () => {
  await expect(rowsOf(TWO, { stored: [aFillUp(7999)] })).rejects.toThrow('It is a long way from 7,999 km');
  expect(await rowsOf(TWO, { stored: [aFillUp(8000)] })).toHaveLength(2);
  const text = `${TWO}\n2025-06-01,19000,40,80`;
  const { plan, questions } = await planOf(text);
  expect(plan.fillUps[2].missedPrevious).toBe(false);
  expect((await rowsOf(text, { answers: { [questions.at(-1).id]: 'yes' } })).map(row => row.missedPrevious)).toEqual([false, false, true]);
});
