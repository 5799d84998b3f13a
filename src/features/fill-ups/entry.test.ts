import fc from 'fast-check';
import { createFormat } from '@/lib/format';
import { aCar, aFillUp, aLogbook } from '@/testing/records';
import { fillUpValues } from './fill-up-values';
import { orderProblem, placeOf } from './odometer-order';
import { previewOf } from './preview';
import { readAmounts } from './typed-amounts';

const formatFor = (distanceUnit = 'km', volumeUnit = 'L') => createFormat({ distanceUnit, volumeUnit, currency: '¥' });
const { units } = formatFor();
const NOW = '2026-06-01T12:00:00Z';
const typed = texts => Object.fromEntries(Object.entries(texts).map(([name, text]) => [name, typeof text === 'boolean' ? text : { text: String(text) }]));
const form = (texts, saved = null, inUnits = units) => ({ ...fillUpValues(saved, NOW, inUnits), ...typed(texts) });
const read = (texts, saved = null, inUnits = units) => readAmounts(form(texts, saved, inUnits), inUnits, saved);

describe('amounts', () => {
  it.each([['gal', 15, 3.459, 51.89], ['L', 35, 1.789, 62.62], ['L', 30.5, 7.43, 226.62]])('rounds half up as typed: %s %d × %d = %d', (unit, litres, unitPrice, total) => {
    expect(read({ litres, unitPrice }, null, formatFor('km', unit).units).amounts).toMatchObject({ totalCost: total, derived: 'totalCost' });
  });

  it('keeps what was paid, and derives the same value again on an edit', () => {
    const { amounts } = read({ unitPrice: 7.85, totalCost: 200 });
    expect(amounts).toEqual({ litres: 200 / 7.85, unitPrice: 7.85, totalCost: 200, derived: 'litres' });
    const saved = aFillUp(1000, 1, amounts);
    expect(read({}, saved).amounts).toEqual(amounts);
    expect(read({ unitPrice: 7.58 }, saved).amounts).toEqual({ ...amounts, unitPrice: 7.58, litres: 200 / 7.58 });
    expect(read({ litres: 30 }, saved).state).toBe('mismatch');
  });

  it('keeps all three within 0.05, and offers each recomputation beyond', () => {
    expect(read({ litres: 40, unitPrice: 8, totalCost: 320.05 }).amounts).toEqual({ litres: 40, unitPrice: 8, totalCost: 320.05, derived: null });
    expect(read({ litres: 40, unitPrice: 8, totalCost: 319.94 }).state).toBe('mismatch');
    const { recomputing } = read({ litres: 25.48, unitPrice: 7.85, totalCost: 180 });
    expect([recomputing.unitPrice.totalCost, formatFor().price(recomputing.unitPrice.unitPrice), recomputing.totalCost.totalCost]).toEqual([180, '¥7.064/L', 200.02]);
  });

  it.each([[{ litres: 40 }, 'unitPrice'], [{ litres: '4O', totalCost: 1 }, 'litres'], [{ litres: 40, unitPrice: 0 }, 'unitPrice']])('refuses %j at %s', (texts, field) => {
    expect(Object.keys(read(texts).errors)).toEqual([field]);
  });

  it('shows typed values again, and rewrites none, when edited in any units', () => {
    const anyUnits = fc.tuple(fc.constantFrom('km', 'mi'), fc.constantFrom('L', 'gal')).map(pair => formatFor(...pair).units);
    fc.assert(fc.property(anyUnits, anyUnits, fc.integer({ min: 10_000, max: 9_999_999 }), fc.integer({ min: 1000, max: 99_999 }), fc.integer({ min: 1, max: 9_999_999 }), (typing, editing, tenths, volume, price) => {
      const texts = { odometerKm: tenths / 10, litres: volume / 1000, unitPrice: price / 1000 };
      const { odometerKm, amounts } = previewOf(aLogbook(), null, form(texts, null, typing), typing);
      const saved = aFillUp(odometerKm, 1, amounts.amounts);
      const shown = fillUpValues(saved, NOW, typing);
      expect(Object.keys(texts).map(name => Number(shown[name].text))).toEqual(Object.values(texts));
      expect(previewOf(aLogbook(), saved, form({}, saved, editing), editing)).toMatchObject({ odometerKm, amounts });
    }));
  });
});

describe('order', () => {
  const fillUps = [aFillUp(10000, 40, { date: '2025-03-01T08:00:00Z' }), aFillUp(10500, 40, { date: '2025-03-03T08:00:00Z' }), aFillUp(11000, 40, { date: '2025-03-03T08:00:00Z' })];
  const problem = (km, date, saved = null) => orderProblem(placeOf(fillUps, date, saved), km, formatFor());

  it('puts a new fill-up after those of the same instant', () => {
    expect(problem(10700, '2025-03-03T16:00:00+08:00')).toBe('Must be above 11,000 km, logged on 3 Mar 2025');
  });

  it('holds a back-dated one between its neighbours', () => {
    expect([10000, 10200, 10500].map(km => problem(km, '2025-03-02T08:00:00Z'))).toEqual([expect.stringContaining('above 10,000'), null, expect.stringContaining('below 10,500')]);
  });

  it('checks an edit against its neighbours, not itself', () => {
    const [, middle] = fillUps;
    expect([10400, 10999, 11000].map(km => problem(km, middle.date, middle))).toEqual([null, null, expect.stringContaining('below 11,000')]);
    expect([problem(10500, '2025-03-02T08:00:00Z', middle), problem(10500, '2025-03-04T08:00:00Z', middle)]).toEqual([null, expect.stringContaining('above 11,000')]);
  });
});

describe('while typing', () => {
  const logbook = aLogbook({ fillUps: [aFillUp(10000), aFillUp(10500), aFillUp(10800, 20, { isFull: false })] });
  const preview = texts => previewOf(logbook, null, form(texts), units);

  it('shows the distance and the tank, from an odometer or a trip', () => {
    expect(preview({ odometerKm: 11100, litres: 28 })).toMatchObject({ sinceKm: 300, litresPer100Km: 8, doubt: null });
    expect(preview({ odometerKm: 300.1, byTrip: true }).odometerKm).toBe(11100.1);
  });

  it.each([
    [{ odometerKm: 12801 }, 'longGap'],
    [{ odometerKm: 12800 }, null],
    [{ odometerKm: 12801, missedPrevious: true }, null],
    [{ odometerKm: 11500, litres: 10 }, 'lowTank'],
    [{ odometerKm: 10850, litres: 40 }, 'highTank'],
    [{ odometerKm: 10850, litres: 40, isFull: false }, null],
  ])('doubts %j as %s', (texts, doubt) => {
    expect(preview(texts).doubt).toBe(doubt);
  });

  it.each([[8800, true, 'longGapAfter'], [9000, true, null], [8800, false, null]])('doubts an old receipt at %d, full: %s, by the tank it opens', (odometerKm, isFull, doubt) => {
    expect(previewOf(logbook, null, { ...form({ odometerKm, litres: 40, isFull }), date: '2000-01-01T12:00:00Z' }, units).doubt).toBe(doubt);
  });

  it('doubts a first fill-up only beyond 2,000 km from a given start', () => {
    const doubt = (initialOdometerKm, odometerKm) => previewOf(aLogbook({ car: aCar({ initialOdometerKm }) }), null, form({ odometerKm }), units).doubt;
    expect([doubt(0, 2001), doubt(0, 2000), doubt(null, 90000)]).toEqual(['farFromStart', null, null]);
  });
});
