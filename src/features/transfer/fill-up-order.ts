import type { UserError } from '@/lib/errors';
import type { Format } from '@/lib/format';
import type { FillUp } from '@/lib/records/fill-up';
import { sortRecords } from '@/lib/database/logbook';
import { t } from '@/lib/i18n';
import { compareKm } from '@/lib/units';

export function fillUpAt({ odometerKm, date }: FillUp, format: Format): string {
  return t('transfer.fillUpAt', { reading: format.distance(odometerKm), day: format.fullDay(date) });
}

/** One car's fill-ups, stored and incoming together, oldest first. They must rise with time, and `blame` places a problem at an incoming one. */
export function checkFillUpOrder(stored: readonly FillUp[], incoming: readonly FillUp[], format: Format, blame: (fillUp: FillUp, problem: string) => UserError): FillUp[] {
  const all = sortRecords([...stored, ...incoming]);
  const index = all.findIndex((fillUp, position) => position > 0 && compareKm(fillUp.odometerKm, all[position - 1]!.odometerKm) <= 0);
  if (index < 0)
    return all;
  const [earlier, later] = [all[index - 1]!, all[index]!];
  const problem = t('transfer.outOfOrder', { earlier: fillUpAt(earlier, format), later: fillUpAt(later, format) });
  const loggedTwice = compareKm(earlier.odometerKm, later.odometerKm) === 0 && (stored.includes(earlier) || stored.includes(later));
  throw blame(incoming.includes(later) ? later : earlier, loggedTwice ? t('transfer.because', { problem, reason: t('transfer.loggedTwice') }) : problem);
}
