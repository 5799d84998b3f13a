import type { Figure } from './components/figure-grid';
import type { Logbook } from '@/lib/database/logbook';
import type { Format } from '@/lib/format';
import { consumptionOf } from '@/features/fill-ups/consumption';
import { t } from '@/lib/i18n';

/** The average, or its estimate, and the last tank. */
export function consumptionFigures({ fillUps }: Logbook, format: Format): Figure[] {
  const { average, estimate, tanks } = consumptionOf(fillUps);
  return [
    estimate === null
      ? { label: t('runningCost.average'), value: format.consumption(average) }
      : { label: t('runningCost.estimate'), value: `≈${format.consumption(estimate)}` },
    { label: t('runningCost.lastTank'), value: format.consumption(tanks.at(-1)?.litresPer100Km ?? null) },
  ];
}
