import type { ReactNode } from 'react';
import type { LogbookProps } from '@/components/with-logbook';
import Bell from 'lucide-react-native/icons/bell';
import Wrench from 'lucide-react-native/icons/wrench';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { DueReminders } from '@/features/reminders/components/due-reminders';
import { goTo } from '@/lib/navigation';
import { routes } from '@/lib/routes';
import { CostCard } from './cost-card';

/** The Dashboard above its timeline. */
export function Overview({ logbook }: LogbookProps): ReactNode {
  const { t } = useTranslation();
  const carId = logbook.car.id;
  return (
    <View className="gap-3">
      <CostCard logbook={logbook} />
      <DueReminders logbook={logbook} />
      <View className="flex-row flex-wrap gap-3">
        <Button variant="outline" glyph={Bell} label={t('dashboard.reminders')} className="grow" onPress={() => goTo(routes.reminders(carId))} />
        <Button variant="outline" glyph={Wrench} label={t('dashboard.serviceHistory')} className="grow" onPress={() => goTo(routes.serviceHistory(carId))} />
      </View>
    </View>
  );
}
