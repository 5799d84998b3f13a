import type { Logbook } from '@/lib/database/logbook';
import type { Format } from '@/lib/format';
import { t } from '@/lib/i18n';
import { roundMoney } from '@/lib/money';
import { runningCostOf } from './running-cost';

export function noCostHint(format: Format): string {
  return t(`runningCost.needTwo.${format.labels.distance}`);
}

/** How cost per km came about, a sentence or two at a time. */
export function explainCost(logbook: Logbook, format: Format): string[] {
  const { spend, tracked, leftOut, costPerKm } = runningCostOf(logbook);
  if (costPerKm === null || !tracked)
    return [noCostHint(format)];
  const { money, distance } = format;
  const first = logbook.fillUps[0]!;
  // Rounded once, so that the amounts in the sentences add up to the cent.
  const left = roundMoney(leftOut);
  const firstFillUp = { left: money(left), total: money(first.totalCost), distance: distance(first.odometerKm - tracked.fromKm) };
  const share = left === 0 ? 'firstCounted' : (left === first.totalCost ? 'firstLeftOut' : 'firstPartly');
  return [
    t('runningCost.paid', { total: money(spend.total), fuel: money(spend.fuel), maintenance: money(spend.maintenance), extras: money(spend.extras) }),
    t(`runningCost.${share}`, firstFillUp),
    t('runningCost.over', { counted: money(spend.total - left), distance: distance(tracked.distanceKm), from: distance(tracked.fromKm), to: distance(tracked.toKm), result: format.costPerDistance(costPerKm) }),
  ];
}
