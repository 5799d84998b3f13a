import type { Amount } from './amounts';
import type { Place } from './odometer-order';
import type { TypedAmounts } from './typed-amounts';
import type { Moment } from '@/lib/dates';
import type { NumberEntry } from '@/lib/number-entry';
import type { FillUp } from '@/lib/records/fill-up';
import type { Units } from '@/lib/units';
import Big from 'big.js';
import { entryOf, readEntry } from '@/lib/number-entry';
import { amountMeasures } from './amounts';

export type FillUpValues = TypedAmounts & {
  date: Moment;
  odometerKm: NumberEntry;
  /** The odometer field holds the distance since the previous fill-up instead. */
  byTrip: boolean;
  isFull: boolean;
  missedPrevious: boolean;
  note: string;
  /** The user took the offer to count cost per km from this fill-up. */
  startHere: boolean;
  /** The user took the offer to mark the next fill-up as following a missed one. */
  missedNext: boolean;
};

export function fillUpValues(saved: FillUp | null, date: Moment, units: Units): FillUpValues {
  const amount = (name: Amount): NumberEntry => entryOf(saved?.derived === name ? null : saved?.[name], amountMeasures(units)[name]);
  return {
    date: saved?.date ?? date,
    odometerKm: entryOf(saved?.odometerKm, units.distance),
    byTrip: false,
    litres: amount('litres'),
    unitPrice: amount('unitPrice'),
    totalCost: amount('totalCost'),
    isFull: saved?.isFull ?? true,
    missedPrevious: saved?.missedPrevious ?? false,
    note: saved?.note ?? '',
    startHere: false,
    missedNext: false,
  };
}

/** As `readEntry`, with a trip distance added to the previous reading. A trip from nowhere is null. */
export function readOdometer({ odometerKm, byTrip }: FillUpValues, { previous }: Place, { distance }: Units): number | null {
  const km = readEntry(odometerKm, distance);
  if (!byTrip || km === null || Number.isNaN(km))
    return km;
  return previous ? distance.toStored(new Big(distance.toShown(previous.odometerKm)).plus(distance.toShown(km)).toNumber()) : null;
}
