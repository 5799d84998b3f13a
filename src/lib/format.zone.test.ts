import { daysAfter, monthsAfter, toMoment } from './dates';
import { createFormat } from './format';
import { i18n, t } from './i18n';
import { entryOf, readEntry } from './number-entry';

const formatFor = (distanceUnit, volumeUnit) => createFormat({ distanceUnit, volumeUnit, currency: '$' });

it.each([
  ['km', 'L', 500, 40, '8.0 L/100km'],
  ['mi', 'gal', 300, 15, '20.0 MPG'],
  ['mi', 'L', 400, 45.46, '40.0 MPG (UK)'],
  ['km', 'gal', 500, 10, '50.0 km/gal'],
])('shows consumption in %s and %s', (distanceUnit, volumeUnit, distance, volume, text) => {
  const { units, consumption } = formatFor(distanceUnit, volumeUnit);
  expect(consumption(units.volume.toStored(volume) / units.distance.toStored(distance) * 100)).toBe(text);
});

it('converts miles and gallons exactly, and back to what was typed', () => {
  const { distance, volume, price } = formatFor('mi', 'gal').units;
  expect([distance.toStored(1), volume.toStored(1)]).toEqual([1.609344, 3.785411784]);
  expect(entryOf(readEntry({ text: '3.459' }, price), price).text).toBe('3.459');
  expect(entryOf(readEntry({ text: '99999.9' }, distance), distance).text).toBe('99999.9');
});

it('shows a record on the day it was entered, in any time zone', () => {
  expect(formatFor('km', 'L').fullDay('2026-03-01T07:30:00+08:00')).toBe('1 Mar 2026');
  expect(toMoment(new Date(2026, 2, 1, 7, 30))).toMatch(/^2026-03-01T07:30:00[+-]\d\d:00$/);
});

it('counts calendar days across daylight-saving changes', () => {
  expect([daysAfter('2026-03-10', -7), daysAfter('2026-04-01', 7), monthsAfter('2025-08-31', 6)]).toEqual(['2026-03-03', '2026-04-08', '2026-02-28']);
});

it('words dates and counts in Chinese', async () => {
  await i18n.changeLanguage('zh');
  expect([formatFor('km', 'L').fullDay('2026-03-01'), t('reminders.days', { count: 1 })]).toEqual(['2026年3月1日', '1 天']);
  await i18n.changeLanguage('en');
});

it('keeps a user\'s text inert in a message', () => {
  expect(t('reminders.alertTitle', { car: '$t(common.save) {{title}} $&', title: '<b>' })).toBe('$t(common.save) {{title}} $&: <b>');
});
