import fc from 'fast-check';
import { consumptionOf } from '@/features/fill-ups/consumption';
import { openMemoryRepository } from '@/lib/database/connection';
import { createFormat } from '@/lib/format';
import { aCar, aFillUp, aLogbook, anExtra, aService, insertLogbook } from '@/testing/records';
import { consumptionTrend, priceTrend, spendBars } from './chart-series';
import { explainCost } from './explanation';
import { runningCostOf } from './running-cost';
import { statisticsOf } from './statistics';

const format = createFormat({ distanceUnit: 'km', volumeUnit: 'L', currency: '' });
const base = (initialOdometerKm, more = {}) => aLogbook({ car: aCar({ initialOdometerKm }), fillUps: [aFillUp(10000), aFillUp(10500)], ...more });

it.each([
  [10000, {}, '0.64/km'],
  [10200, {}, '0.64/km'],
  [null, {}, '0.64/km'],
  [10000, { extras: [anExtra()] }, '0.70/km'],
  [10000, { maintenance: [aService({ cost: 600, odometerKm: 11000 })] }, '0.92/km'],
  [9980, {}, '0.64/km'],
  [9500, {}, '0.64/km'],
  [9000, {}, '0.43/km'],
  [9000, { fillUps: [aFillUp(10000)] }, '—'],
  [10000, { car: aCar({ readingKm: 20000 }) }, '0.64/km'],
  [10000, { fillUps: [aFillUp(10000), aFillUp(10500, 40, { missedPrevious: true })] }, '0.64/km'],
])('costs a car started at %s (case %#)', (start, more, cost) => {
  expect(format.costPerDistance(runningCostOf(base(start, more)).costPerKm)).toBe(cost);
});

it('counts everything paid in total spend, and converts to miles', () => {
  const { spend, costPerKm } = runningCostOf(base(10000));
  expect([spend.total, createFormat({ distanceUnit: 'mi', volumeUnit: 'L', currency: '' }).costPerDistance(costPerKm)]).toEqual([640, '1.03/mi']);
});

it('explains how much of the first fill-up was left out', () => {
  expect([10000, 9980, 9000].map(start => explainCost(base(start), format)[1])).toEqual([
    expect.stringContaining('The first fill-up, 320.00, is left out'),
    expect.stringContaining('307.20 is left out. Only 20 km'),
    expect.stringContaining('counts in full'),
  ]);
});

describe('statistics and charts', () => {
  const on = day => ({ date: `${day}T12:00:00Z` });
  const logbook = aLogbook({
    fillUps: [aFillUp(1000, 40, on('2025-01-01')), aFillUp(1500, 40, on('2026-01-01')), aFillUp(2000, 50, { ...on('2026-03-01'), unitPrice: 10, totalCost: 500 })],
    extras: [anExtra(on('2026-03-02'))],
  });

  it('finds the best and worst tank, the average price and the monthly cost', () => {
    expect(statisticsOf(logbook)).toEqual({ best: 8, worst: 10, averagePrice: 1140 / 130, costPerMonth: expect.closeTo(850 / 425 * 30.4375), missedFillUps: 0 });
  });

  it('limits charts to twelve months on request', () => {
    expect(['year', 'all'].map(range => priceTrend(logbook, range, '2026-03-15').points.map(point => point.value))).toEqual([[8, 10], [8, 8, 10]]);
    const { bars } = spendBars(logbook, 'year', '2026-03-15');
    expect([bars.length, bars[0].period, bars.at(-1).spend]).toEqual([12, '2025-04', { fuel: 500, maintenance: 0, extras: 30, total: 530 }]);
  });

  it('pools a long history into few marks without losing any of it', () => {
    const long = aLogbook({ fillUps: Array.from({ length: 3000 }, (_, index) => aFillUp(500 * (index + 1))) });
    expect(consumptionTrend(long, 'all', '2026-01-01').points.map(point => point.value)).toEqual(Array.from({ length: 60 }).fill(8));
    const { per, bars } = spendBars(long, 'all', '2026-01-01');
    expect([per, bars.reduce((sum, bar) => sum + bar.spend.total, 0)]).toEqual(['year', 3000 * 320]);
  });
});

it('gives the same figures in any order of entry, and after a record is added and deleted', async () => {
  const histories = fc.array(fc.record({ litres: fc.integer({ min: 1, max: 70 }), isFull: fc.boolean(), missedPrevious: fc.boolean() }), { minLength: 2 })
    .map(rows => rows.map(({ litres, ...flags }, index) => aFillUp(1000 + 400 * index, litres, { ...flags, date: `2026-01-0${1 + (index >> 1)}T00:00:00Z` })))
    .chain(fillUps => fc.tuple(fc.constant(fillUps), fc.shuffledSubarray(fillUps, { minLength: fillUps.length })));
  await fc.assert(fc.asyncProperty(histories, fc.nat(), async ([fillUps, shuffled], pick) => {
    const repository = await openMemoryRepository();
    await insertLogbook(repository);
    const figuresOf = logbook => [runningCostOf(logbook), consumptionOf(logbook.fillUps)];
    const expected = figuresOf(aLogbook({ fillUps }));
    await repository.logbook('car');
    for (const fillUp of shuffled)
      await repository.insert('fillUps', fillUp);
    expect(figuresOf(await repository.logbook('car'))).toEqual(expected);

    const near = fillUps[pick % fillUps.length];
    const added = await repository.insert('fillUps', aFillUp(near.odometerKm + 1, 9, { date: near.date }));
    expect(figuresOf(await repository.logbook('car'))).not.toEqual(expected);
    await repository.delete('fillUps', added.id);
    expect(figuresOf(await repository.logbook('car'))).toEqual(expected);
  }), { numRuns: 25 });
});
