import type { ReactNode } from 'react';
import type { Trend } from '../chart-series';
import { useTranslation } from 'react-i18next';
import { LineChart } from 'react-native-gifted-charts';
import { useCardWidth } from '@/components/ui/card-width';
import { useColor } from '@/components/ui/colors';
import { Detail } from '@/components/ui/text';
import { useFormat } from '@/lib/preferences/store';
import { CHART_HEIGHT, ChartCard, EmptyChart } from './chart-card';

type TrendChartProps = {
  title: string;
  emptyHint: string;
  trend: Trend;
  /** A stored value in the user's unit, as a number and as text. */
  toShown: (value: number) => number;
  describe: (value: number) => string;
  /** Drawn as a dashed line. */
  average?: number | null;
};

const EDGE = 6;

export function TrendChart({ title, emptyHint, trend: { points, each }, toShown, describe, average = null }: TrendChartProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const width = useCardWidth();
  const [ink, muted] = [useColor('ink'), useColor('muted')];
  if (points.length < 2)
    return <EmptyChart title={title} hint={emptyHint} />;

  const ranked = points.map(point => point.value).sort((a, b) => toShown(a) - toShown(b));
  const drawn = [...ranked, ...average === null ? [] : [average]].map(toShown);
  const [low, high] = [Math.min(...drawn), Math.max(...drawn)];
  // At least a tenth of the value is in view, so that a steady car does not look erratic.
  const span = Math.max(high - low, high / 10);
  const heightOf = (value: number): number => 50 + (toShown(value) - (low + high) / 2) / span * 88;
  const summary = t('runningCost.trendSummary', { low: describe(ranked[0]!), high: describe(ranked.at(-1)!) });

  return (
    <ChartCard
      title={title}
      summary={each > 1 ? `${summary} ${t('runningCost.pooled', { each })}` : summary}
      from={format.day(points[0]!.date)}
      to={format.day(points.at(-1)!.date)}
      legend={average !== null && <Detail>{t('runningCost.averageLine', { average: describe(average) })}</Detail>}
    >
      <LineChart
        data={points.map(point => ({ value: heightOf(point.value) }))}
        maxValue={100}
        height={CHART_HEIGHT}
        width={width}
        spacing={(width - 2 * EDGE) / (points.length - 1)}
        initialSpacing={EDGE}
        endSpacing={0}
        color={ink}
        hideDataPoints
        thickness={2}
        disableScroll
        hideRules
        hideYAxisText
        yAxisLabelWidth={0}
        yAxisThickness={0}
        xAxisThickness={0}
        showReferenceLine1={average !== null}
        referenceLine1Position={average === null ? 0 : heightOf(average)}
        referenceLine1Config={{ color: muted, thickness: 1, dashWidth: 4, dashGap: 4, width }}
      />
    </ChartCard>
  );
}
