import type { Decide } from './questions';
import type { Format } from '@/lib/format';
import type { Car } from '@/lib/records/car';
import type { FillUp } from '@/lib/records/fill-up';
import { LONG_GAP_KM } from '@/features/fill-ups/consumption';
import { t } from '@/lib/i18n';
import { fillUpAt } from '../fill-up-order';

/** The fill-ups to mark as following a missed one, and whether to drop the car's starting odometer. */
type GapAnswers = { missed: Set<FillUp>; startHere: boolean };

/** Asks what the form would about distance with no fuel. `history` is the car's fill-ups with the `added` ones, oldest first. */
export function askAboutGaps(car: Car, history: readonly FillUp[], added: ReadonlySet<FillUp>, format: Format, decide: Decide): GapAnswers {
  const gaps = history.slice(1).map((later, index) => [history[index]!, later] as const).filter(([earlier, later]) => !later.missedPrevious && later.odometerKm - earlier.odometerKm > LONG_GAP_KM);

  function missedAt(id: string, addedEnds: number, fallback?: 'no'): FillUp[] {
    const found = gaps.filter(ends => ends.filter(end => added.has(end)).length === addedEnds);
    const [earlier, later] = found[0]?.map(end => fillUpAt(end, format)) ?? [];
    const options = [{ value: 'yes', label: t('plainCsv.gapMissed') }, { value: 'no', label: t('plainCsv.gapWhole') }];
    const prompt = t(found.length > 1 ? 'plainCsv.longGaps' : 'plainCsv.longGap', { earlier, later, number: found.length });
    return found.length > 0 && decide(`${id} ${earlier}`, prompt, options, fallback) === 'yes' ? found.map(ends => ends[1]) : [];
  }

  const [first] = history;
  const farFromStart = first !== undefined && added.has(first) && first.odometerKm - (car.initialOdometerKm ?? Infinity) > LONG_GAP_KM;
  return {
    startHere: farFromStart && decide(`start ${car.id}`, t('fillUps.doubts.farFromStart'), [{ value: 'drop', label: t('plainCsv.startHere') }, { value: 'keep', label: t('plainCsv.keepStart') }]) === 'drop',
    // A file is taken at its word about its own rows, but says nothing of what lies between them and the stored ones.
    missed: new Set([...missedAt('seam', 1), ...missedAt('gap', 2, 'no')]),
  };
}
