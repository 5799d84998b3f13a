import type { ReactNode } from 'react';
import type { Car } from '@/lib/records/car';
import CarFront from 'lucide-react-native/icons/car-front';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { attempt } from '@/components/attempt';
import { StoredPhoto } from '@/components/stored-photo';
import { Badge } from '@/components/ui/badge';
import { IconButton } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Detail, Text } from '@/components/ui/text';
import { useLargeText } from '@/components/ui/text-scale';
import { showCarMenu } from '@/features/cars/car-menu';
import { DueBadge } from '@/features/reminders/components/due-badge';
import { runningCostOf } from '@/features/running-cost/running-cost';
import { goTo } from '@/lib/navigation';
import { useFormat } from '@/lib/preferences/store';
import { useLogbook } from '@/lib/queries';
import { routes } from '@/lib/routes';

/** More characters than this would not fit beside the photo in the large size. */
const LONG_FIGURE = 9;

export function CarCard({ car }: { car: Car }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const stacked = useLargeText();
  const { data: logbook } = useLogbook(car.id);
  const details = [car.plate, [car.make, car.model].filter(Boolean).join(' ')].filter(Boolean).join(' · ');
  const cost = logbook ? format.costPerDistance(runningCostOf(logbook).costPerKm) : ' ';
  const showMenu = (): void => attempt(repository => showCarMenu(repository, car));
  return (
    <View>
      <Pressable role="button" className={`gap-4 rounded-xl bg-card p-3 active:opacity-60 ${stacked ? '' : 'flex-row items-center'}`} onPress={() => goTo(routes.dashboard(car.id))} onLongPress={showMenu}>
        <View className="size-24 items-center justify-center overflow-hidden rounded-lg bg-ink/5">
          {car.photoPath ? <StoredPhoto path={car.photoPath} label={t('cars.photo')} /> : <Icon glyph={CarFront} color="muted" size={36} />}
        </View>
        <View className={stacked ? 'gap-1' : 'flex-1 gap-1'}>
          <View className="pr-7">
            <Text weight="medium" numberOfLines={2}>{car.name}</Text>
            {details ? <Detail numberOfLines={1}>{details}</Detail> : null}
          </View>
          <Text size={cost.length > LONG_FIGURE ? 'title' : 'large'} weight="bold">{cost}</Text>
          {logbook && <DueBadge logbook={logbook} />}
          {car.archived && <Badge color="ink" label={t('garage.archived')} />}
        </View>
      </Pressable>
      <IconButton label={t('garage.options', { name: car.name })} glyph={EllipsisVertical} className="absolute top-1 right-0" onPress={showMenu} />
    </View>
  );
}
