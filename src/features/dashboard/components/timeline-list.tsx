import type { ReactNode } from 'react';
import type { TimelineFilter, TimelineItem } from '../timeline';
import type { LogbookProps } from '@/components/with-logbook';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { memo, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChipGroup } from '@/components/ui/chip';
import { EmptyCard } from '@/components/ui/empty-card';
import { ScreenList } from '@/components/ui/screen-list';
import { Section } from '@/components/ui/section';
import { WithLogbook } from '@/components/with-logbook';
import { SPEND_KINDS } from '@/features/running-cost/running-cost';
import { goTo } from '@/lib/navigation';
import { routes } from '@/lib/routes';
import { timelineOf } from '../timeline';
import { ADD_MENU_HEIGHT } from './add-menu';
import { Overview } from './overview';
import { TimelineRow } from './timeline-row';

/** A little more than fits under the overview. Scrolling soon asks for more. */
const FIRST_PAGE = 8;
const FILTERS = ['total', ...SPEND_KINDS] as const;
const FORM_FOR = { total: routes.fillUp, fuel: routes.fillUp, maintenance: routes.maintenance, extras: routes.extra };

const keyOf = (item: TimelineItem): string => `${item.kind} ${item.kind === 'month' ? item.month : item.record.id}`;
const renderItem = ({ item }: { item: TimelineItem }): React.JSX.Element => <TimelineRow item={item} />;

/** A car's records, newest first, under its overview. That reads the logbook itself, so new figures do not redraw the list. */
export const TimelineList = memo(({ logbook }: LogbookProps): ReactNode => {
  const { t } = useTranslation();
  const [{ filter, limit }, setView] = useState<{ filter: TimelineFilter; limit: number }>({ filter: 'total', limit: FIRST_PAGE });
  const { items, more } = useMemo(() => timelineOf(logbook, filter, limit), [logbook, filter, limit]);

  const header = (
    <View className="gap-6 px-4 pt-1">
      <WithLogbook screen={Overview} />
      <Section title={t('dashboard.timeline')}>
        {(items.length > 0 || filter !== 'total') && (
          <ChipGroup
            label={t('dashboard.show')}
            options={FILTERS.map(value => ({ value, label: value === 'total' ? t('dashboard.all') : t(`runningCost.kinds.${value}`) }))}
            value={filter}
            onChange={next => setView({ filter: next, limit: FIRST_PAGE })}
          />
        )}
        {items.length === 0 && <EmptyCard glyph={NotebookPen} title={t(`dashboard.empty.${filter}`)} onPress={() => goTo(FORM_FOR[filter](logbook.car.id))} />}
      </Section>
    </View>
  );

  return (
    <ScreenList
      data={items}
      keyExtractor={keyOf}
      renderItem={renderItem}
      ListHeaderComponent={header}
      footroom={ADD_MENU_HEIGHT}
      onEndReachedThreshold={limit === FIRST_PAGE ? 0.2 : 1}
      onEndReached={() => more && setView({ filter, limit: limit * 4 })}
    />
  );
});
