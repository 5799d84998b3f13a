import type { ReactNode } from 'react';
import ChartLine from 'lucide-react-native/icons/chart-line';
import { View } from 'react-native';
import { EmptyCard } from '@/components/ui/empty-card';
import { Detail, Text } from '@/components/ui/text';

export const CHART_HEIGHT = 120;

type ChartCardProps = {
  title: string;
  /** Says in words what the chart shows. Screen readers get this in its place. */
  summary: string;
  from: string;
  to: string;
  legend?: ReactNode;
  children: ReactNode;
};

export function ChartCard({ title, summary, from, to, legend, children }: ChartCardProps): ReactNode {
  return (
    <View className="gap-2 rounded-2xl bg-card p-4">
      <View>
        <Text role="heading" aria-level={3} weight="medium">{title}</Text>
        <Detail>{summary}</Detail>
      </View>
      <View aria-hidden pointerEvents="none" className="overflow-hidden" style={{ height: CHART_HEIGHT + 16 }}>{children}</View>
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Detail>{from}</Detail>
        {to !== from && <Detail>{to}</Detail>}
      </View>
      {legend}
    </View>
  );
}

export function EmptyChart({ title, hint }: { title: string; hint: string }): ReactNode {
  return <EmptyCard glyph={ChartLine} title={title} hint={hint} />;
}
