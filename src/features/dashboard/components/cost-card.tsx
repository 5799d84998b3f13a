import type { ReactNode } from 'react';
import type { LogbookProps } from '@/components/with-logbook';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Detail } from '@/components/ui/text';
import { CostFigure } from '@/features/running-cost/components/cost-figure';
import { FigureGrid } from '@/features/running-cost/components/figure-grid';
import { consumptionFigures } from '@/features/running-cost/consumption-figures';
import { noCostHint } from '@/features/running-cost/explanation';
import { runningCostOf, SPEND_KINDS } from '@/features/running-cost/running-cost';
import { NO_FIGURE } from '@/lib/format';
import { goTo } from '@/lib/navigation';
import { useFormat } from '@/lib/preferences/store';
import { routes } from '@/lib/routes';

export function CostCard({ logbook }: LogbookProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { costPerKm, spend, tracked } = runningCostOf(logbook);
  const figures = [
    ...consumptionFigures(logbook, format),
    { label: t('dashboard.totalSpend'), value: format.money(spend.total) },
    { label: t('dashboard.tracked'), value: tracked ? format.distance(tracked.distanceKm) : NO_FIGURE },
  ];
  return (
    <View className="gap-3 rounded-xl bg-card p-4">
      <Pressable role="button" className="active:opacity-60" onPress={() => goTo(routes.runningCost(logbook.car.id))}>
        <View className="flex-row items-center justify-between">
          <Detail weight="medium">{t(`dashboard.costPer.${format.labels.distance}`)}</Detail>
          <Icon glyph={ChevronRight} color="muted" size={18} />
        </View>
        <CostFigure costPerKm={costPerKm} testID="cost-per-distance" />
        {costPerKm === null && <Detail>{noCostHint(format)}</Detail>}
      </Pressable>
      <FigureGrid figures={figures} />
      <View className="flex-row flex-wrap gap-x-4 border-t border-line pt-3">
        {SPEND_KINDS.map(kind => <Detail key={kind}>{`${t(`runningCost.kinds.${kind}`)} ${format.money(spend[kind])}`}</Detail>)}
      </View>
    </View>
  );
}
