import type { FillUp } from '@/lib/records/fill-up';
import { cachedBy } from '@/lib/cached-by';
import { compareKm } from '@/lib/units';

/** An estimate over less distance would mostly show how full the tank happened to be. */
const MIN_ESTIMATE_KM = 1000;

/** Further than a tank goes. */
export const LONG_GAP_KM = 2000;

/** The stretch between two full fill-ups with none missed. `fillUp` is the one that closes it. */
export type Tank = { fillUp: FillUp; litres: number; distanceKm: number; litresPer100Km: number };

/** Why a fill-up closes no tank. */
export type NoTank = 'partial' | 'firstFull' | 'missed';

export type Consumption = {
  /** One entry for each fill-up, in the same order. */
  outcomes: readonly (Tank | NoTank)[];
  /** Oldest first. */
  tanks: readonly Tank[];
  /** Total litres over total distance of the tanks, in L/100km. */
  average: number | null;
  /** Stands in for the average of someone who has no tank yet. */
  estimate: number | null;
};

function per100Km(litres: number, distanceKm: number): number {
  return litres / distanceKm * 100;
}

function outcomesOf(fillUps: readonly FillUp[]): (Tank | NoTank)[] {
  let openedAtKm: number | null = null;
  let litres = 0;
  let broken = false;
  return fillUps.map((fillUp) => {
    litres += fillUp.litres;
    broken ||= fillUp.missedPrevious;
    if (!fillUp.isFull)
      return 'partial';
    let outcome: Tank | NoTank = 'firstFull';
    if (openedAtKm !== null) {
      const distanceKm = fillUp.odometerKm - openedAtKm;
      outcome = broken || distanceKm <= 0 ? 'missed' : { fillUp, litres, distanceKm, litresPer100Km: per100Km(litres, distanceKm) };
    }
    openedAtKm = fillUp.odometerKm;
    litres = 0;
    broken = false;
    return outcome;
  });
}

/** Takes each fill-up's litres as burned by the next one, and skips every gap with a missed fill-up in it. */
function estimateOf(fillUps: readonly FillUp[]): number | null {
  let litres = 0;
  let distanceKm = 0;
  fillUps.forEach((fillUp, index) => {
    const previous = fillUps[index - 1];
    if (previous && !fillUp.missedPrevious) {
      litres += previous.litres;
      distanceKm += fillUp.odometerKm - previous.odometerKm;
    }
  });
  return fillUps.length >= 3 && compareKm(distanceKm, MIN_ESTIMATE_KM) >= 0 ? per100Km(litres, distanceKm) : null;
}

/** The full-tank method, over fill-ups that are oldest first. */
export const consumptionOf = cachedBy((fillUps: readonly FillUp[]): Consumption => {
  const outcomes = outcomesOf(fillUps);
  const tanks = outcomes.filter(outcome => typeof outcome !== 'string');
  if (tanks.length === 0)
    return { outcomes, tanks, average: null, estimate: estimateOf(fillUps) };
  const total = (part: 'litres' | 'distanceKm'): number => tanks.reduce((sum, tank) => sum + tank[part], 0);
  return { outcomes, tanks, average: per100Km(total('litres'), total('distanceKm')), estimate: null };
});
