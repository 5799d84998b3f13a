import type { NoTank, Tank } from '@/features/fill-ups/consumption';
import type { SpendKind } from '@/features/running-cost/running-cost';
import type { Logbook } from '@/lib/database/logbook';
import type { Extra } from '@/lib/records/extra';
import type { FillUp } from '@/lib/records/fill-up';
import type { Maintenance } from '@/lib/records/maintenance';
import { groupBy } from 'es-toolkit/array/groupBy';
import { consumptionOf } from '@/features/fill-ups/consumption';
import { spendIn } from '@/features/running-cost/monthly-spend';
import { compareRecords } from '@/lib/database/logbook';
import { monthOf } from '@/lib/dates';

export type TimelineFilter = SpendKind | 'total';

export type Entry
  = | { kind: 'fuel'; record: FillUp; outcome: Tank | NoTank; average: number | null }
    | { kind: 'maintenance'; record: Maintenance }
    | { kind: 'extras'; record: Extra };

export type TimelineItem = Entry | { kind: 'month'; month: string; total: number };

/** The newest `limit` entries under their months, each month with its whole total. Older ones are not looked at. */
export function timelineOf(logbook: Logbook, filter: TimelineFilter, limit: number): { items: TimelineItem[]; more: boolean } {
  const newest = <T>(kind: SpendKind, list: readonly T[]): T[] => (filter === 'total' || filter === kind ? list.slice(-limit - 1) : []);
  const { outcomes, average } = consumptionOf(logbook.fillUps);
  const newestOutcomes = newest('fuel', outcomes);
  const entries = [
    ...newest('fuel', logbook.fillUps).map((record, index): Entry => ({ kind: 'fuel', record, outcome: newestOutcomes[index]!, average })),
    ...newest('maintenance', logbook.maintenance).map((record): Entry => ({ kind: 'maintenance', record })),
    ...newest('extras', logbook.extras).map((record): Entry => ({ kind: 'extras', record })),
  ].sort((a, b) => compareRecords(b.record, a.record));

  // Grouped rather than cut into runs: around a month's end, records from two time zones can interleave.
  const months = groupBy(entries.slice(0, limit), entry => monthOf(entry.record.date));
  const items = Object.keys(months).sort().reverse().flatMap((month): TimelineItem[] =>
    [{ kind: 'month', month, total: spendIn(logbook, [month])[filter] }, ...months[month]!]);
  return { items, more: entries.length > limit };
}
