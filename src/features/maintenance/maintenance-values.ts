import type { FollowUp, Service, TakenOffers } from './follow-up';
import type { IntervalValues } from '@/features/reminders/reminder-values';
import type { Moment } from '@/lib/dates';
import type { Format } from '@/lib/format';
import type { NumberEntry } from '@/lib/number-entry';
import type { ItemType, Maintenance } from '@/lib/records/maintenance';
import type { Units } from '@/lib/units';
import { defaultLeadKm } from '@/features/reminders/presets';
import { intervalValues, readInterval } from '@/features/reminders/reminder-values';
import { entryOf, readEntry } from '@/lib/number-entry';
import { trimmedOrNull } from '@/lib/records/fields';

export type MaintenanceValues = IntervalValues & Record<'customLabel' | 'shop' | 'notes', string> & {
  itemType: ItemType;
  date: Moment;
  odometerKm: NumberEntry;
  cost: NumberEntry;
  photos: string[];
  /** Whether to take the follow-up's two offers, where they are made. */
  complete: boolean;
  remind: boolean;
  /** Takes the place of `complete` for a doubtful offer, and starts off. */
  completeAnyway: boolean;
};

export function maintenanceValues(saved: Maintenance | null, photos: string[], date: Moment, units: Units): MaintenanceValues {
  return {
    itemType: saved?.itemType ?? 'oilChange',
    customLabel: saved?.customLabel ?? '',
    date: saved?.date ?? date,
    odometerKm: entryOf(saved?.odometerKm, units.distance),
    cost: entryOf(saved?.cost, units.money),
    shop: saved?.shop ?? '',
    notes: saved?.notes ?? '',
    photos,
    complete: true,
    remind: false,
    completeAnyway: false,
    ...intervalValues({}, units),
  };
}

export function readService({ itemType, customLabel, date, odometerKm }: MaintenanceValues, saved: Maintenance | null, units: Units): Service {
  return { id: saved?.id, itemType, customLabel: itemType === 'other' ? trimmedOrNull(customLabel) : null, date, odometerKm: readEntry(odometerKm, units.distance) };
}

/** Those of the offers whose switch is on, the next reminder with its interval as typed. */
export function takenOffers({ completes, doubtful, next }: FollowUp, values: MaintenanceValues, format: Format): TakenOffers {
  return {
    completes: (doubtful ? values.completeAnyway : values.complete) ? completes : null,
    next: next && values.remind ? { ...readInterval(values, format.units), leadKm: defaultLeadKm(format) } : null,
  };
}
