import type { Candidate } from './sheet-fill-ups';
import type { Format } from '@/lib/format';
import type { FillUp } from '@/lib/records/fill-up';
import { dayOf, instantOf, toMoment } from '@/lib/dates';
import { checkFillUpOrder } from '../fill-up-order';
import { rowError } from '../row-errors';

/** To the metre, since a spreadsheet keeps only 15 digits. */
function keyOf({ date, odometerKm }: FillUp): string {
  return dayOf(date) + Math.round(odometerKm * 1000);
}

/** Drops rows that the car already has, and exact repeats. Two different rows at one reading stay, to be refused. */
function withoutRepeats(stored: readonly FillUp[], candidates: readonly Candidate[]): Candidate[] {
  const present = new Set(stored.map(keyOf));
  const seen = new Map<string, FillUp>();
  return candidates.filter(({ fillUp }) => {
    const key = keyOf(fillUp);
    const twin = seen.get(key);
    seen.set(key, fillUp);
    return !present.has(key) && !(twin?.litres === fillUp.litres && twin.totalCost === fillUp.totalCost);
  });
}

/** The fill-ups to add to a car, and its history with them, oldest first. One with no time moves from midnight just far enough to follow a lower reading of its day. */
export function fitIn(stored: readonly FillUp[], candidates: readonly Candidate[], format: Format): { fillUps: FillUp[]; history: FillUp[] } {
  const fresh = withoutRepeats(stored, candidates);
  const byReading = [...stored.map(fillUp => ({ fillUp, timed: true })), ...fresh].sort((a, b) => a.fillUp.odometerKm - b.fillUp.odometerKm);
  byReading.forEach((entry, index) => {
    const previous = byReading[index - 1]?.fillUp;
    if (entry.timed || !previous || instantOf(previous.date) <= instantOf(entry.fillUp.date))
      return;
    const date = toMoment(new Date(previous.date));
    if (dayOf(date) === dayOf(entry.fillUp.date))
      entry.fillUp = { ...entry.fillUp, date };
  });

  const fillUps = fresh.map(({ fillUp }) => fillUp);
  const history = checkFillUpOrder(stored, fillUps, format, (fillUp, problem) => {
    const { file, row } = fresh[fillUps.indexOf(fillUp)]!;
    return rowError(file, row, problem);
  });
  return { fillUps, history };
}
