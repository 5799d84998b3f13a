import type { Day, Moment } from './dates';
import type { UnitChoice, Units } from './units';
import { dayOf, now } from './dates';
import { t } from './i18n';
import { formatNumber } from './numbers';
import { unitsOf } from './units';

export const NO_FIGURE = '—';

/** Turns stored values (km, litres) into text in the user's units, currency and language. */
export type Format = {
  units: Units;
  labels: Record<'currency' | 'price' | 'consumption', string> & { distance: UnitChoice['distanceUnit']; volume: UnitChoice['volumeUnit'] };
  distance: (km: number) => string;
  volume: (litres: number) => string;
  money: (amount: number) => string;
  price: (perLitre: number) => string;
  costPerDistance: (perKm: number | null) => string;
  consumption: (litresPer100Km: number | null) => string;
  /** `3 Mar`, with the year unless it is this one. */
  day: (date: Day | Moment) => string;
  fullDay: (date: Day | Moment) => string;
  month: (month: string) => string;
};

function dateParts(date: string): { year: string; month: string; day: number } {
  return {
    year: date.slice(0, 4),
    month: t('dates.monthNames').split(',')[Number(date.slice(5, 7)) - 1]!,
    day: Number(date.slice(8, 10)),
  };
}

export function createFormat(choice: UnitChoice & { currency: string }): Format {
  const { currency, distanceUnit, volumeUnit } = choice;
  const units = unitsOf(choice);
  const consumptionLabel = t(`units.${units.consumptionUnit}`);
  return {
    units,
    labels: { currency, distance: distanceUnit, volume: volumeUnit, price: `${currency}/${volumeUnit}`, consumption: consumptionLabel },
    distance: km => `${formatNumber(units.distance.toShown(km), 0, 1)} ${distanceUnit}`,
    volume: litres => `${formatNumber(units.volume.toShown(litres), 0, volumeUnit === 'gal' ? 3 : 2)} ${volumeUnit}`,
    money: amount => `${currency}${formatNumber(amount, 2)}`,
    price: perLitre => `${currency}${formatNumber(units.price.toShown(perLitre), 2, 3)}/${volumeUnit}`,
    costPerDistance: perKm => (perKm === null ? NO_FIGURE : `${currency}${formatNumber(units.perDistance(perKm), 2)}/${distanceUnit}`),
    consumption: value => (value === null ? NO_FIGURE : `${formatNumber(units.consumption(value), 1)} ${consumptionLabel}`),
    day: date => t(date.startsWith(dayOf(now()).slice(0, 4)) ? 'dates.day' : 'dates.dayWithYear', dateParts(date)),
    fullDay: date => t('dates.dayWithYear', dateParts(date)),
    month: month => t('dates.month', dateParts(month)),
  };
}
