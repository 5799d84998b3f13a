import type { Dated, Logbook } from '@/lib/database/logbook';
import type { Moment } from '@/lib/dates';
import type { Format } from '@/lib/format';
import { countBefore } from '@/lib/database/logbook';
import { isFarBelowStart, latestOdometerKm, OUT_OF_LINE_KM } from '@/lib/database/readings';
import { instantOf } from '@/lib/dates';
import { InputError } from '@/lib/errors';
import { t } from '@/lib/i18n';
import { usePreferences } from '@/lib/preferences/store';
import { confirm } from '../ui/ask';

const FAR_KM = 10_000;

/** A rule of forms alone: a backup from a phone with a wrong clock must still restore. */
export function refuseFuture(date: Moment): void {
  if (instantOf(date) > Date.now())
    throw new InputError({ date: t('errors.future') });
}

type Dating = { date: Moment; id?: string };

/** Names what a new or changed reading contradicts, by more than a slip of the day could explain. */
function contradiction({ car, fillUps, maintenance, extras }: Logbook, km: number, { date, id }: Dating, { distance, day }: Format): string | null {
  if ([...maintenance, ...extras].some(saved => saved.id === id && saved.date === date && saved.odometerKm === km))
    return null;
  if (isFarBelowStart(car, km, date))
    return t('form.belowStart', { reading: distance(car.initialOdometerKm!) });
  const counts = (other: Dated): boolean => other.odometerKm !== null && other.id !== id;
  const named = (other: Dated): { reading: string; day: string } => ({ reading: distance(other.odometerKm!), day: day(other.date) });
  for (const records of [fillUps, maintenance] as (readonly Dated[])[]) {
    const split = countBefore(records, other => instantOf(other.date) <= instantOf(date));
    const [earlier, later] = [records.slice(0, split).findLast(counts), records.slice(split).find(counts)];
    if (earlier && earlier.odometerKm! - km > OUT_OF_LINE_KM)
      return t('form.belowEarlier', named(earlier));
    if (later && km - later.odometerKm! > OUT_OF_LINE_KM)
      return t('form.aboveLater', named(later));
  }
  return null;
}

/** False if the user wants to correct the reading. */
export function askAboutReading(km: number, doubt: string): Promise<boolean> {
  const reading = usePreferences.getState().format.distance(km);
  return confirm({ title: t('form.readingTitle', { reading }), message: doubt, action: t('form.readingSave'), cancelLabel: t('form.readingFix') });
}

/** Asks about a reading far beyond the car's latest, or out of line with its date: most often a digit too many or too few. */
export async function confirmReading(logbook: Logbook, km: number | null, dating?: Dating): Promise<boolean> {
  const latest = latestOdometerKm(logbook);
  if (km === null || latest === null)
    return true;
  const { format } = usePreferences.getState();
  const doubt = km - latest > FAR_KM
    ? t('form.farBeyond', { gap: format.distance(km - latest), latest: format.distance(latest) })
    : dating && contradiction(logbook, km, dating, format);
  return !doubt || askAboutReading(km, doubt);
}
