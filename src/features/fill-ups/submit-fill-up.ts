import type { FillUpValues } from './fill-up-values';
import type { AmountsReading, SettledAmounts } from './typed-amounts';
import type { Logbook } from '@/lib/database/logbook';
import type { Repository } from '@/lib/database/repository';
import type { Format } from '@/lib/format';
import type { FillUp } from '@/lib/records/fill-up';
import { askAboutReading, confirmReading, refuseFuture } from '@/components/form/record-checks';
import { ask } from '@/components/ui/ask';
import { toast } from '@/components/ui/toast';
import { now } from '@/lib/dates';
import { newId } from '@/lib/device/ids';
import { InputError } from '@/lib/errors';
import { t } from '@/lib/i18n';
import { readEntry } from '@/lib/number-entry';
import { trimmedOrNull } from '@/lib/records/fields';
import { parseRow } from '@/lib/records/tables';
import { beforeDiscount } from './amounts';
import { saveFillUp } from './fill-up-data';
import { askWhatIsStillMissing } from './gap-question';
import { orderProblem } from './odometer-order';
import { previewOf } from './preview';

export type FillUpContext = { logbook: Logbook; saved: FillUp | null; format: Format };

async function askWhichToRecompute({ recomputing }: Extract<AmountsReading, { state: 'mismatch' }>, format: Format): Promise<SettledAmounts | null> {
  const choice = await ask({
    title: t('fillUps.mismatch.title'),
    message: t('fillUps.mismatch.message'),
    choices: [
      { value: 'unitPrice', label: t('fillUps.mismatch.unitPrice'), detail: t('fillUps.mismatch.priceBecomes', { value: format.price(recomputing.unitPrice.unitPrice) }) },
      { value: 'totalCost', label: t('fillUps.mismatch.totalCost'), detail: t('fillUps.mismatch.becomes', { value: format.money(recomputing.totalCost.totalCost) }) },
      { value: 'litres', label: t('fillUps.mismatch.litres'), detail: t('fillUps.mismatch.becomes', { value: format.volume(recomputing.litres.litres) }) },
    ],
  });
  return choice && recomputing[choice];
}

/** Checks the form, asks what is in doubt, and saves. False if the user backs out of a question. */
export async function submitFillUp(repository: Repository, { logbook, saved, format }: FillUpContext, values: FillUpValues): Promise<boolean> {
  refuseFuture(values.date);
  const { place, odometerKm, amounts: reading, doubt } = previewOf(logbook, saved, values, format.units);
  const odometerError = odometerKm === null ? t('errors.required') : (Number.isNaN(odometerKm) ? t('errors.notNumber') : orderProblem(place, odometerKm, format));
  if (odometerError || reading.state === 'incomplete')
    throw new InputError({ ...odometerError && { odometerKm: odometerError }, ...reading.state === 'incomplete' && reading.errors });

  const amounts = reading.state === 'settled' ? reading.amounts : await askWhichToRecompute(reading, format);
  if (!amounts)
    return false;
  const { date, isFull, missedPrevious } = values;
  const priceBeforeDiscount = amounts.derived === 'unitPrice' ? beforeDiscount(readEntry(values.unitPrice, format.units.price) ?? saved?.priceBeforeDiscount, amounts.unitPrice) : null;
  const fillUp = parseRow('fillUps', { id: newId(), carId: logbook.car.id, createdAt: now(), ...saved, ...amounts, priceBeforeDiscount, date, odometerKm, isFull, missedPrevious, note: trimmedOrNull(values.note) });
  if (!await (values.byTrip && missedPrevious ? askAboutReading(fillUp.odometerKm, t('fillUps.tripAfterMissed')) : confirmReading(logbook, fillUp.odometerKm)))
    return false;
  const gaps = !saved && place.next?.missedPrevious
    ? await askWhatIsStillMissing(fillUp, place.previous, place.next, format)
    : { before: missedPrevious, after: (values.missedNext && doubt === 'longGapAfter') || undefined };
  if (!gaps)
    return false;

  const tank = await saveFillUp(repository, { ...fillUp, missedPrevious: gaps.before }, { saved, gapAfter: gaps.after, startHere: values.startHere && doubt === 'farFromStart' }, format);
  toast(tank ? t('fillUps.savedWith', { consumption: format.consumption(tank.litresPer100Km) }) : t('common.saved'));
  return true;
}
