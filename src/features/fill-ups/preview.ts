import type { Tank } from './consumption';
import type { FillUpValues } from './fill-up-values';
import type { Place } from './odometer-order';
import type { AmountsReading } from './typed-amounts';
import type { Logbook } from '@/lib/database/logbook';
import type { FillUp } from '@/lib/records/fill-up';
import type { Units } from '@/lib/units';
import { median } from 'es-toolkit/math/median';
import { cachedBy } from '@/lib/cached-by';
import { isFarBelowStart } from '@/lib/database/readings';
import { readEntry } from '@/lib/number-entry';
import { consumptionOf, LONG_GAP_KM } from './consumption';
import { readOdometer } from './fill-up-values';
import { lastPriceAt, placeOf } from './odometer-order';
import { readAmounts } from './typed-amounts';

/** Something that looks like a slip. None of them blocks a save. */
export type Doubt = 'farFromStart' | 'belowStart' | 'longGap' | 'longGapAfter' | 'lowTank' | 'highTank' | 'highPrice';

/** What the form knows while it is being typed in. */
export type Preview = { place: Place; odometerKm: number | null; amounts: AmountsReading; sinceKm: number | null; litresPer100Km: number | null; doubt: Doubt | null };

const medianOf = cachedBy((tanks: readonly Tank[]) => median(tanks.map(tank => tank.litresPer100Km)));

/** The other fill-ups from `start` to the nearest full one, walking by `step`. None if there is no full one. */
function runToFull(fillUps: readonly FillUp[], start: number, step: 1 | -1, saved: FillUp | null): FillUp[] {
  let end = start;
  while (fillUps[end] && (!fillUps[end]!.isFull || fillUps[end]!.id === saved?.id))
    end += step;
  return fillUps[end] ? fillUps.slice(Math.min(start, end), Math.max(start, end) + 1).filter(other => other.id !== saved?.id) : [];
}

/** `following` is the tank that the next full fill-up would close. */
function doubtAbout({ car, fillUps }: Logbook, values: FillUpValues, { place, odometerKm, amounts, sinceKm, litresPer100Km }: Omit<Preview, 'doubt'>, following?: Tank): Doubt | null {
  if (!place.previous && (odometerKm ?? 0) - (car.initialOdometerKm ?? Infinity) > LONG_GAP_KM)
    return 'farFromStart';
  // Every reading is too low while it is being typed, so this waits for the amounts.
  if (amounts.state !== 'incomplete' && odometerKm !== null && isFarBelowStart(car, odometerKm, values.date))
    return 'belowStart';
  if (!values.missedPrevious && (sinceKm ?? 0) > LONG_GAP_KM)
    return 'longGap';
  if (place.next && !place.next.missedPrevious && place.next.odometerKm - (odometerKm ?? Infinity) > LONG_GAP_KM)
    return 'longGapAfter';
  const { tanks } = consumptionOf(fillUps);
  if (tanks.length === 0 || (litresPer100Km === null && !following))
    return null;
  const usual = medianOf(tanks);
  const ratio = (litresPer100Km ?? usual) / usual;
  if (ratio < 0.5)
    return 'lowTank';
  if (ratio > 2)
    return 'highTank';
  return following && following.litresPer100Km / usual < 0.5 ? 'longGapAfter' : null;
}

/** Most often a decimal mark that was left out. */
function doubtAboutPrice({ place, amounts }: Omit<Preview, 'doubt'>): Doubt | null {
  return amounts.state === 'settled' && amounts.amounts.unitPrice > 2 * (lastPriceAt(place) ?? Infinity) ? 'highPrice' : null;
}

export function previewOf(logbook: Logbook, saved: FillUp | null, values: FillUpValues, units: Units): Preview {
  const place = placeOf(logbook.fillUps, values.date, saved);
  const odometerKm = readOdometer(values, place, units);
  const amounts = readAmounts(values, units, saved);
  const gap = (odometerKm ?? 0) - (place.previous?.odometerKm ?? Infinity);
  const sinceKm = gap > 0 ? gap : null;
  const litres = amounts.state === 'settled' ? amounts.amounts.litres : readEntry(values.litres, units.volume);
  const draft = { odometerKm, litres, isFull: values.isFull, missedPrevious: values.missedPrevious } as FillUp;
  const readable = litres && (place.previous ? sinceKm : odometerKm);
  const tanks = readable ? consumptionOf([...runToFull(logbook.fillUps, place.before - 1, -1, saved), draft, ...runToFull(logbook.fillUps, place.before, 1, saved)]).tanks : [];
  const preview = { place, odometerKm, amounts, sinceKm, litresPer100Km: tanks.find(tank => tank.fillUp === draft)?.litresPer100Km ?? null };
  return { ...preview, doubt: doubtAbout(logbook, values, preview, tanks.find(tank => tank.fillUp !== draft)) ?? doubtAboutPrice(preview) };
}
