import type { Logbook } from '@/lib/database/logbook';
import type { Repository } from '@/lib/database/repository';
import type { Format } from '@/lib/format';
import type { Car } from '@/lib/records/car';
import { correctCopiedReadings } from '@/lib/database/copied-readings';
import { highestRecordedKm, latestOdometerKm } from '@/lib/database/readings';
import { now } from '@/lib/dates';
import { t } from '@/lib/i18n';

/** A new reading may correct the last update, but not go below what the records say. */
export function updateProblem(logbook: Logbook, readingKm: number, format: Format): string | null {
  const floorKm = latestOdometerKm({ ...logbook, car: { ...logbook.car, readingKm: null } }) ?? 0;
  // A reading that was converted from the other unit is typed back as it is shown, rounded.
  if (readingKm >= floorKm || format.distance(readingKm) === format.distance(floorKm))
    return null;
  // A reading given at Mark done is on no record, so the timeline would not lead to it.
  const done = floorKm === highestRecordedKm(logbook) ? undefined : logbook.reminders.find(reminder => reminder.doneOdometerKm === floorKm);
  return t(done ? 'reminders.belowDone' : 'reminders.belowRecords', { reading: format.distance(floorKm), title: done?.title });
}

export function updateOdometer(repository: Repository, car: Car, readingKm: number): Promise<void> {
  return repository.transaction(async (tx) => {
    await tx.update('cars', car.id, { readingKm, readingDate: now() });
    if (readingKm < (car.readingKm ?? 0))
      await correctCopiedReadings(tx, car.id, { odometerKm: car.readingKm }, { odometerKm: readingKm });
  });
}

/** Its copies become `fallbackKm`, if that is given. */
export function forgetReading(repository: Repository, car: Car, fallbackKm: number | null): Promise<void> {
  return repository.transaction(async (tx) => {
    await tx.update('cars', car.id, { readingKm: null, readingDate: null });
    await correctCopiedReadings(tx, car.id, { odometerKm: car.readingKm }, { odometerKm: fallbackKm });
  });
}
