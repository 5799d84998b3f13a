import type { ReactNode } from 'react';
import type { FormAction } from '@/components/form/use-record-form';
import type { LogbookProps } from '@/components/with-logbook';
import type { NumberEntry } from '@/lib/number-entry';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '@/components/form/form-screen';
import { confirmReading } from '@/components/form/record-checks';
import { DistanceField } from '@/components/form/unit-fields';
import { useRecordForm } from '@/components/form/use-record-form';
import { Detail } from '@/components/ui/text';
import { latestOdometerKm } from '@/lib/database/readings';
import { InputError } from '@/lib/errors';
import { readEntry } from '@/lib/number-entry';
import { useFormat } from '@/lib/preferences/store';
import { parseColumn } from '@/lib/records/tables';
import { updateOdometer, updateProblem } from './odometer-update';
import { askToForgetReading } from './reminder-actions';

type Values = { readingKm: NumberEntry };

/** Gives reminders a fresh reading without logging a purchase. */
export function OdometerScreen({ logbook }: LogbookProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const form = useRecordForm((): Values => ({ readingKm: { text: '' } }));
  const { car } = logbook;
  const latestKm = latestOdometerKm(logbook);

  const save: FormAction<Values> = async (values, repository) => {
    const readingKm = parseColumn('cars', 'readingKm', readEntry(values.readingKm, format.units.distance));
    if (readingKm === null)
      throw new InputError({ readingKm: t('errors.required') });
    const problem = updateProblem(logbook, readingKm, format);
    if (problem)
      throw new InputError({ readingKm: problem });
    if (!await confirmReading(logbook, readingKm))
      return false;
    await updateOdometer(repository, car, readingKm);
    return true;
  };

  return (
    <FormScreen form={form} title={t('reminders.updateOdometer')} firstFocus="readingKm" onSave={save} onDelete={car.readingKm === null ? undefined : (_values, repository) => askToForgetReading(repository, logbook)}>
      <DistanceField form={form} name="readingKm" label={t('common.odometer')} hint={latestKm === null ? undefined : t('reminders.latest', { reading: format.distance(latestKm) })} />
      <Detail>{t('reminders.updateOdometerHint')}</Detail>
    </FormScreen>
  );
}
