import type { Logbook } from '@/lib/database/logbook';
import type { Day } from '@/lib/dates';
import { consumptionOf } from '@/features/fill-ups/consumption';
import { dayOf, DAYS_PER_MONTH, daysBetween } from '@/lib/dates';
import { runningCostOf } from './running-cost';

const MIN_DAYS_FOR_MONTHLY = 28;

export type Statistics = Record<'costPerMonth' | 'averagePrice' | 'best' | 'worst', number | null> & { missedFillUps: number };

/** The days of the oldest and the newest record. */
export function recordedDays({ fillUps, maintenance, extras }: Logbook): { first: Day; last: Day } | null {
  const days = [fillUps, maintenance, extras].flatMap(records => [...records.slice(0, 1), ...records.slice(-1)]).map(record => dayOf(record.date)).sort();
  return days.length > 0 ? { first: days[0]!, last: days.at(-1)! } : null;
}

export function statisticsOf(logbook: Logbook): Statistics {
  const { fillUps } = logbook;
  const { spend, counted } = runningCostOf(logbook);
  const span = recordedDays(logbook);
  const days = span ? daysBetween(span.first, span.last) : 0;
  const litres = fillUps.reduce((sum, fillUp) => sum + fillUp.litres, 0);
  const rates = consumptionOf(fillUps).tanks.map(tank => tank.litresPer100Km);
  const extreme = (pick: (a: number, b: number) => number): number | null => (rates.length > 0 ? rates.reduce((a, b) => pick(a, b)) : null);
  return {
    costPerMonth: days >= MIN_DAYS_FOR_MONTHLY ? counted.total / days * DAYS_PER_MONTH : null,
    averagePrice: litres > 0 ? spend.fuel / litres : null,
    best: extreme(Math.min),
    worst: extreme(Math.max),
    missedFillUps: fillUps.filter((fillUp, index) => index > 0 && fillUp.missedPrevious).length,
  };
}
