import type { ReactNode } from 'react';
import type { CarValues } from './car-values';
import type { FormAction } from '@/components/form/use-record-form';
import type { LogbookProps } from '@/components/with-logbook';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ChipsField } from '@/components/form/choice-fields';
import { FieldPair } from '@/components/form/field-pair';
import { FormScreen } from '@/components/form/form-screen';
import { NumberField } from '@/components/form/number-field';
import { PhotosField } from '@/components/form/photos-field';
import { confirmReading } from '@/components/form/record-checks';
import { TextField } from '@/components/form/text-field';
import { DistanceField } from '@/components/form/unit-fields';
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
  const { units } = useFormat();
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
      <DistanceField form={form} name="initialOdometerKm" label={t('cars.startingOdometer')} hint={t('cars.startingOdometerHint')} />
      <FieldPair>
        <TextField form={form} name="plate" label={t('cars.plate')} autoCapitalize="characters" autoCorrect={false} />
        <NumberField form={form} name="year" label={t('cars.year')} measure={units.count} />
      </FieldPair>
      <FieldPair>
        <TextField form={form} name="make" label={t('cars.make')} />
        <TextField form={form} name="model" label={t('cars.model')} />
      </FieldPair>
      <ChipsField form={form} name="fuelType" label={t('cars.fuelType')} options={FUEL_TYPES.map(value => ({ value, label: t(`cars.fuelTypes.${value}`) }))} />
      <PhotosField form={form} name="photoPath" label={t('cars.photo')} folder="photos" max={1} />
    </FormScreen>
  );
}
