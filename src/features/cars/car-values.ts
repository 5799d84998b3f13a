import type { NumberEntry } from '@/lib/number-entry';
import type { Car } from '@/lib/records/car';
import type { Units } from '@/lib/units';
import { entryOf, readEntry } from '@/lib/number-entry';
import { trimmedOrNull } from '@/lib/records/fields';

export type CarValues = Record<'name' | 'plate' | 'make' | 'model', string> & {
  year: NumberEntry;
  fuelType: Car['fuelType'];
  initialOdometerKm: NumberEntry;
  photoPath: string[];
};

/** The columns that the car form sets. */
export type CarDetails = Pick<Car, keyof CarValues>;

export function carValues(car: Car | null, units: Units): CarValues {
  return {
    name: car?.name ?? '',
    plate: car?.plate ?? '',
    make: car?.make ?? '',
    model: car?.model ?? '',
    year: entryOf(car?.year, units.count),
    fuelType: car?.fuelType ?? 'petrol',
    initialOdometerKm: entryOf(car?.initialOdometerKm, units.distance),
    photoPath: car?.photoPath ? [car.photoPath] : [],
  };
}

export function readCarValues(values: CarValues, units: Units): CarDetails {
  return {
    name: values.name.trim(),
    plate: trimmedOrNull(values.plate),
    make: trimmedOrNull(values.make),
    model: trimmedOrNull(values.model),
    year: readEntry(values.year, units.count),
    fuelType: values.fuelType,
    initialOdometerKm: readEntry(values.initialOdometerKm, units.distance),
    photoPath: values.photoPath[0] ?? null,
  };
}
