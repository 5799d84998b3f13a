import type { Day, Moment } from '../dates';
import type { Logbook } from './logbook';
import { cachedBy } from '../cached-by';
import { dayOf, instantOf } from '../dates';

function higher(a: number | null, b: number | null): number | null {
  return a === null || (b !== null && b > a) ? b : a;
}

const highestIn = cachedBy((records: readonly { odometerKm: number | null }[]) =>
  records.reduce<number | null>((highest, record) => higher(highest, record.odometerKm), null));

/** The highest reading on a fill-up, service or extra: where tracked distance ends. */
export function highestRecordedKm({ fillUps, maintenance, extras }: Logbook): number | null {
  return [fillUps, maintenance, extras].map(highestIn).reduce(higher);
}

/** The furthest the car is known to have gone, from any source. */
export function latestOdometerKm(logbook: Logbook): number | null {
  const { car, reminders } = logbook;
  return [car.initialOdometerKm, car.readingKm, highestRecordedKm(logbook), ...reminders.map(reminder => reminder.doneOdometerKm)].reduce(higher);
}

/** The furthest the car was known to have gone by the end of a day. For a day before any reading, the first one. */
export function odometerKmOn(logbook: Logbook, day: Day): number | null {
  const { car, fillUps, maintenance, extras, reminders } = logbook;
  const byThen = ({ date }: { date: Moment | null }): boolean => dayOf(date ?? '') <= day;
  const then = {
    car: byThen({ date: car.readingDate }) ? car : { ...car, readingKm: null },
    fillUps: fillUps.filter(byThen),
    maintenance: maintenance.filter(byThen),
    extras: extras.filter(byThen),
    reminders: reminders.filter(({ lastDoneAt }) => byThen({ date: lastDoneAt })),
  };
  return latestOdometerKm(then) ?? fillUps[0]?.odometerKm ?? latestOdometerKm(logbook);
}

/** Two readings that contradict each other by more than this are no mere slip of the day. */
export const OUT_OF_LINE_KM = 2000;

/** A receipt from before the car was added may well be below its starting odometer. A later one should not. */
export function isFarBelowStart({ createdAt, initialOdometerKm }: Logbook['car'], km: number, date: Moment): boolean {
  return instantOf(date) >= instantOf(createdAt) && (initialOdometerKm ?? 0) - km > OUT_OF_LINE_KM;
}
