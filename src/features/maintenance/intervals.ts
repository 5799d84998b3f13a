import type { Interval } from '@/features/reminders/presets';
import type { Done } from '@/features/reminders/succession';
import type { Measure } from '@/lib/units';
import { median } from 'es-toolkit/math/median';
import { dayOf, DAYS_PER_MONTH, daysBetween } from '@/lib/dates';

/** Habits change, so only the latest services say what is usual. */
const RECENT = 10;
const ROUND_TO = 100;

/** The median gap between services that are oldest first, in whole months and a round distance. */
export function usualInterval(services: readonly Done[], distance: Measure): Interval {
  const recent = services.slice(-RECENT);
  const usualGap = (values: number[]): number => median(values.slice(1).map((value, index) => value - values[index]!).filter(gap => gap > 0));
  const months = Math.round(usualGap(recent.map(({ date }) => daysBetween('2000-01-01', dayOf(date)))) / DAYS_PER_MONTH);
  const shown = Math.round(distance.toShown(usualGap(recent.flatMap(({ odometerKm }) => odometerKm ?? []))) / ROUND_TO) * ROUND_TO;
  return { repeatMonths: months || null, repeatKm: shown ? distance.toStored(shown) : null };
}
