import type { Format } from '@/lib/format';
import type { FillUp } from '@/lib/records/fill-up';
import { ask } from '@/components/ui/ask';
import { t } from '@/lib/i18n';

/** The sides of a fill-up on which others are missing. */
type Gaps = { before: boolean; after: boolean };

/** A fill-up added just before a missed mark cuts that gap in two, and only the owner knows which parts are still gaps. */
export function askWhatIsStillMissing(fillUp: FillUp, previous: FillUp | undefined, next: FillUp, format: Format): Promise<Gaps | null> {
  const between = (from: FillUp, to: FillUp): string => t('fillUps.gap.between', { from: format.distance(from.odometerKm), to: format.distance(to.odometerKm) });
  const marked = fillUp.missedPrevious;
  return ask<Gaps>({
    title: t('fillUps.gap.title'),
    message: t('fillUps.gap.message', { day: format.day(next.date) }),
    choices: [
      { value: { before: marked, after: false }, label: t('fillUps.gap.clear') },
      { value: { before: marked, after: true }, label: t('fillUps.gap.after'), detail: between(fillUp, next) },
      ...previous && !marked
        ? [{ value: { before: true, after: false }, label: t('fillUps.gap.before'), detail: between(previous, fillUp) }, { value: { before: true, after: true }, label: t('fillUps.gap.both') }]
        : [],
    ],
  });
}
