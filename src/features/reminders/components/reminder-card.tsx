import type { ReactNode } from 'react';
import type { Outlook } from '../outlook';
import type { Day } from '@/lib/dates';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { attempt } from '@/components/attempt';
import { Chip } from '@/components/ui/chip';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Detail, Text } from '@/components/ui/text';
import { dayOf } from '@/lib/dates';
import { goTo } from '@/lib/navigation';
import { useFormat } from '@/lib/preferences/store';
import { routes } from '@/lib/routes';
import { snooze } from '../reminder-actions';
import { describeInterval, describeLeft, describePace, describeTarget } from '../wording';
import { STATUS_COLORS, StatusBadge } from './status-badge';

export function ReminderCard({ outlook, today }: { outlook: Outlook; today: Day }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { reminder, status, progress } = outlook;
  const interval = describeInterval(reminder, format);
  const details = [
    t('reminders.dueAt', { target: describeTarget(reminder, format) }),
    describePace(outlook, today, format),
    interval && t('reminders.every', { interval }),
    reminder.snoozedUntil !== null && dayOf(reminder.snoozedUntil) >= today && t('reminders.alertsAgain', { day: format.day(reminder.snoozedUntil) }),
  ];
  const left = describeLeft(outlook, format);
  return (
    <View className="mb-3 gap-1 rounded-xl border border-line px-4 pt-3 pb-2">
      <Pressable role="button" className="gap-2 active:opacity-60" onPress={() => goTo(routes.reminder(reminder.carId, reminder.id))}>
        <View className="flex-row items-start justify-between gap-3">
          <Text weight="medium" numberOfLines={3} className="flex-1">{reminder.title}</Text>
          <StatusBadge status={status} />
        </View>
        <ProgressBar share={progress} color={STATUS_COLORS[status]} />
        <View>
          <Text>{left}</Text>
          {details.map(detail => (detail && detail !== left ? <Detail key={detail}>{detail}</Detail> : null))}
        </View>
      </Pressable>
      <View className="flex-row flex-wrap gap-x-2">
        <Chip label={t('reminders.markDone')} onPress={() => goTo(routes.markDone(reminder.carId, reminder.id))} />
        {status !== 'upcoming' && <Chip label={t('reminders.snooze')} onPress={() => attempt(repository => snooze(repository, reminder))} />}
      </View>
    </View>
  );
}
