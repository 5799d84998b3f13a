import { fireEvent, screen } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { AccessibilityInfo, TextInput } from 'react-native';
import { toMoment } from '@/lib/dates';
import { field, fill, launchApp, pause, pickDate, restartApp, save, see, seeFigure, tap } from '@/testing/app';
import { phone } from '@/testing/phone';
import { aCar, aFillUp, insertLogbook } from '@/testing/records';
import { consumptionOf } from './consumption';

function open(fillUps = [aFillUp(10000), aFillUp(10500)], initialOdometerKm = 10000) {
  return launchApp({ url: '/cars/car', seed: repository => insertLogbook(repository, { car: aCar({ initialOdometerKm }), fillUps }) });
}

it('checks 3 to 6: two fill-ups, a refused one and a wash', async () => {
  const repository = await open([]);
  await tap('Fill-up');
  await fill({ 'Odometer': '10000', 'Litres': '40', 'Unit price': '8.00' });
  expect(await field('Total')).toHaveDisplayValue('320.00');
  await save();
  await tap('Fill-up');
  await save({ Odometer: '10500', Litres: '40', Total: '320' });
  await see('Saved · 8.0 L/100km');
  await seeFigure('¥0.64/km');
  expect(notificationAsync).toHaveBeenCalledTimes(2);

  await tap('Fill-up');
  await save({ Odometer: '10400', Litres: '40', Total: '320' });
  await see(/^Must be above 10,500 km, logged on/);
  expect(await repository.list('fillUps')).toHaveLength(2);
  await tap('Back');
  await tap('Discard');

  await tap('Add');
  await tap('Extra');
  await save({ Amount: '30' });
  await restartApp('/cars/car');
  await seeFigure('¥0.70/km');
  await see('Extras ¥30.00');
  await tap(/^Wash/);
  await save({ Amount: '80' });
  await seeFigure('¥0.80/km');
  await tap(/^Wash/);
  await tap('Delete');
  await tap('Delete');
  await seeFigure('¥0.64/km');
});

it('keeps the form open when the write fails, and saves a double tap once', async () => {
  const repository = await open();
  await tap('Fill-up');
  jest.spyOn(phone.databases.get('tankful.db'), 'execAsync').mockRejectedValueOnce(new Error('database or disk is full'));
  await save({ Odometer: '11000', Litres: '40', Total: '320' });
  await see(/^The storage is full/);
  expect(await field('Odometer')).toHaveDisplayValue('11000');
  const button = screen.getByRole('button', { name: 'Save' });
  fireEvent.press(button);
  fireEvent.press(button);
  await see('Saved · 8.0 L/100km');
  expect(await repository.list('fillUps')).toHaveLength(3);
});

it('lets a save under way finish when Back is tapped, and asks nothing', async () => {
  const repository = await open();
  await tap('Fill-up');
  void repository.transaction(() => new Promise(resolve => setTimeout(resolve, 5000)));
  await save({ Odometer: '11000', Litres: '45', Total: '360' });
  await tap('Back');
  await pause(5000);
  await seeFigure('¥0.68/km');
  expect(screen.queryByText('Discard')).toBeNull();
});

it('repeats above Save, and announces, the error of a field that kept the focus', async () => {
  await open();
  await tap('Fill-up');
  TextInput.prototype.isFocused.mockReturnValueOnce(true);
  await save({ Odometer: '10400', Litres: '40', Total: '320' });
  expect(await screen.findAllByText(/^Must be above/)).toHaveLength(2);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(expect.stringMatching(/^Must be above/));
});

it('changes only the note when only the note is edited, in other units too', async () => {
  const saved = aFillUp(10000.123456, 200 / 7.85, { unitPrice: 7.85, totalCost: 200, derived: 'litres', date: '2026-03-01T07:30:00+08:00' });
  const repository = await open([saved]);
  await repository.update('settings', 'settings', { distanceUnit: 'mi', volumeUnit: 'gal' });
  await tap(/^6\.73 gal/);
  await save({ Note: 'motorway' });
  expect(await repository.list('fillUps')).toEqual([{ ...saved, note: 'motorway' }]);
});

it('keeps the time when the day changes, and refuses the future', async () => {
  const repository = await open([aFillUp(10000, 40, { date: toMoment(new Date(2025, 2, 1, 7, 30, 15)) })]);
  await tap(/^40 L/);
  await pickDate('Date', new Date(Date.now() + 2 * 86_400_000));
  await save();
  await see('Cannot be in the future');
  await pickDate('Date', new Date(2025, 6, 4));
  await save();
  expect((await repository.list('fillUps'))[0].date).toBe(toMoment(new Date(2025, 6, 4, 7, 30, 15)));
});

it('asks about a reading far beyond the latest, and shows how a number was read', async () => {
  const repository = await open();
  await tap('Fill-up');
  await fill({ Odometer: '110.000', Litres: '40', Total: '320' });
  await see('Read as 110000');
  await save();
  await see('Is 110,000 km right?');
  await tap('Correct it');
  await fill({ Odometer: '11000', Litres: '10' });
  await tap('Not a full tank');
  await save();
  expect((await repository.list('fillUps'))[2]).toMatchObject({ odometerKm: 11000, isFull: false });
});

it('offers to count from a first fill-up far past the starting odometer', async () => {
  const repository = await open([], 0);
  await tap('Fill-up');
  await fill({ Odometer: '8000', Litres: '40', Total: '320' });
  await tap('Start counting from this fill-up', 'switch');
  await tap('Save and add another');
  await save({ Odometer: '8500', Litres: '40', Total: '320' });
  await seeFigure('¥0.64/km');
  expect((await repository.get('cars', 'car')).initialOdometerKm).toBeNull();
});

it('offers to mark the gap that a deletion leaves, and to clear it when it is filled', async () => {
  const repository = await open([10000, 10500, 11000].map((km, index) => aFillUp(km, 40, { date: `2025-03-${index + 1}0T12:00:00Z` })));
  await tap(/10,500 km/);
  await tap('Delete');
  await tap(/^Delete and mark as missed/);
  await see('No figure: one was missed before it');
  await tap('Fill-up');
  await pickDate('Date', new Date(2025, 2, 20));
  await save({ Odometer: '10500', Litres: '40', Total: '320' });
  await tap('Yes, clear the mark');
  expect((await repository.list('fillUps')).map(fillUp => fillUp.missedPrevious)).toEqual([false, false, false]);
});

it.each([
  ['No, one is missing before it', 11500, [false, false, true, false]],
  ['No, one is missing after it', 11000, [false, false, false, true]],
  ['No, some are missing on both sides', 11250, [false, false, true, true]],
])('keeps the average right when a gap is only partly filled: %s', async (answer, odometer, marks) => {
  const repository = await open([[10000, '01'], [10500, '10'], [12000, '30']].map(([km, day]) => aFillUp(km, 40, { date: `2025-03-${day}T12:00:00Z`, missedPrevious: km === 12000 })));
  await tap('Fill-up');
  await pickDate('Date', new Date(2025, 2, 20));
  await save({ Odometer: String(odometer), Litres: '40', Total: '320' });
  await tap(new RegExp(`^${answer}`));
  const { fillUps } = await repository.logbook('car');
  expect(fillUps.map(fillUp => fillUp.missedPrevious)).toEqual(marks);
  expect(consumptionOf(fillUps).average).toBe(8);
});

it('offers to mark the gap after an old receipt, and keeps a gap whose mark is deleted', async () => {
  const repository = await open([50000, 50100, 50600].map((km, index) => aFillUp(km, 40, { date: `2025-03-${index + 1}0T12:00:00Z` })), null);
  const marks = async () => (await repository.logbook('car')).fillUps.map(fillUp => fillUp.missedPrevious);
  await tap('Fill-up');
  await pickDate('Date', new Date(2024, 2, 20));
  await fill({ Odometer: '45000', Litres: '40', Total: '320' });
  await tap('Fill-ups are missing after this one', 'switch');
  await save();
  expect(await marks()).toEqual([false, true, false, false]);
  await tap(/50,000 km/);
  await tap('Delete');
  await tap('Delete');
  expect(await marks()).toEqual([false, true, false]);
  await see('8.0 L/100km');
});

it('offers the pump\'s price after a discount, also once that fill-up is edited', async () => {
  const repository = await open();
  await tap('Fill-up');
  await save({ 'Odometer': '10800', 'Litres': '25.48', 'Unit price': '7.85', 'Total': '180' });
  await tap(/^I got a discount/);
  await tap(/^25.48 L/);
  await save({ Total: '185' });
  await tap('Fill-up');
  await tap('Last: ¥7.85/L');
  await save({ Odometer: '11300', Litres: '40' });
  expect((await repository.list('fillUps')).slice(2)).toMatchObject([{ unitPrice: 185 / 25.48 }, { totalCost: 314, priceBeforeDiscount: null }]);
});

it('asks before adding a trip across a missed fill-up', async () => {
  const repository = await open();
  await tap('Fill-up');
  await tap('Use trip');
  await tap('Missed the previous fill-up', 'switch');
  await save({ Trip: '500', Litres: '40', Total: '320' });
  await see('Is 11,000 km right?');
  await tap('Correct it');
  expect(await repository.list('fillUps')).toHaveLength(2);
});

it.each(['78.5', '7.58'])('does not take the mistyped price %s for the pump\'s', async (price) => {
  await open();
  await tap('Fill-up');
  await save({ 'Odometer': '11000', 'Litres': '40', 'Unit price': price, 'Total': '314' });
  await tap(/^I got a discount/);
  await tap('Fill-up');
  await see('Last: ¥7.85/L');
});

it('keeps a trip that was typed as an odometer, and stays with trips for the next receipt', async () => {
  const repository = await open();
  await tap('Fill-up');
  await fill({ Odometer: '480', Litres: '40', Total: '320' });
  await tap('Use trip');
  await tap('Save and add another');
  await save({ Trip: '500', Litres: '40', Total: '320' });
  expect((await repository.list('fillUps')).slice(2)).toMatchObject([{ odometerKm: 10980 }, { odometerKm: 11480 }]);
});

it('hints at a missing digit in a first reading, and a missing decimal mark in a price', async () => {
  await open([], 52000);
  await tap('Fill-up');
  await fill({ 'Odometer': '5210', 'Litres': '40', 'Unit price': '8' });
  await see(/^This is far below the starting odometer/);
  await save({ Odometer: '52100' });
  await tap('Fill-up');
  await fill({ 'Odometer': '52600', 'Litres': '40', 'Unit price': '785' });
  await see(/^The price is over double/);
  await fill({ 'Unit price': '7.85' });
  expect(screen.queryByText(/^The price is over double/)).toBeNull();
});
