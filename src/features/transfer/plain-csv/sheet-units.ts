import type { DistanceUnit, NamedUnits, Role, VolumeUnit } from './columns';
import type { Sheet } from './find-sheet';
import type { UnitChoice } from '@/lib/units';
import { splitNumber } from './number-cells';

export type SheetUnits = { distance: DistanceUnit; volume: VolumeUnit; pricePer: VolumeUnit; inCents: Record<'unitPrice' | 'totalCost', boolean> };

/** A unit named in a column's header or first cell wins. Gallons imply miles unless km is named. Settings decide the rest. */
export function unitsOfSheet({ header, columns, rows }: Sheet, { unitPrice: priceRole, totalCost: totalRole }: Record<'unitPrice' | 'totalCost', Role>, settings: UnitChoice): SheetUnits {
  function named<K extends keyof NamedUnits>(role: Role, kind: K): NamedUnits[K] | undefined {
    const column = columns[role];
    return column && (column[kind] || splitNumber(rows[0]?.cells[column.index] ?? '')?.units?.[kind]);
  }
  const both = [named('litres', 'volume'), named(priceRole, 'volume')];
  // A file has one kind of gallon, even if only one column says which.
  const [filled, pricePer] = both.map(unit => (unit === 'gal' && both.includes('ukGal') ? 'ukGal' : unit));
  const volume = filled ?? pricePer;
  const kmNamed = header.some(cell => /(?:\b|\d)km\b|kilomet|公里/i.test(cell));
  const implied = volume === undefined || volume === 'L' ? settings.distanceUnit : (kmNamed ? 'km' : 'mi');
  return {
    distance: named('odometerKm', 'distance') ?? implied,
    volume: volume ?? settings.volumeUnit,
    pricePer: pricePer ?? volume ?? settings.volumeUnit,
    inCents: { unitPrice: named(priceRole, 'cents') === true, totalCost: named(totalRole, 'cents') === true },
  };
}
