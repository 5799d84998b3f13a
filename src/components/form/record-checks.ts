import type { Logbook } from '@/lib/database/logbook';
import type { Moment } from '@/lib/dates';
import { latestOdometerKm } from '@/lib/database/readings';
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

/** Asks about a reading far beyond the car's latest, which is most often a digit too many. False if the user wants to correct it. */
export async function confirmReading(logbook: Logbook, km: number | null): Promise<boolean> {
  const latest = latestOdometerKm(logbook);
  if (km === null || latest === null || km - latest <= FAR_KM)
    return true;
  const { distance } = usePreferences.getState().format;
  return confirm({
    title: t('form.farReadingTitle', { reading: distance(km) }),
    message: t('form.farReadingMessage', { gap: distance(km - latest), latest: distance(latest) }),
    action: t('form.farReadingSave'),
    cancelLabel: t('form.farReadingFix'),
  });
}
