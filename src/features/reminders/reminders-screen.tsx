import type { ReactNode } from 'react';
import type { Outlook } from './outlook';
import type { LogbookProps } from '@/components/with-logbook';
import type { Logbook } from '@/lib/database/logbook';
import type { Day } from '@/lib/dates';
import type { Reminder } from '@/lib/records/reminder';
import Bell from 'lucide-react-native/icons/bell';
import Gauge from 'lucide-react-native/icons/gauge';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { EmptyCard } from '@/components/ui/empty-card';
import { Row } from '@/components/ui/row';
import { Screen } from '@/components/ui/screen';
import { ScreenList } from '@/components/ui/screen-list';
import { Section } from '@/components/ui/section';
import { latestOdometerKm } from '@/lib/database/readings';
import { goTo } from '@/lib/navigation';
import { useFormat } from '@/lib/preferences/store';
import { routes } from '@/lib/routes';
import { useToday } from '@/lib/use-today';
import { DoneRow } from './components/done-row';
import { ReminderCard } from './components/reminder-card';
import { outlooksOf } from './outlook';
import { canReopen } from './succession';

type Item = { key: string } & ({ kind: 'open'; outlook: Outlook } | { kind: 'heading' } | { kind: 'done'; reminder: Reminder; canUndo: boolean });

function itemsOf(logbook: Logbook, today: Day): Item[] {
  const done = logbook.reminders.filter(reminder => reminder.status === 'done').reverse();
  return [
    ...outlooksOf(logbook, today).map((outlook): Item => ({ kind: 'open', key: outlook.reminder.id, outlook })),
    ...done.length > 0 ? [{ kind: 'heading', key: ' heading' } as const] : [],
    ...done.map((reminder): Item => ({ kind: 'done', key: reminder.id, reminder, canUndo: canReopen(logbook.reminders, reminder) })),
  ];
}

export function RemindersScreen({ logbook }: LogbookProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const items = useMemo(() => itemsOf(logbook, today), [logbook, today]);
  const latestKm = latestOdometerKm(logbook);
  const add = (): void => goTo(routes.reminder(logbook.car.id));

  const header = (
    <View className="gap-3 px-4 pt-1 pb-3">
      <Row
        glyph={Gauge}
        title={t('reminders.updateOdometer')}
        detail={latestKm === null ? undefined : t('reminders.latest', { reading: format.distance(latestKm) })}
        chevron
        className="rounded-xl bg-card px-3"
        onPress={() => goTo(routes.odometer(logbook.car.id))}
      />
      {items[0]?.kind !== 'open' && <EmptyCard glyph={Bell} title={t('reminders.empty')} hint={t('reminders.emptyHint')} onPress={add} />}
      <Button glyph={Plus} label={t('reminders.add')} onPress={add} />
    </View>
  );

  return (
    <Screen title={t('reminders.title')} subtitle={logbook.car.name}>
      <ScreenList
        data={items}
        keyExtractor={item => item.key}
        ListHeaderComponent={header}
        renderItem={({ item }) => (
          <View className="px-4">
            {item.kind === 'open' && <ReminderCard outlook={item.outlook} today={today} />}
            {item.kind === 'heading' && <View className="pt-3"><Section title={t('reminders.completed')} /></View>}
            {item.kind === 'done' && <DoneRow reminder={item.reminder} canUndo={item.canUndo} />}
          </View>
        )}
      />
    </Screen>
  );
}
