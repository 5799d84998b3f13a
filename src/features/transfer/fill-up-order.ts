import type { UserError } from '@/lib/errors';
import type { Format } from '@/lib/format';
import type { FillUp } from '@/lib/records/fill-up';
import { sortRecords } from '@/lib/database/logbook';
import { t } from '@/lib/i18n';
import { compareKm } from '@/lib/units';

/** One car's fill-ups, stored and incoming together, must rise with time. `blame` places the problem at an incoming one. */
export function checkFillUpOrder(stored: readonly FillUp[], incoming: readonly FillUp[], format: Format, blame: (fillUp: FillUp, problem: string) => UserError): void {
  const all = sortRecords([...stored, ...incoming]);
  const index = all.findIndex((fillUp, position) => position > 0 && compareKm(fillUp.odometerKm, all[position - 1]!.odometerKm) <= 0);
  if (index < 0)
    return;
  const [earlier, later] = [all[index - 1]!, all[index]!];
  const name = ({ odometerKm, date }: FillUp): string => t('transfer.fillUpAt', { reading: format.distance(odometerKm), day: format.fullDay(date) });
  throw blame(incoming.includes(later) ? later : earlier, t('transfer.outOfOrder', { earlier: name(earlier), later: name(later) }));
}
