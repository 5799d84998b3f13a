import type { ReactNode } from 'react';
import CarFront from 'lucide-react-native/icons/car-front';
import Plus from 'lucide-react-native/icons/plus';
import SettingsGlyph from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FailureScreen } from '@/components/notice-screens';
import { Button, IconButton } from '@/components/ui/button';
import { EmptyCard } from '@/components/ui/empty-card';
import { Screen, ScreenBody } from '@/components/ui/screen';
import { goTo } from '@/lib/navigation';
import { useCars } from '@/lib/queries';
import { routes } from '@/lib/routes';
import { CarCard } from './components/car-card';

export function GarageScreen(): ReactNode {
  const { t } = useTranslation();
  const { data: cars, error, refetch } = useCars();
  if (!cars)
    return error && <FailureScreen root error={error} onRetry={() => void refetch()} />;

  const empty = cars.length === 0;
  const addCar = (): void => goTo(routes.newCar);
  return (
    <Screen root title={t('garage.title')} actions={<IconButton label={t('garage.settings')} glyph={SettingsGlyph} onPress={() => goTo(routes.settings)} />}>
      <ScreenBody>
        <View className="gap-3">
          {empty && <EmptyCard glyph={CarFront} title={t('garage.empty')} hint={t('garage.emptyHint')} onPress={addCar} />}
          {[...cars].sort((a, b) => Number(a.archived) - Number(b.archived)).map(car => <CarCard key={car.id} car={car} />)}
          <Button variant={empty ? 'primary' : 'outline'} glyph={Plus} label={t('cars.add')} onPress={addCar} />
          {empty && <Button variant="plain" label={t('garage.import')} onPress={() => goTo(routes.import)} />}
        </View>
      </ScreenBody>
    </Screen>
  );
}
