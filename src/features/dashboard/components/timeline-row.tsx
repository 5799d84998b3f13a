import type { ReactNode } from 'react';
import type { TimelineItem } from '../timeline';
import { View } from 'react-native';
import { attempt } from '@/components/attempt';
import { Row } from '@/components/ui/row';
import { SwipeToDelete } from '@/components/ui/swipe-to-delete';
import { Detail } from '@/components/ui/text';
import { goTo } from '@/lib/navigation';
import { useFormat } from '@/lib/preferences/store';
import { summarise } from '../entry-summary';

export function TimelineRow({ item }: { item: TimelineItem }): ReactNode {
  const format = useFormat();
  if (item.kind === 'month') {
    return (
      <View className="mx-4 flex-row flex-wrap justify-between gap-x-3 border-b border-line pt-4 pb-1">
        <Detail role="heading" aria-level={3} weight="medium">{format.month(item.month)}</Detail>
        <Detail weight="medium">{format.money(item.total)}</Detail>
      </View>
    );
  }

  const { date, odometerKm } = item.record;
  const { glyph, title, amount, note, verdict, route, askToDelete } = summarise(item, format);
  const detail = [format.day(date), odometerKm !== null && format.distance(odometerKm), note?.replace(/\s+/g, ' ')].filter(Boolean).join(' · ');
  return (
    <SwipeToDelete onDelete={() => attempt(askToDelete)}>
      {pulling => (
        <Row disabled={pulling} glyph={glyph} title={title} value={format.money(amount)} className="px-4" onPress={() => goTo(route)}>
          <Detail numberOfLines={1}>{detail}</Detail>
          {verdict && <Detail color={verdict.color}>{verdict.text}</Detail>}
        </Row>
      )}
    </SwipeToDelete>
  );
}
