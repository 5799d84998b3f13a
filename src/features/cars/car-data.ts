import type { CarDetails } from './car-values';
import type { Repository } from '@/lib/database/repository';
import type { Car } from '@/lib/records/car';
import { correctCopiedReadings } from '@/lib/database/copied-readings';
import { highestRecordedKm } from '@/lib/database/readings';
import { transactionWithFiles } from '@/lib/database/unused-files';
import { now } from '@/lib/dates';
import { newId } from '@/lib/device/ids';
import { SETTINGS_ID } from '@/lib/records/settings';

export function addCar(repository: Repository, details: CarDetails): Promise<Car> {
  return repository.insert('cars', { ...details, id: newId(), createdAt: now(), updatedAt: now() });
}

export function editCar(repository: Repository, carId: string, details: CarDetails): Promise<Car> {
  return transactionWithFiles(repository, async (tx) => {
    const before = await tx.logbook(carId);
    const car = await tx.update('cars', carId, { ...details, updatedAt: now() });
    const [wasKm, isKm] = [before!.car.initialOdometerKm ?? 0, car.initialOdometerKm ?? 0];
    // Lowering a start that records have since passed takes in older receipts, and corrects nothing.
    if (isKm > wasKm || wasKm > (highestRecordedKm(before!) ?? 0))
      await correctCopiedReadings(tx, carId, { odometerKm: wasKm }, { odometerKm: isKm });
    return car;
  });
}

/** The database deletes the car's records with it and resets the launch car. */
export function deleteCar(repository: Repository, carId: string): Promise<void> {
  return transactionWithFiles(repository, tx => tx.delete('cars', carId));
}

export function setArchived(repository: Repository, carId: string, archived: boolean): Promise<void> {
  return repository.transaction(async (tx) => {
    await tx.update('cars', carId, { archived, updatedAt: now() });
    if (archived && (await tx.settings()).launchCarId === carId)
      await tx.update('settings', SETTINGS_ID, { launchCarId: null });
  });
}
