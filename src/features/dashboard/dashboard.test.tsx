import { act, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { launchApp, see, tap } from '@/testing/app';
import { aFillUp, aLogbook, anExtra, aService, insertLogbook } from '@/testing/records';
import { timelineOf } from './timeline';

const on = day => ({ date: `2025-${day}T12:00:00Z` });
const records = {
  fillUps: [aFillUp(10000, 40, on('02-27')), aFillUp(10300, 20, { ...on('03-05'), isFull: false }), aFillUp(10600, 28, on('03-10')), aFillUp(11000, 36, on('03-20'))],
  maintenance: [aService(on('03-15'))],
  extras: [anExtra(on('03-25'))],
};

it('lists the newest entries under months that carry their whole total', () => {
  const { items, more } = timelineOf(aLogbook(records), 'total', 3);
  expect([items.map(item => item.total ?? item.kind), more]).toEqual([[1002, 'extras', 'fuel', 'maintenance'], true]);
  expect(timelineOf(aLogbook(records), 'fuel', 4)).toMatchObject({ more: false, items: [{ total: 672 }, {}, {}, { outcome: 'partial' }, { total: 320 }, { outcome: 'firstFull' }] });
});

it('sets each tank against the average, filters, and opens the running cost', async () => {
  await launchApp({ url: '/cars/car', seed: repository => insertLogbook(repository, records) });
  for (const text of ['8.4 L/100km', '9.0 L/100km · 7% more fuel than usual', '8.0 L/100km · 5% less fuel than usual', /^Partial/, /^First full tank/, 'Mar 2025'])
    await see(text);
  await tap('Maintenance', 'radio');
  await see('Oil change');
  expect(screen.queryByText(/^Partial/)).toBeNull();
  await tap(/^Cost per km/);
  await see('That makes ¥1,002.00 over 1,000 km, from 10,000 km to 11,000 km, or ¥1.00/km.');
  await tap('All', 'radio');
  await see('From 8.0 L/100km to 9.0 L/100km.');
  await see('Highest in Mar 2025: ¥1,002.00.');
});

if (Platform.OS === 'android') {
  it('closes the add menu on Back, and stays on the Dashboard', async () => {
    await launchApp({ url: '/cars/car', seed: insertLogbook });
    const listen = jest.spyOn(BackHandler, 'addEventListener');
    await tap('Add');
    act(() => expect(listen.mock.lastCall[1]()).toBe(true));
    expect(screen.getByRole('button', { name: 'Add' })).toBeCollapsed();
  });
}

it('marks an estimate as one', async () => {
  const fillUps = [[1000, 25], [1300, 38], [1800, 25], [2100, 30]].map(([km, litres]) => aFillUp(km, litres, { isFull: false }));
  await launchApp({ url: '/cars/car', seed: repository => insertLogbook(repository, { fillUps }) });
  expect(await screen.findByText('≈8.0 L/100km')).toBeOnTheScreen();
});
