import { randomUUID } from 'node:crypto';
import { strToU8, zipSync } from 'fflate';
import { dayOf, localDate, toMoment } from '@/lib/dates';
import { sourceOfBytes } from '@/lib/device/byte-source';
import { parseRow } from '@/lib/records/tables';
import { aCar, aFillUp, aService } from '@/testing/records';
import { planOf, rowsOf } from '@/testing/transfer';
import { tableToCsv } from '../backup/tables';
import { openFiles } from '../open-files';
import { planImport } from './plan-import';

const HEAD = 'date,odometer,litres,total\n';

it.each([
  'date,odometer,litres,total,full\n2025-04-02,41200,30.5,55.2,yes\n2025-04-19,41650,12,1021.6,no\n',
  '\uFEFFMy car;;\r\n;;\r\nFull tank;Total (€);Litres;Odometer (km);Date\r\nNo;1.021,60;12,00;41.650;19.04.2025\r\n\r\nYes;55,20 €;30,50;41.200;02.04.2025\r\n;1.076,80;42,5;;Total\r\n',
  'Date\tOdo\tFuel (L)\tCost\tPartial\rApr 2nd, 2025\t41,200 km\t30.5\t$55.20\t\rSat 19 April 2025 6:05 PM\t41,650 km\t12\t$1,021.60\tx\r',
  '加油日期，里程（公里），加油量（升），实付金额（元），是否加满\n2025年4月2日 下午3:05，41200，３０.５，55.2，是\n2025/4/19，41650，12，1021.6，否',
  'sep=,\nDate, Mileage, Quantity, "Total cost", "Fill type", Note\n, km, L, EUR, , \n4/2/25, 4.12E+04, 30.5, 55.2, Full, "a, b"\n4/19/25, 41650, 12, "1,021.60", Partial, \nExported from my notebook',
  'date|odometer|volume|price|unit price|isFull\n45749|41200|30.5|55.2|9|TRUE\n45766|41650|12|1021.6|0|FALSE\n45766|41650|12|1021.6|0|FALSE',
  '"## Vehicle"\n"Name","DistUnit"\n"Polo","0"\n"## Log"\n"Data","Odo (km)","Fuel (litres)","Full","Price (optional)","l/100km (optional)","VolumePrice"\n"2025-04-19 18:15","41650.0","12.0","0","1021.6",,"85.1"\n"2025-04-02 08:00","41200.0","30.5","1","55.2",,"1.81"\n"## CostCategories"\n"CostTypeID","Name"\n"1","Service"',
  '##Refuelling\n"Odometer (km)","Date","Fuel","Total cost","Volume","Filled tank completely","Total cost","Volume","Filled tank completely" 2,"Notes"\n"41650","2025-04-19 09:00:00","Diesel","1021.6","12","No","0","0","No",""\n"41200","2025-04-02 09:00:00","Diesel","55.2","30.5","Yes","0","0","No",""\n##Service\n"Odometer (km)","Date","Total cost","Place"\n"41300","2025-04-05 09:00:00","90","The "Best" Garage"',
  'Date;Odometer;Quantity;Total price;Type;Fuel;BC-Consumption\n19.04.2025;41650,00;12,00;1021,60;2;7;0,00\n02.04.2025;41200,00;30,50;55,20;3;7;0,00',
  'date,odometer,litres,total,full\n,-,-,---,\n2025-04-02,41200,30.5,55.2,yes\n## holiday\n2025-04-19,41650,12,1021.6,no\n',
])('reads the same two fill-ups however they are written (case %#)', async (text) => {
  expect((await rowsOf(text)).map(row => [dayOf(row.date), row.odometerKm, row.litres, row.totalCost, row.isFull])).toEqual([['2025-04-02', 41200, 30.5, 55.2, true], ['2025-04-19', 41650, 12, 1021.6, false]]);
});

it.each([
  ['odometer,gallons,price', {}, [1609.344, 15 * 3.785411784, 51.89]],
  ['Odometer (km),gallons,price', {}, [1000, 15 * 3.785411784, 51.89]],
  ['odometer,volume,price', { distanceUnit: 'mi', volumeUnit: 'gal' }, [1609.344, 15 * 3.785411784, 51.89]],
  ['odometerKm,litres,unitPrice', { distanceUnit: 'mi', volumeUnit: 'gal' }, [1000, 15, 51.89]],
  ['miles,Fuel (UK gal),Cost per gallon (UK)', {}, [1609.344, 15 * 4.54609, 51.89]],
  ['odometer,litres,Total (cents)', {}, [1000, 15, 0.03]],
  ['odometer,litres,Price (p/l)', {}, [1000, 15, 0.52]],
  ...['total', 'diesel', 'VAT incl.', 'pump', 'EUR incl. VAT'].map(aside => [`odometer,litres,Cost (${aside})`, {}, [1000, 15, 3.46]]),
  ['odometer,litres,Cost (EUR/L at the pump)', {}, [1000, 15, 51.89]],
])('takes the units of "%s"', async (header, units, expected) => {
  const [row] = await rowsOf(`date,${header}\n2025-01-01,1000,15,3.459`, { units });
  expect([row.odometerKm, row.litres, row.totalCost]).toEqual(expected);
});

it('does not count padding at the end against the row limit', async () => {
  expect(await rowsOf(`${HEAD}2025-01-01,1000,40,320\n${',,,\n'.repeat(200_001)}`)).toHaveLength(1);
});

it('lets litres and total win, and reads the missed flag', async () => {
  expect(await rowsOf('date,odometer,litres,unit price,total,missed_fuelup,note\n2025-01-01,1000,25,8,180,1,\'=x')).toMatchObject([{ unitPrice: 7.2, totalCost: 180, derived: 'unitPrice', priceBeforeDiscount: 8, missedPrevious: true, note: '=x' }]);
});

it.each([
  [`${HEAD}2025-01-01,1000,40,320\n2025-01-09,1O5O,40,320`, 'Row 3 of fillups: invalid odometer'],
  ['date,odometer,litres,total,note\n2025-01-01,1000,40,320,"a\nb"\n\n2025-02-30,1500,40,320,', 'Row 4 of fillups: invalid date'],
  [`${HEAD}2025-01-01,1000,40,`, 'Row 2 of fillups: invalid total'],
  [`${HEAD}2025-01-01,1000,600,320`, 'Row 2 of fillups: invalid litres. Must be between'],
  [`${HEAD}2025-01-01,1000,40,-320`, 'Row 2 of fillups: invalid total'],
  [`${HEAD}2025-01-01,1000,40,5,320`, 'Row 2 of fillups: it has more cells'],
  [`${HEAD}2025-01-01,1000 km,40,320\n2025-01-02,1500 mi,40,320`, 'Row 3 of fillups: invalid odometer'],
  [`${HEAD}2025-01-01,1000,40.5,320\n2025-01-02,1500,"40,5",320`, 'Row 3 of fillups: 40,5 has another decimal mark than 40.5 in row 2'],
  [`${HEAD}2025-01-01,10.000,40.5,320\n2025-01-02,10.500,40,320`, 'another decimal mark'],
  [`${HEAD}13/01/2025,1000,40,320\n01/14/2025,1500,40,320`, 'Row 3 of fillups: 01/14/2025 has day and month in another order'],
  [`${HEAD}2025-01-01,1500,40,320\n2025-01-02,1000,40,320`, 'Row 3 of fillups: odometer out of order'],
  [`${HEAD}2025-01-01,1500,40,320\n2025-01-01,1500,10,80`, 'odometer out of order'],
  [`${HEAD}2025-01-01,"1000,40,320\n2025-01-02,1500,40,320`, 'Row 2 of log.csv: a quotation mark'],
  ['date,odometer,litres,total,full\n2025-01-01,1000,40,320,maybe', 'Row 2 of fillups: invalid full-tank mark'],
  ['date,odometer,litres,total,total\n2025-01-01,1000,40,320,1', 'two columns are named'],
  ['date,trip,litres,total\n2025-01-01,500,40,320', 'needs columns for: an odometer.'],
  [Uint8Array.of(0xC8, 0xD5, 0xC6, 0xDA), 'save it as “CSV UTF-8”'],
])('refuses with the cause and the row (case %#)', async (content, message) => {
  await expect(rowsOf(content)).rejects.toThrow(message);
});

it('asks what a file cannot settle, and follows the answers', async () => {
  const text = 'date;odometer;litres;price\n03/04/2025;1000;40;1.789';
  const { plan, questions } = await planOf(text);
  expect([plan, questions.map(question => question.answer)]).toEqual([undefined, ['', 'unitPrice', '.', null]]);
  expect((await planOf(text, { answers: { 'price log.csv': 'totalCost' } })).questions[2].answer).toBeNull();
  const [row] = await rowsOf(text, { answers: Object.fromEntries(questions.map(({ id, options }) => [id, options.at(-1).value])) });
  expect([dayOf(row.date), row.totalCost]).toEqual(['2025-03-04', 1789]);
});

it.each(['.', ','])('asks about a three-decimal price beside readings grouped by the same "%s"', async (mark) => {
  const text = 'date;odometer;litres;unit price\n2025-01-01;50.600;10;3.459'.replaceAll('.', mark);
  await expect(rowsOf(text)).rejects.toThrow(`Row 2 of fillups`);
  for (const answer of ['.', ','])
    expect(await rowsOf(text, { answers: { 'mark log.csv': answer } })).toMatchObject([{ odometerKm: 50600, totalCost: answer === mark ? 34.59 : 34590 }]);
});

it('asks what a blank means in a full column that only says yes', async () => {
  const text = 'date,odometer,litres,total,加满\n2025-01-01,1000,40,320,是\n2025-01-09,1200,10,80,';
  await expect(rowsOf(text)).rejects.toThrow('blank in the column “加满”');
  for (const answer of ['yes', 'no'])
    expect((await rowsOf(text, { answers: { 'blank log.csv': answer } })).map(row => row.isFull)).toEqual([true, answer === 'yes']);
});

it('takes car names that differ only in case for one car', async () => {
  expect((await planOf('date,odometer,litres,total,car\n2025-01-01,1000,40,320,Golf\n2025-01-09,1500,40,320,GOLF')).plan).toMatchObject({ car: { name: 'Golf' }, fillUps: { length: 2 } });
});

it('moves an untimed row within its day, and skips one that is there already', async () => {
  const stored = [aFillUp(1200, 40, { date: toMoment(localDate('2025-03-09', '15:00')) })];
  const rows = await rowsOf(`${HEAD}2025-03-09,1500,40,320\n2025-03-09,1200,40,320\n2025-03-09,1000,40,320`, { stored });
  expect(rows.map(row => row.date)).toEqual([toMoment(localDate('2025-03-09')), stored[0].date]);
});

it('reads our own export, asks whose rows to take, and lists the other files', async () => {
  const mine = aFillUp(123.456, 200 / 7.85, { unitPrice: 7.85, totalCost: 200, derived: 'litres', priceBeforeDiscount: 8.15, note: '+油', date: '2025-03-01T07:30:00+08:00' });
  const zip = zipSync({
    'cars.csv': tableToCsv('cars', [aCar({ name: 'Golf' }), aCar({ id: 'van', name: 'Van' })]),
    'fillups.csv': tableToCsv('fillUps', [mine, aFillUp(5, 40, { carId: 'van' })]),
    'maintenance.csv': tableToCsv('maintenance', [aService({ odometerKm: 1 })]),
  });
  const { files, questions } = await planOf(zip);
  expect([files.ignoredFiles, questions[0].options.map(option => option.label)]).toEqual([['cars.csv', 'maintenance.csv'], ['Golf', 'Van']]);
  const { id: _id, carId: _carId, createdAt: _createdAt, ...fields } = mine;
  expect(await rowsOf(zip, { answers: { car: 'car' }, units: { distanceUnit: 'mi', volumeUnit: 'gal' } })).toMatchObject([fields]);
});

it('reports rising progress while it reads a long file', async () => {
  const lines = Array.from({ length: 2000 }, (_, index) => `2025-01-01,${1000 + index},40,320`);
  const files = await openFiles([sourceOfBytes('log.csv', strToU8(HEAD + lines.join('\n')))]);
  const shares = [];
  const { plan } = await planImport(files, { settings: parseRow('settings', { schemaVersion: 1 }), answers: {}, newId: randomUUID }, share => void shares.push(share));
  expect(plan.fillUps).toHaveLength(2000);
  expect(shares).toEqual([...new Set(shares)].sort((a, b) => a - b));
  expect(shares.at(-1)).toBeCloseTo(0.9);
});
