import type { ReactNode } from 'react';
import type { LogbookProps } from '@/components/with-logbook';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Chip } from '@/components/ui/chip';
import { Detail, Text } from '@/components/ui/text';
import { goTo } from '@/lib/navigation';
import { useFormat } from '@/lib/preferences/store';
import { routes } from '@/lib/routes';
import { useToday } from '@/lib/use-today';
import { pressingOf } from '../outlook';
import { describeLeft } from '../wording';
import { StatusBadge } from './status-badge';

const MAX_SHOWN = 4;

/** The Dashboard's list of what is due or overdue. */
export function DueReminders({ logbook }: LogbookProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const pressing = pressingOf(logbook, useToday());
  const carId = logbook.car.id;
  return (
    <>
      {pressing.slice(0, MAX_SHOWN).map(outlook => (
        <View key={outlook.reminder.id} className="flex-row items-center gap-3 rounded-xl border border-line px-3 py-2">
          <Pressable role="button" className="min-h-11 flex-1 justify-center gap-0.5 active:opacity-60" onPress={() => goTo(routes.reminders(carId))}>
            <View className="flex-row flex-wrap items-center gap-x-2">
              <Text weight="medium" numberOfLines={2} className="shrink">{outlook.reminder.title}</Text>
              <StatusBadge status={outlook.status} />
            </View>
            <Detail>{describeLeft(outlook, format)}</Detail>
          </Pressable>
          <Chip label={t('reminders.markDone')} onPress={() => goTo(routes.markDone(carId, outlook.reminder.id))} />
        </View>
      ))}
      {pressing.length > MAX_SHOWN && <Detail>{t('reminders.moreDue', { number: pressing.length - MAX_SHOWN })}</Detail>}
    </>
  );
}
