import type { ReactNode } from 'react';
import type { SpendBars } from '../chart-series';
import type { SpendKind } from '../running-cost';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts/dist/BarChart';
import { useColor } from '@/components/ui/colors';
import { Detail } from '@/components/ui/text';
import { sumMoney } from '@/lib/money';
import { useFormat } from '@/lib/preferences/store';
import { SPEND_KINDS } from '../running-cost';
import { CHART_HEIGHT, ChartCard, EmptyChart, useChartWidth } from './chart-card';

const MAX_BAR_WIDTH = 28;

export function SpendChart({ series: { per, bars } }: { series: SpendBars }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const width = useChartWidth();
  const colors: Record<SpendKind, string> = { fuel: useColor('ink'), maintenance: useColor('shade'), extras: useColor('tint') };
  const title = t(`runningCost.spendPer.${per}`);
  const highest = bars.reduce((a, b) => (b.spend.total > a.spend.total ? b : a));
  if (highest.spend.total === 0)
    return <EmptyChart title={title} hint={t('runningCost.noSpend')} />;

  const nameOf = (period: string): string => (per === 'month' ? format.month(period) : period);
  const slot = width / bars.length;
  const barWidth = Math.min(MAX_BAR_WIDTH, slot * 0.65);
  const stackData = bars.map(({ spend }) => {
    const kinds = SPEND_KINDS.filter(kind => kind === 'fuel' || spend[kind] > 0);
    return {
      stacks: kinds.map((kind) => {
        const radius = kind === kinds.at(-1) ? 4 : 0;
        return { value: spend[kind] / highest.spend.total * 100, color: colors[kind], borderTopLeftRadius: radius, borderTopRightRadius: radius };
      }),
    };
  });
  const legend = (
    <View className="flex-row flex-wrap gap-x-4">
      {SPEND_KINDS.map(kind => (
        <View key={kind} className="flex-row items-center gap-1.5">
          <View className="size-2.5 rounded-full" style={{ backgroundColor: colors[kind] }} />
          <Detail>{`${t(`runningCost.kinds.${kind}`)} ${format.money(sumMoney(bars, bar => bar.spend[kind]))}`}</Detail>
        </View>
      ))}
    </View>
  );

  return (
    <ChartCard title={title} summary={t('runningCost.spendSummary', { period: nameOf(highest.period), amount: format.money(highest.spend.total) })} from={nameOf(bars[0]!.period)} to={nameOf(bars.at(-1)!.period)} legend={legend}>
      <BarChart
        stackData={stackData}
        maxValue={100}
        height={CHART_HEIGHT}
        width={width}
        barWidth={barWidth}
        spacing={slot - barWidth}
        initialSpacing={(slot - barWidth) / 2}
        endSpacing={0}
        disableScroll
        disablePress
        hideRules
        hideYAxisText
        yAxisLabelWidth={0}
        yAxisThickness={0}
        xAxisColor={colors.extras}
      />
    </ChartCard>
  );
}
