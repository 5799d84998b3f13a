import type { Logbook } from '@/lib/database/logbook';
import type { Day, Moment } from '@/lib/dates';
import { countBefore, sortRecords } from '@/lib/database/logbook';
import { dayOf, daysAfter, daysBetween } from '@/lib/dates';

const RECENT_DAYS = 180;
const MIN_DAYS = 14;
const FARTHEST_DAYS = 36_500;

/** How far the car goes in a day, as of the day of its latest reading. */
export type Pace = { kmPerDay: number; asOf: Day };

type Reading = { id: string; date: Moment; odometerKm: number };

/** The earliest and latest readings from `since` on. */
function outerReadings({ car, fillUps, maintenance, extras, reminders }: Logbook, since: Day): Reading[] {
  const loose = [{ id: car.id, date: car.readingDate, odometerKm: car.readingKm }, ...reminders.map(done => ({ id: done.id, date: done.lastDoneAt, odometerKm: done.doneOdometerKm }))];
  const counts = (record: (typeof loose)[number]): boolean => record.odometerKm !== null && record.date !== null && dayOf(record.date) >= since;
  const ends = [fillUps, maintenance, extras].flatMap((records: readonly (typeof loose)[number][]) => {
    const recent = records.slice(countBefore(records, record => dayOf(record.date!) < since));
    return [recent.find(counts) ?? [], recent.findLast(counts) ?? []].flat();
  });
  return sortRecords([...ends, ...loose.filter(counts)] as Reading[]);
}

export function paceOf(logbook: Logbook, today: Day): Pace | null {
  for (const since of [daysAfter(today, -RECENT_DAYS), '']) {
    const readings = outerReadings(logbook, since);
    const [first, last] = [readings[0], readings.at(-1)];
    const days = first && last ? daysBetween(dayOf(first.date), dayOf(last.date)) : 0;
    if (first && last && days >= MIN_DAYS)
      return last.odometerKm > first.odometerKm ? { kmPerDay: (last.odometerKm - first.odometerKm) / days, asOf: dayOf(last.date) } : null;
  }
  return null;
}

/** The day on which `kmLeft` will have been driven. An estimate, which never changes a status. */
export function expectedDay(pace: Pace | null, kmLeft: number | null): Day | null {
  const days = pace && kmLeft !== null && kmLeft > 0 ? Math.round(kmLeft / pace.kmPerDay) : Infinity;
  return pace && days <= FARTHEST_DAYS ? daysAfter(pace.asOf, days) : null;
}
