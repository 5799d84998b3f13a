import type { ReactNode } from 'react';
import type { LogbookProps } from '@/components/with-logbook';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/ui/badge';
import { useToday } from '@/lib/use-today';
import { pressingOf } from '../outlook';

/** How many of a car's reminders are overdue, and how many due. */
export function DueBadge({ logbook }: LogbookProps): ReactNode {
  const { t } = useTranslation();
  const pressing = pressingOf(logbook, useToday());
  if (pressing.length === 0 || logbook.car.archived)
    return null;
  return (
    <View className="flex-row flex-wrap gap-1">
      {(['overdue', 'due'] as const).map((status) => {
        const number = pressing.filter(outlook => outlook.status === status).length;
        return number > 0 && <Badge key={status} color={status} label={t(`reminders.badge.${status}`, { number })} />;
      })}
    </View>
  );
}
