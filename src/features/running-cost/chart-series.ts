import type { Spend } from './running-cost';
import type { Logbook } from '@/lib/database/logbook';
import type { Day, Moment } from '@/lib/dates';
import { consumptionOf } from '@/features/fill-ups/consumption';
import { countBefore } from '@/lib/database/logbook';
import { monthOf } from '@/lib/dates';
import { spendIn } from './monthly-spend';
import { recordedDays } from './statistics';

export type ChartRange = 'year' | 'all';

/** Enough for a year of weekly tanks, one point each. */
const MAX_POINTS = 60;
const MAX_MONTH_BARS = 24;

/** `each` is how many records a point stands for, at most. */
export type Trend = { points: { date: Moment; value: number }[]; each: number };

export type SpendBars = { per: 'month' | 'year'; bars: { period: string; spend: Spend }[] };

function monthNumber(date: string): number {
  return Number(date.slice(0, 4)) * 12 + Number(date.slice(5, 7)) - 1;
}

function monthAt(number: number): string {
  return `${String(Math.floor(number / 12)).padStart(4, '0')}-${String(number % 12 + 1).padStart(2, '0')}`;
}

/** Long histories are pooled into runs of neighbours. A point is a weighted mean, like the overall average. */
function trendOf<T>(all: readonly T[], range: ChartRange, today: Day, read: (item: T) => { date: Moment; amount: number; weight: number }): Trend {
  const firstMonth = monthAt(monthNumber(today) - 11);
  const items = range === 'all' ? all : all.slice(countBefore(all, item => monthOf(read(item).date) < firstMonth));
  const count = Math.min(items.length, MAX_POINTS);
  const points = Array.from({ length: count }, (_, index) => {
    const run = items.slice(Math.floor(index * items.length / count), Math.floor((index + 1) * items.length / count)).map(read);
    const sum = (part: 'amount' | 'weight'): number => run.reduce((total, item) => total + item[part], 0);
    return { date: run.at(index === 0 ? 0 : -1)!.date, value: sum('amount') / sum('weight') };
  });
  return { points, each: Math.ceil(items.length / MAX_POINTS) };
}

/** In L/100km. */
export function consumptionTrend({ fillUps }: Logbook, range: ChartRange, today: Day): Trend {
  return trendOf(consumptionOf(fillUps).tanks, range, today, tank => ({ date: tank.fillUp.date, amount: tank.litres * 100, weight: tank.distanceKm }));
}

/** Per litre. */
export function priceTrend({ fillUps }: Logbook, range: ChartRange, today: Day): Trend {
  return trendOf(fillUps, range, today, ({ date, unitPrice, litres }) => ({ date, amount: unitPrice * litres, weight: litres }));
}

/** One bar for each month, empty ones too; for each year when months would be too thin to read. */
export function spendBars(logbook: Logbook, range: ChartRange, today: Day): SpendBars {
  const span = recordedDays(logbook) ?? { first: today, last: today };
  const [from, to] = range === 'all' ? [monthNumber(span.first), monthNumber(span.last)] : [monthNumber(today) - 11, monthNumber(today)];
  const per = to - from < MAX_MONTH_BARS ? 'month' : 'year';
  const periods = new Map<string, string[]>();
  for (let number = from; number <= to; number++) {
    const month = monthAt(number);
    const period = per === 'month' ? month : month.slice(0, 4);
    periods.set(period, [...periods.get(period) ?? [], month]);
  }
  return { per, bars: Array.from(periods, ([period, months]) => ({ period, spend: spendIn(logbook, months) })) };
}
