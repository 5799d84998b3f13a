import type { Moment } from '@/lib/dates';
import type { Format } from '@/lib/format';
import type { FillUp } from '@/lib/records/fill-up';
import { compareRecords, countBefore } from '@/lib/database/logbook';
import { instantOf } from '@/lib/dates';
import { t } from '@/lib/i18n';
import { compareKm } from '@/lib/units';

/** Where a fill-up falls among the others. `before` counts the list's entries ahead of it. */
export type Place = { previous?: FillUp; next?: FillUp; before: number };

/** A new or moved fill-up comes after any of the same instant. One whose date is unchanged keeps its place. */
export function placeOf(fillUps: readonly FillUp[], date: Moment, saved: FillUp | null): Place {
  const instant = instantOf(date);
  const before = countBefore(fillUps, other => (saved?.date === date ? compareRecords(other, saved) < 0 : instantOf(other.date) <= instant));
  const other = (near: number, far: number): FillUp | undefined => (fillUps[near]?.id === saved?.id ? fillUps[far] : fillUps[near]);
  return { previous: other(before - 1, before - 2), next: other(before, before + 1), before };
}

/** The pump's price at the nearest fill-up, before any discount. */
export function lastPriceAt({ previous, next }: Place): number | undefined {
  const last = previous ?? next;
  return last?.priceBeforeDiscount ?? last?.unitPrice;
}

/** The words by which a message points to a fill-up. */
export function nameFillUp({ odometerKm, date }: FillUp, format: Format): { reading: string; day: string } {
  return { reading: format.distance(odometerKm), day: format.day(date) };
}

/** Names the fill-up that a reading collides with, or is null if the reading fits. */
export function orderProblem({ previous, next }: Place, km: number, format: Format): string | null {
  if (previous && compareKm(km, previous.odometerKm) <= 0)
    return t('fillUps.mustBeAbove', nameFillUp(previous, format));
  return next && compareKm(km, next.odometerKm) >= 0 ? t('fillUps.mustBeBelow', nameFillUp(next, format)) : null;
}
