import type { Logbook } from '@/lib/database/logbook';
import { cachedBy } from '@/lib/cached-by';
import { highestRecordedKm } from '@/lib/database/readings';
import { sumMoney } from '@/lib/money';

export const SPEND_KINDS = ['fuel', 'maintenance', 'extras'] as const;
export type SpendKind = (typeof SPEND_KINDS)[number];
export type Spend = Record<SpendKind | 'total', number>;

export type RunningCost = {
  /** Everything paid. */
  spend: Spend;
  /** From the starting odometer, or the first fill-up if that is lower, to the highest record. */
  tracked: { fromKm: number; toKm: number; distanceKm: number } | null;
  /** What cost per km divides: `spend` without `leftOut`. */
  counted: Spend;
  /** The part of the first fill-up that replaced fuel burned before tracking began. */
  leftOut: number;
  /** Null until there are two fill-ups and some distance. */
  costPerKm: number | null;
};

export function spendOf(fuel: number, maintenance: number, extras: number): Spend {
  return { fuel, maintenance, extras, total: sumMoney([fuel, maintenance, extras], amount => amount) };
}

function trackedDistance(logbook: Logbook): RunningCost['tracked'] {
  const fromKm = Math.min(logbook.car.initialOdometerKm ?? Infinity, logbook.fillUps[0]?.odometerKm ?? Infinity);
  const toKm = highestRecordedKm(logbook);
  return toKm !== null && toKm > fromKm ? { fromKm, toKm, distanceKm: toKm - fromKm } : null;
}

/**
 * A fill-up pays for the distance before it. So the first one counts only for the tracked
 * distance that precedes it, at the fuel cost per km of the later ones, and at most in full.
 */
function leftOutOfFirst({ fillUps }: Logbook, fromKm: number, fuel: number): number {
  const [first, last] = [fillUps[0]!, fillUps.at(-1)!];
  const laterKm = last.odometerKm - first.odometerKm;
  const opening = laterKm > 0 ? (first.odometerKm - fromKm) * (fuel - first.totalCost) / laterKm : 0;
  return Math.max(0, first.totalCost - opening);
}

export const runningCostOf = cachedBy((logbook: Logbook): RunningCost => {
  const spend = spendOf(
    sumMoney(logbook.fillUps, fillUp => fillUp.totalCost),
    sumMoney(logbook.maintenance, record => record.cost),
    sumMoney(logbook.extras, extra => extra.amount),
  );
  const tracked = trackedDistance(logbook);
  if (!tracked || logbook.fillUps.length < 2)
    return { spend, tracked, counted: spend, leftOut: 0, costPerKm: null };
  const leftOut = leftOutOfFirst(logbook, tracked.fromKm, spend.fuel);
  const counted = { ...spend, fuel: spend.fuel - leftOut, total: spend.total - leftOut };
  return { spend, tracked, counted, leftOut, costPerKm: counted.total / tracked.distanceKm };
});
