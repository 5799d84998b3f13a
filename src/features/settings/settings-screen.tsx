import type { ReactNode } from 'react';
import Archive from 'lucide-react-native/icons/archive';
import CarFront from 'lucide-react-native/icons/car-front';
import Coins from 'lucide-react-native/icons/coins';
import Download from 'lucide-react-native/icons/download';
import Fuel from 'lucide-react-native/icons/fuel';
import Languages from 'lucide-react-native/icons/languages';
import Route from 'lucide-react-native/icons/route';
import Table from 'lucide-react-native/icons/table';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { Screen, ScreenBody } from '@/components/ui/screen';
import { Detail } from '@/components/ui/text';
import { LANGUAGES } from '@/lib/i18n';
import { goTo } from '@/lib/navigation';
import { usePreferences } from '@/lib/preferences/store';
import { useCars } from '@/lib/queries';
import { routes } from '@/lib/routes';
import { DISTANCE_UNITS, VOLUME_UNITS } from '@/lib/units';
import { ChoiceRow } from './components/choice-row';
import { NotificationRow } from './components/notification-row';

/** Each in its own words, so that it can be found from the other. */
const LANGUAGE_NAMES = { en: 'English', zh: '中文' };

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { settings, format } = usePreferences();
  const { data: cars = [], isPending } = useCars();
  if (isPending)
    return null;
  const launchChoices = [{ value: null, label: t('settings.none') }, ...cars.filter(car => !car.archived).map(car => ({ value: car.id, label: car.name }))];
  return (
    <Screen title={t('garage.settings')}>
      <ScreenBody>
        <RowGroup title={t('settings.general')}>
          <ChoiceRow column="launchCarId" glyph={CarFront} title={t('settings.launchCar')} message={t('settings.launchCarHint')} options={launchChoices} />
          <ChoiceRow column="language" glyph={Languages} title={t('settings.language')} options={LANGUAGES.map(value => ({ value, label: LANGUAGE_NAMES[value] }))} />
          <NotificationRow />
        </RowGroup>
        <RowGroup title={t('settings.units')}>
          <Row glyph={Coins} title={t('settings.currency')} value={settings.currency} chevron onPress={() => goTo(routes.currency)} />
          <ChoiceRow column="distanceUnit" glyph={Route} title={t('settings.distance')} options={DISTANCE_UNITS.map(value => ({ value, label: t(`settings.unitNames.${value}`) }))} />
          <ChoiceRow column="volumeUnit" glyph={Fuel} title={t('settings.volume')} options={VOLUME_UNITS.map(value => ({ value, label: t(`settings.unitNames.${value}`) }))} />
          <Detail className="pb-2">{t('settings.consumptionIn', { unit: format.labels.consumption })}</Detail>
        </RowGroup>
        <RowGroup title={t('settings.data')}>
          <Row glyph={Table} title={t('settings.exportCsv')} chevron onPress={() => goTo(routes.exportCsv)} />
          <Row glyph={Archive} title={t('settings.backUp')} chevron onPress={() => goTo(routes.backup)} />
          <Row glyph={Download} title={t('settings.import')} chevron onPress={() => goTo(routes.import)} />
        </RowGroup>
        <Detail className="text-center">{t('settings.privacy')}</Detail>
      </ScreenBody>
    </Screen>
  );
}
