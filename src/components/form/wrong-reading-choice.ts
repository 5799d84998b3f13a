import type { Choice } from '../ui/ask';
import { t } from '@/lib/i18n';
import { usePreferences } from '@/lib/preferences/store';

/** For a delete question: the offer to take back a reading's copies too, if there is a reading for them to fall back to. */
export function wrongReadingChoice(wrongKm: number, fallbackKm: number | null): Choice<'wrongReading'>[] {
  const { distance } = usePreferences.getState().format;
  return fallbackKm === null
    ? []
    : [{ value: 'wrongReading', label: t('form.wrongReading'), detail: t('form.wrongReadingDetail', { wrong: distance(wrongKm), fallback: distance(fallbackKm) }), danger: true }];
}
