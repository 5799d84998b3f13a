import fc from 'fast-check';
import { aFillUp } from '@/testing/records';
import { consumptionOf } from './consumption';

const partial = { isFull: false };
const missed = { missedPrevious: true };
const rates = fillUps => consumptionOf(fillUps).tanks.map(tank => Number(tank.litresPer100Km.toFixed(6)));

it('averages litres over distance, not the ratios', () => {
  expect(consumptionOf([aFillUp(1000), aFillUp(1500, 40), aFillUp(1550, 2)]).average).toBeCloseTo(7.64, 2);
});

it('rolls a partial into the next full tank, and leaves out leading and trailing partials', () => {
  const fillUps = [aFillUp(9800, 10, partial), aFillUp(10000), aFillUp(10300, 20, partial), aFillUp(10600, 28), aFillUp(11000, 36), aFillUp(11200, 5, partial)];
  expect(rates(fillUps)).toEqual([8, 9]);
  expect(consumptionOf(fillUps).average).toBeCloseTo(8.4, 9);
  expect(consumptionOf(fillUps).outcomes.filter(outcome => typeof outcome === 'string')).toEqual(['partial', 'firstFull', 'partial', 'partial']);
});

it('breaks only the stretch that holds a missed flag', () => {
  expect(rates([aFillUp(10000), aFillUp(10300, 20, { ...partial, ...missed }), aFillUp(10600, 28), aFillUp(11000, 36)])).toEqual([9]);
  expect(rates([aFillUp(10000), aFillUp(10600, 28, missed), aFillUp(11000, 36)])).toEqual([9]);
});

it('estimates for someone who never fills up, from 1,000 km and three fill-ups on', () => {
  const estimate = (...rows) => consumptionOf(rows.map(([km, litres, more]) => aFillUp(km, litres, { ...partial, ...more }))).estimate;
  expect(estimate([1000, 25], [1300, 38], [1800, 25], [2100, 30])).toBeCloseTo(8, 9);
  expect(estimate([1000, 25], [1300, 38], [1800, 25], [2100, 30], [5000, 30, missed])).toBeCloseTo(8, 9);
  expect(estimate([1000, 25], [1300, 38], [1999, 25])).toBeNull();
  expect(estimate([1000, 90], [2100, 38])).toBeNull();
});

it('gives the same average when a fill-up is split into a partial and a full', () => {
  const tanks = fc.array(fc.record({ km: fc.integer({ min: 2, max: 900 }), litres: fc.integer({ min: 2, max: 80 }), split: fc.boolean() }), { minLength: 1 });
  fc.assert(fc.property(tanks, (rows) => {
    let km = 1000;
    const [whole, split] = [[aFillUp(km)], [aFillUp(km)]];
    for (const row of rows) {
      km += row.km;
      whole.push(aFillUp(km, row.litres));
      split.push(...row.split ? [aFillUp(km - 1, 1, partial), aFillUp(km, row.litres - 1)] : [aFillUp(km, row.litres)]);
    }
    expect(consumptionOf(split).average).toBeCloseTo(consumptionOf(whole).average, 9);
  }));
});
