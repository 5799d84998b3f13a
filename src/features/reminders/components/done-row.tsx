import type { ReactNode } from 'react';
import type { Reminder } from '@/lib/records/reminder';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { attempt } from '@/components/attempt';
import { IconButton } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { Detail, Text } from '@/components/ui/text';
import { useFormat } from '@/lib/preferences/store';
import { askToDeleteReminder, undoDone } from '../reminder-actions';
import { StatusBadge } from './status-badge';

export function DoneRow({ reminder, canUndo }: { reminder: Reminder; canUndo: boolean }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { title, lastDoneAt, doneOdometerKm } = reminder;
  return (
    <View className="flex-row items-center gap-1 py-2">
      <View className="flex-1 gap-1">
        <Text weight="medium" numberOfLines={2}>{title}</Text>
        <View className="flex-row flex-wrap items-center gap-x-2">
          <StatusBadge status="done" />
          <Detail>{[lastDoneAt && format.day(lastDoneAt), doneOdometerKm && format.distance(doneOdometerKm)].filter(Boolean).join(' · ')}</Detail>
        </View>
      </View>
      {canUndo && <Chip label={t('reminders.undo')} onPress={() => attempt(repository => undoDone(repository, reminder))} />}
      <IconButton label={t('common.delete')} glyph={Trash} onPress={() => attempt(repository => askToDeleteReminder(repository, reminder))} />
    </View>
  );
}
