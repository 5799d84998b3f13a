import type { ReactNode } from 'react';
import type { LogbookProps } from '@/components/with-logbook';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { useAfterPaint } from '@/components/ui/use-after-paint';
import { goTo } from '@/lib/navigation';
import { routes } from '@/lib/routes';
import { AddMenu } from './components/add-menu';
import { CostCard } from './components/cost-card';
import { TimelineList } from './components/timeline-list';

export function DashboardScreen({ logbook }: LogbookProps): ReactNode {
  const { t } = useTranslation();
  // The figures are drawn first, and the rows in the frame after.
  const listed = useAfterPaint(logbook);
  const { car } = logbook;
  return (
    <Screen title={car.name} actions={<IconButton label={t('cars.edit')} glyph={Pencil} onPress={() => goTo(routes.editCar(car.id))} />}>
      {listed === null
        ? <View className="px-4 pt-1"><CostCard logbook={logbook} /></View>
        : (
            <>
              <TimelineList logbook={listed} />
              <AddMenu carId={car.id} />
            </>
          )}
    </Screen>
  );
}
