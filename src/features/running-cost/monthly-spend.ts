import type { Spend } from './running-cost';
import type { Logbook } from '@/lib/database/logbook';
import type { Moment } from '@/lib/dates';
import type { Cents } from '@/lib/money';
import { cachedBy } from '@/lib/cached-by';
import { monthOf } from '@/lib/dates';
import { toCents } from '@/lib/money';
import { spendOf } from './running-cost';

function centsByMonth<T extends { date: Moment }>(amountOf: (record: T) => number): (records: readonly T[]) => Map<string, Cents> {
  return cachedBy((records: readonly T[]) => {
    const months = new Map<string, Cents>();
    for (const record of records) {
      const month = monthOf(record.date);
      months.set(month, (months.get(month) ?? 0) + toCents(amountOf(record)));
    }
    return months;
  });
}

const fuelByMonth = centsByMonth<Logbook['fillUps'][number]>(fillUp => fillUp.totalCost);
const maintenanceByMonth = centsByMonth<Logbook['maintenance'][number]>(record => record.cost);
const extrasByMonth = centsByMonth<Logbook['extras'][number]>(extra => extra.amount);

/** What was paid in the given `YYYY-MM` months together. */
export function spendIn(logbook: Logbook, months: readonly string[]): Spend {
  const sum = (cents: Map<string, Cents>): number => months.reduce((total, month) => total + (cents.get(month) ?? 0), 0) / 100;
  return spendOf(sum(fuelByMonth(logbook.fillUps)), sum(maintenanceByMonth(logbook.maintenance)), sum(extrasByMonth(logbook.extras)));
}
