import type { Logbook } from './logbook';
import { cachedBy } from '../cached-by';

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
