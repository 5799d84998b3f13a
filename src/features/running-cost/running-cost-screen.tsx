import type { ReactNode } from 'react';
import type { LogbookProps } from '@/components/with-logbook';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Screen, ScreenBody } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { Detail, Text } from '@/components/ui/text';
import { useAfterPaint } from '@/components/ui/use-after-paint';
import { consumptionOf } from '@/features/fill-ups/consumption';
import { NO_FIGURE } from '@/lib/format';
import { useFormat } from '@/lib/preferences/store';
import { Charts } from './components/charts';
import { CostFigure } from './components/cost-figure';
import { FigureGrid } from './components/figure-grid';
import { consumptionFigures } from './consumption-figures';
import { explainCost } from './explanation';
import { runningCostOf, SPEND_KINDS } from './running-cost';
import { statisticsOf } from './statistics';

const CARD = 'gap-3 rounded-xl bg-card p-4';

export function RunningCostScreen({ logbook }: LogbookProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { costPerKm, counted, tracked } = runningCostOf(logbook);
  const { costPerMonth, averagePrice, best, worst, missedFillUps } = statisticsOf(logbook);
  // The charts lie below the fold, so the figures need not wait for them.
  const charted = useAfterPaint(logbook);
  const costs = [
    ...SPEND_KINDS.map(kind => ({ label: t(`runningCost.kinds.${kind}`), value: format.costPerDistance(costPerKm === null || !tracked ? null : counted[kind] / tracked.distanceKm) })),
    { label: t('runningCost.perMonth'), value: costPerMonth === null ? NO_FIGURE : format.money(costPerMonth) },
  ];
  const fuel = [
    ...consumptionFigures(logbook, format),
    { label: t('runningCost.best'), value: format.consumption(best) },
    { label: t('runningCost.worst'), value: format.consumption(worst) },
    { label: t('runningCost.averagePrice'), value: averagePrice === null ? NO_FIGURE : format.price(averagePrice) },
  ];

  return (
    <Screen title={t('runningCost.title')}>
      <ScreenBody>
        <View className={CARD}>
          <CostFigure costPerKm={costPerKm} />
          <FigureGrid figures={costs} />
        </View>
        <Section title={t('runningCost.how')}>
          {explainCost(logbook, format).map(sentence => <Text key={sentence} color="muted">{sentence}</Text>)}
          {missedFillUps > 0 && <Text color="due">{t('runningCost.missed', { count: missedFillUps })}</Text>}
        </Section>
        <Section title={t('runningCost.consumption')}>
          <View className={CARD}>
            <FigureGrid figures={fuel} />
            {consumptionOf(logbook.fillUps).estimate !== null && <Detail>{t('runningCost.estimateHint')}</Detail>}
          </View>
        </Section>
        {charted && <Charts logbook={charted} />}
      </ScreenBody>
    </Screen>
  );
}
