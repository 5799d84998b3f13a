import type { NumberStyle } from './numbers';
import { roundMoney } from './money';

export const DISTANCE_UNITS = ['km', 'mi'] as const;
export const VOLUME_UNITS = ['L', 'gal'] as const;

export type UnitChoice = {
  distanceUnit: (typeof DISTANCE_UNITS)[number];
  volumeUnit: (typeof VOLUME_UNITS)[number];
};

const KM_PER_MILE = 1.609344;
export const LITRES_PER = { L: 1, gal: 3.785411784, ukGal: 4.54609 };

/** One kind of number: how it is typed, and how it converts between the user's unit and the stored one. */
export type Measure = {
  style: NumberStyle;
  /** The fewest and most decimals that a prefilled field shows. */
  decimals: readonly [min: number, max: number];
  toStored: (shown: number) => number;
  toShown: (stored: number) => number;
};

export type ConsumptionUnit = 'litresPer100Km' | 'mpg' | 'mpgUk' | 'kmPerGallon';

export type Units = {
  distance: Measure;
  volume: Measure;
  price: Measure;
  money: Measure;
  /** Years, days and months. */
  count: Measure;
  consumptionUnit: ConsumptionUnit;
  consumption: (litresPer100Km: number) => number;
  perDistance: (perKm: number) => number;
};

function scaled(factor: number, style: NumberStyle, decimals: Measure['decimals']): Measure {
  return {
    style,
    decimals,
    toStored: shown => shown * factor,
    // Twelve digits drop the float error of converting there and back, so a typed value returns as typed.
    toShown: stored => (factor === 1 ? stored : Number((stored / factor).toPrecision(12))),
  };
}

export function unitsOf({ distanceUnit, volumeUnit }: UnitChoice): Units {
  const km = distanceUnit === 'mi' ? KM_PER_MILE : 1;
  const litres = LITRES_PER[volumeUnit];
  const consumptionUnit = ({ km: { L: 'litresPer100Km', gal: 'kmPerGallon' }, mi: { L: 'mpgUk', gal: 'mpg' } } as const)[distanceUnit][volumeUnit];
  const gallon = LITRES_PER[consumptionUnit === 'mpgUk' ? 'ukGal' : 'gal'];
  return {
    distance: scaled(km, 'grouped', [0, 4]),
    volume: scaled(litres, 'decimal', [0, 4]),
    price: scaled(1 / litres, 'decimal', [2, 4]),
    money: { ...scaled(1, 'grouped', [2, 2]), toStored: roundMoney },
    count: scaled(1, 'grouped', [0, 0]),
    consumptionUnit,
    consumption: value => (consumptionUnit === 'litresPer100Km' ? value : (100 / km) * (gallon / value)),
    perDistance: perKm => perKm * km,
  };
}

/** Compares two stored distances, ignoring the float error that converting from miles leaves. */
export function compareKm(a: number, b: number): -1 | 0 | 1 {
  if (Math.abs(a - b) < 1e-6)
    return 0;
  return a < b ? -1 : 1;
}
