import type { ReactNode } from 'react';
import type { CarValues } from './car-values';
import type { FormAction } from '@/components/form/use-record-form';
import type { LogbookProps } from '@/components/with-logbook';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChipsField } from '@/components/form/choice-fields';
import { FormScreen } from '@/components/form/form-screen';
import { NumberField } from '@/components/form/number-field';
import { PhotosField } from '@/components/form/photos-field';
import { confirmReading } from '@/components/form/record-checks';
import { TextField } from '@/components/form/text-field';
import { useRecordForm } from '@/components/form/use-record-form';
import { useFormat } from '@/lib/preferences/store';
import { FUEL_TYPES } from '@/lib/records/car';
import { parseColumn } from '@/lib/records/tables';
import { routes } from '@/lib/routes';
import { addCar, editCar } from './car-data';
import { carValues, readCarValues } from './car-values';

/** Edits the logbook's car, or adds one if there is no logbook. */
export function CarFormScreen({ logbook }: Partial<LogbookProps>): ReactNode {
  const { t } = useTranslation();
  const { units, labels } = useFormat();
  const form = useRecordForm(() => carValues(logbook?.car ?? null, units));

  const save: FormAction<CarValues> = async (values, repository) => {
    const details = readCarValues(values, units);
    if (logbook && !await confirmReading(logbook, parseColumn('cars', 'initialOdometerKm', details.initialOdometerKm)))
      return false;
    const car = await (logbook ? editCar(repository, logbook.car.id, details) : addCar(repository, details));
    return () => router.dismissTo(routes.dashboard(car.id));
  };

  return (
    <FormScreen form={form} title={t(logbook ? 'cars.edit' : 'cars.add')} firstFocus={logbook ? undefined : 'name'} onSave={save}>
      <TextField form={form} name="name" label={t('cars.name')} placeholder={t('cars.namePlaceholder')} />
      <NumberField form={form} name="initialOdometerKm" label={t('cars.startingOdometer')} unit={labels.distance} measure={units.distance} hint={t('cars.startingOdometerHint')} />
      <View className="flex-row gap-3">
        <TextField form={form} name="plate" label={t('cars.plate')} autoCapitalize="characters" autoCorrect={false} className="flex-1" />
        <NumberField form={form} name="year" label={t('cars.year')} measure={units.count} className="flex-1" />
      </View>
      <View className="flex-row gap-3">
        <TextField form={form} name="make" label={t('cars.make')} className="flex-1" />
        <TextField form={form} name="model" label={t('cars.model')} className="flex-1" />
      </View>
      <ChipsField form={form} name="fuelType" label={t('cars.fuelType')} options={FUEL_TYPES.map(value => ({ value, label: t(`cars.fuelTypes.${value}`) }))} />
      <PhotosField form={form} name="photoPath" label={t('cars.photo')} folder="photos" max={1} />
    </FormScreen>
  );
}
