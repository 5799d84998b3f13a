import type { ReactNode } from 'react';
import type { SpendBars } from '../chart-series';
import type { SpendKind } from '../running-cost';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useColor } from '@/components/ui/colors';
import { Detail } from '@/components/ui/text';
import { sumMoney } from '@/lib/money';
import { useFormat } from '@/lib/preferences/store';
import { SPEND_KINDS } from '../running-cost';
import { CHART_HEIGHT, ChartCard, EmptyChart } from './chart-card';

const BAR = { maxWidth: 28, flexDirection: 'column-reverse', overflow: 'hidden', borderTopLeftRadius: 4, borderTopRightRadius: 4 } as const;

/** The bars are plain views: the chart library spends over a millisecond on each, which 20 years of them would show. */
export function SpendChart({ series: { per, bars } }: { series: SpendBars }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const colors: Record<SpendKind, string> = { fuel: useColor('ink'), maintenance: useColor('shade'), extras: useColor('tint') };
  const title = t(`runningCost.spendPer.${per}`);
  const highest = bars.reduce((a, b) => (b.spend.total > a.spend.total ? b : a));
  if (highest.spend.total === 0)
    return <EmptyChart title={title} hint={t('runningCost.noSpend')} />;

  const nameOf = (period: string): string => (per === 'month' ? format.month(period) : period);
  const legend = (
    <View className="flex-row flex-wrap gap-x-4">
      {SPEND_KINDS.map(kind => (
        <View key={kind} className="max-w-full flex-row items-center gap-1.5">
          <View className="size-2.5 rounded-full" style={{ backgroundColor: colors[kind] }} />
          <Detail className="shrink">{`${t(`runningCost.kinds.${kind}`)} ${format.money(sumMoney(bars, bar => bar.spend[kind]))}`}</Detail>
        </View>
      ))}
    </View>
  );

  return (
    <ChartCard title={title} summary={t('runningCost.spendSummary', { period: nameOf(highest.period), amount: format.money(highest.spend.total) })} from={nameOf(bars[0]!.period)} to={nameOf(bars.at(-1)!.period)} legend={legend}>
      <View className="flex-1 flex-row items-end justify-around border-b border-tint">
        {bars.map(({ period, spend }) => (
          <View key={period} style={{ ...BAR, width: `${65 / bars.length}%`, height: spend.total / highest.spend.total * CHART_HEIGHT }}>
            {SPEND_KINDS.map(kind => spend[kind] > 0 && <View key={kind} style={{ flexGrow: spend[kind] / spend.total * 100, backgroundColor: colors[kind] }} />)}
          </View>
        ))}
      </View>
    </ChartCard>
  );
}
