import type { ReactNode } from 'react';
import type { ChartRange } from '../chart-series';
import type { LogbookProps } from '@/components/with-logbook';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipGroup } from '@/components/ui/chip';
import { Section } from '@/components/ui/section';
import { consumptionOf } from '@/features/fill-ups/consumption';
import { useFormat } from '@/lib/preferences/store';
import { useToday } from '@/lib/use-today';
import { consumptionTrend, priceTrend, spendBars } from '../chart-series';
import { SpendChart } from './spend-chart';
import { TrendChart } from './trend-chart';

const RANGES = ['year', 'all'] as const;

export function Charts({ logbook }: LogbookProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [range, setRange] = useState<ChartRange>('year');
  const today = useToday();
  return (
    <Section title={t('runningCost.trends')}>
      <ChipGroup label={t('runningCost.range')} options={RANGES.map(value => ({ value, label: t(`runningCost.ranges.${value}`) }))} value={range} onChange={setRange} />
      <TrendChart
        title={t('runningCost.perTank')}
        emptyHint={t('runningCost.noTanks')}
        trend={consumptionTrend(logbook, range, today)}
        toShown={format.units.consumption}
        describe={format.consumption}
        average={consumptionOf(logbook.fillUps).average}
      />
      <TrendChart title={t('runningCost.unitPrice')} emptyHint={t('runningCost.noPrices')} trend={priceTrend(logbook, range, today)} toShown={format.units.price.toShown} describe={format.price} />
      <SpendChart series={spendBars(logbook, range, today)} />
    </Section>
  );
}
